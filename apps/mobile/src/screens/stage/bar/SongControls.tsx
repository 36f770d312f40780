import { useTransposing } from '@downstage/client/transposing';
import { GAPS } from '@downstage/core/design';
import { hasLyrics, transposeScope, type SongPage, type StagePage } from '@downstage/core/stage';
import { memo, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerCard } from '../../../components/media/PlayerCard';
import { TransposeControl } from '../../../components/transposing/TransposeControl';
import { Chip } from '../../../components/ui';
import type { ChartReader } from '../reading/useChartReading';
import { useStage } from '../StageContext';
import { ScrollControls } from './ScrollControls';
import { TurnButtons } from './TurnButtons';

function StageTransposing({ page }: { page: SongPage }) {
  const stage = useStage();
  return (
    <View style={styles.half}>
      <TransposeControl
        {...useTransposing(page.song, page.listed?.item)}
        growsUp
        caption={transposeScope(page)}
        onChange={(change) => stage.transpose(page, change)}
        onNameKey={(key) => stage.nameKey(page, key)}
      />
    </View>
  );
}

interface SongControlsProps {
  page: StagePage;
  reader: RefObject<ChartReader | null>;
}

export const SongControls = memo(function SongControls({ page, reader }: SongControlsProps) {
  const stage = useStage();
  if (page.type === 'break') return <TurnButtons />;
  const { song, showsPdf } = page;
  return (
    <View style={styles.rows}>
      <PlayerCard key={page.id} song={song} compact />
      {song.pdfId !== null && hasLyrics(song) && (
        <View role="radiogroup" aria-label="Show" style={styles.choices}>
          <Chip
            label="Lyrics"
            selected={!showsPdf}
            onPress={() => stage.showPdf(page, false)}
            style={styles.choice}
          />
          <Chip
            label="PDF"
            selected={showsPdf}
            onPress={() => stage.showPdf(page, true)}
            style={styles.choice}
          />
        </View>
      )}
      {showsPdf ? (
        <TurnButtons />
      ) : (
        <View style={styles.halves}>
          {/* A picker left open must not go on to change the next song. */}
          <StageTransposing key={page.id} page={page} />
          <View style={styles.half}>
            <ScrollControls
              song={song}
              onEndWithMusic={() => stage.endWithMusic(reader.current?.linesToScroll() ?? 0)}
            />
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { gap: GAPS.tight },
  // Side by side on a tablet.
  halves: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAPS.section,
    rowGap: GAPS.small,
  },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 330 },
  choices: { flexDirection: 'row', gap: GAPS.small },
  choice: { flex: 1 },
});
