import { GAPS } from '@downstage/core/design';
import { shownPage } from '@downstage/core/stage';
import type { RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH, themedStyles } from '../../../theme';
import type { ChartReader } from '../reading/useChartReading';
import { useStageState } from '../StageContext';
import { useRested } from '../useRested';
import { useStageLayout } from '../useStageLayout';
import { SongControls } from './SongControls';
import { Toolbar, type ToolbarActions } from './Toolbar';

interface DockProps extends ToolbarActions {
  reader: RefObject<ChartReader | null>;
}

function ShownSongControls({ reader }: Pick<DockProps, 'reader'>) {
  // After a change of song the words come first, and the controls a moment behind.
  const rested = useRested(shownPage);
  const page = useStageState((state) => (shownPage(state).id === rested.id ? shownPage(state) : rested));
  return <SongControls page={page} reader={reader} />;
}

/** The hideable bar, over the few buttons that always stay. */
export function Dock({ reader, ...actions }: DockProps) {
  const styles = useStyles();
  const showsBar = useStageState((state) => state.showsBar);
  const { isSideways, dockWidth } = useStageLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[isSideways ? [styles.beside, { width: dockWidth }] : styles.below, { paddingBottom: bottom }]}
    >
      {/* Hidden, not unmounted, so that an MP3 plays on. */}
      <ScrollView
        testID="stage-bar"
        alwaysBounceVertical={false}
        style={!showsBar && styles.hidden}
        contentContainerStyle={styles.bar}
      >
        <ShownSongControls reader={reader} />
      </ScrollView>
      <Toolbar {...actions} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  below: { maxHeight: '55%', borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  beside: { borderStartWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  hidden: { display: 'none' },
  bar: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: GAPS.medium,
    paddingTop: GAPS.small,
  },
}));
