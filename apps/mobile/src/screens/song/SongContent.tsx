import { GAPS } from '@downstage/core/design';
import type { Song } from '@downstage/core/records';
import { EMPTY_STATES } from '@downstage/core/wording';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PdfCard } from '../../components/media/PdfCard';
import { Button, Chip, StateCard } from '../../components/ui';
import { SongChart } from './SongChart';

interface SongContentProps {
  song: Song;
  hasLyrics: boolean;
  lineLimit: number;
  onEdit: () => void;
}

/** The chart or the PDF, with a choice when the song has both. */
export function SongContent({ song, hasLyrics, lineLimit, onEdit }: SongContentProps) {
  const [prefersPdf, setPrefersPdf] = useState(false);
  if (!hasLyrics && !song.pdfId) {
    return (
      <StateCard icon={FileText} {...EMPTY_STATES.lyrics}>
        <Button label="Add lyrics" onPress={onEdit} />
      </StateCard>
    );
  }
  return (
    <>
      {hasLyrics && !!song.pdfId && (
        <View role="radiogroup" aria-label="Show" style={styles.choice}>
          <Chip label="Lyrics" selected={!prefersPdf} onPress={() => setPrefersPdf(false)} />
          <Chip label="PDF" selected={prefersPdf} onPress={() => setPrefersPdf(true)} />
        </View>
      )}
      {song.pdfId && (prefersPdf || !hasLyrics) ? (
        <PdfCard attachmentId={song.pdfId} />
      ) : (
        <SongChart song={song} lineLimit={lineLimit} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', gap: GAPS.small, marginVertical: -GAPS.small },
});
