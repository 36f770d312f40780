import { useAttachedFile, type AttachedFile } from '@downstage/client/playback';
import { GAPS } from '@downstage/core/design';
import { DAMAGED_ADVICE, KIND_LABELS, missingLabel, transferLabel } from '@downstage/core/media';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { Button, Loading, StateCard } from '../ui';

/** Android can crash when a PDF is unmounted mid-draw, so none is mounted for a song that is only passed. */
const SETTLE_MS = 250;

interface PdfPagesProps {
  attachmentId: string;
  /** Counted from 1. */
  page: number;
  /** Told once the file has opened, and told 0 while it is damaged or not on the device. */
  onPageCount: (pageCount: number) => void;
}

/** Fills its parent with one page, or with why there is none. */
export function PdfPages(props: PdfPagesProps) {
  return <OnePdf key={props.attachmentId} {...props} />;
}

function OnePdf({ attachmentId, page, onPageCount }: PdfPagesProps) {
  const { PdfView } = useDevice();
  const file = useAttachedFile(attachmentId);
  const [phase, setPhase] = useState<'settling' | 'loading' | 'shown' | 'damaged'>('settling');

  useEffect(() => {
    const timer = setTimeout(() => setPhase('loading'), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  const reportMissing = useEffectEvent(() => onPageCount(0));
  useEffect(() => {
    if (file.state === 'missing' || file.state === 'downloading') reportMissing();
  }, [file.state]);

  function opened(pageCount: number) {
    setPhase(pageCount > 0 ? 'shown' : 'damaged');
    onPageCount(pageCount);
  }

  return (
    <View style={styles.frame}>
      {phase === 'damaged' ? (
        <StateCard isError icon={FileX} title={KIND_LABELS.pdf.damaged} message={DAMAGED_ADVICE} />
      ) : (
        (phase !== 'shown' || file.state !== 'ready') && <Waiting file={file} />
      )}
      {file.state === 'ready' && (phase === 'loading' || phase === 'shown') && (
        <View style={styles.page}>
          <PdfView uri={file.uri} page={page} onLoad={opened} onError={() => opened(0)} />
        </View>
      )}
    </View>
  );
}

function Waiting({ file }: { file: AttachedFile }) {
  if (file.state === 'downloading') return <Loading label={transferLabel('Downloading', file.progress)} />;
  if (file.state !== 'missing') return <Loading label="Opening the PDF" />;
  return (
    <StateCard icon={CloudOff} title={missingLabel('pdf')} message={file.reason}>
      <Button label="Retry" onPress={file.retry} />
    </StateCard>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', padding: GAPS.page },
  page: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
