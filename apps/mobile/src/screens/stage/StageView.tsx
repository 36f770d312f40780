import { useSetting } from '@downstage/client/settings';
import { PEDAL_MOVES } from '@downstage/core/stage';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePedal } from '../../hooks/usePedal';
import { themedStyles } from '../../theme';
import { Dock } from './bar/Dock';
import { Pager } from './pages/Pager';
import type { ChartReader } from './reading/useChartReading';
import { LengthsSheet } from './sheets/LengthsSheet';
import { NotesSheet } from './sheets/NotesSheet';
import { RunningOrderSheet } from './sheets/RunningOrderSheet';
import { useStage } from './StageContext';
import { StageHeader } from './StageHeader';
import { useLeaving } from './useLeaving';
import { useStageLayout } from './useStageLayout';

export function StageView() {
  const styles = useStyles();
  const stage = useStage();
  const { isSideways } = useStageLayout();
  const { top, right, left } = useSafeAreaInsets();
  const pedalMap = useSetting('pedalMap');
  const reader = useRef<ChartReader>(null);
  const leaving = useLeaving();
  const [sheet, setSheet] = useState<'notes' | 'order' | null>(null);
  const closeSheet = () => setSheet(null);

  usePedal((key) => {
    const action = pedalMap[key];
    // Android also reports a space that is typed into a sheet's search field.
    const isTyped = sheet === 'order' && key === 'Space';
    if (!action || isTyped || leaving.lengths) return;
    // Both hands may be back on the guitar with a sheet still open.
    if (sheet) closeSheet();
    else if (action === 'toggleScroll') stage.toggleScrolling();
    else stage.move(PEDAL_MOVES[action], reader.current?.turn);
  });

  return (
    <View
      style={[
        styles.ground,
        isSideways && styles.sideways,
        { paddingTop: top, paddingRight: right, paddingLeft: left },
      ]}
      onAccessibilityEscape={leaving.begin}
    >
      <View style={styles.song}>
        <StageHeader />
        <Pager reader={reader} />
      </View>
      <Dock
        reader={reader}
        onNotes={() => setSheet('notes')}
        onOrder={() => setSheet('order')}
        onLeave={leaving.begin}
      />
      <NotesSheet visible={sheet === 'notes'} onClose={closeSheet} />
      <RunningOrderSheet visible={sheet === 'order'} onClose={closeSheet} />
      <LengthsSheet lengths={leaving.lengths} onDone={leaving.finish} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.canvas },
  sideways: { flexDirection: 'row' },
  song: { flex: 1 },
}));
