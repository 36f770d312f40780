import { useAttachmentSlot, type AttachmentDraft } from '@downstage/client/playback';
import { ATTACHMENT_KINDS } from '@downstage/core/attachments';
import { GAPS } from '@downstage/core/design';
import { KIND_LABELS } from '@downstage/core/media';
import type { AttachmentKind } from '@downstage/core/records';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Music from 'lucide-react-native/icons/music';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileChooser } from '../cloud/useFileChooser';
import { Banner, Button, Group, MenuSheet, ProgressBar, Row, type MenuAction } from '../ui';

const ICONS = { mp3: Music, pdf: FileText };

/** The Song Editor's rows for attaching, replacing and removing files. They change only its draft. */
export function AttachmentRows(draft: AttachmentDraft) {
  return (
    <Group label="Attachments">
      {ATTACHMENT_KINDS.map((kind) => (
        <AttachmentRow key={kind} kind={kind} draft={draft} />
      ))}
    </Group>
  );
}

function AttachmentRow({ kind, draft }: { kind: AttachmentKind; draft: AttachmentDraft }) {
  const { title, hint, hasFile, progress, refusal, retry, take, remove } = useAttachmentSlot(kind, draft);
  const { pick, browser } = useFileChooser();
  const [choosing, setChoosing] = useState(false);
  // A file that lives in a cloud folder is still coming after the picker has closed.
  const [fetching, setFetching] = useState(false);

  async function attach(from: 'device' | 'dropbox') {
    setFetching(true);
    const [file] = await pick({ from, kind, multiple: false });
    if (file) await take(file);
    setFetching(false);
  }

  const verb = hasFile ? 'Replace' : 'Choose';
  const actions: MenuAction[] = [
    { label: `${verb} from this device`, icon: FolderOpen, run: () => attach('device') },
    { label: `${verb} from Dropbox`, icon: Cloud, run: () => attach('dropbox') },
  ];
  if (hasFile)
    actions.push({ label: `Remove ${KIND_LABELS[kind].name}`, icon: Trash, destructive: true, run: remove });

  return (
    <>
      {/* Above the row, since below it may be off the screen. */}
      {!!refusal && (
        <View style={styles.refusal}>
          <Banner text={refusal} />
        </View>
      )}
      <Row
        icon={ICONS[kind]}
        title={title}
        hint={fetching ? 'Waiting for the file…' : hint}
        hintTone={retry ? 'red' : 'third'}
        onPress={() => setChoosing(true)}
      >
        {retry && <Button kind="plain" label="Retry" onPress={retry} />}
      </Row>
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar fraction={progress} label={title} />
        </View>
      )}
      <MenuSheet visible={choosing} title={title} actions={actions} onClose={() => setChoosing(false)} />
      {browser}
    </>
  );
}

const styles = StyleSheet.create({
  refusal: { padding: GAPS.medium, paddingBottom: 0 },
  progress: { padding: GAPS.medium, paddingTop: 0 },
});
