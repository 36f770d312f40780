import { drawnPages, shownPage, type Position, type StagePage } from '@downstage/core/stage';
import { memo, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import type { ChartReader } from '../reading/useChartReading';
import { useStage, useStageState } from '../StageContext';
import { useRested } from '../useRested';
import { BreakCard } from './BreakCard';
import { ChartPage } from './ChartPage';
import { PdfPage } from './PdfPage';
import { useStageGestures } from './useStageGestures';

interface PagerProps {
  /** Set to the chart or PDF on screen. */
  reader: RefObject<ChartReader | null>;
}

interface RowProps extends PagerProps {
  slotInView: SharedValue<number>;
}

/** The only part of a slot that is drawn again when the song changes. */
function PageFrame({ pageId, children }: { pageId: string; children: ReactNode }) {
  const isShown = useStageState((state) => shownPage(state).id === pageId);
  return (
    <View
      testID={isShown ? 'shown-page' : 'ready-page'}
      aria-hidden={!isShown}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

const Slot = memo(function Slot(props: RowProps & { slot: number; page: StagePage; next?: StagePage }) {
  const { slot, slotInView, page, next, reader } = props;
  const { width } = useWindowDimensions();
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(slot - slotInView.get(), -1, 1) * width }],
  }));

  function drawPage() {
    if (page.type === 'break') return <BreakCard page={page} next={next} />;
    if (page.showsPdf && page.song.pdfId)
      return <PdfPage pageId={page.id} pdfId={page.song.pdfId} zoom={page.pdfZoom} reader={reader} />;
    return <ChartPage page={page} next={next} reader={reader} />;
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, placed]}>
      <PageFrame pageId={page.id}>{drawPage()}</PageFrame>
    </Animated.View>
  );
});

const indexOf = ({ index }: Position) => index;

function Slots(row: RowProps) {
  const { store } = useStage();
  const restedIndex = useRested(indexOf);
  // A move to a page that is already drawn leaves this list as it is, and so draws nothing here.
  useStageState(useShallow((state) => drawnPages(state, restedIndex).flatMap(Object.values)));
  return drawnPages(store.getState(), restedIndex).map((drawn) => (
    <Slot key={drawn.page.id} {...row} {...drawn} />
  ));
}

/** The page on screen, with its neighbours drawn just outside it, so that a change of song only moves them. */
export const Pager = memo(function Pager({ reader }: PagerProps) {
  const { gesture, slotInView } = useStageGestures();
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.window}>
        <Slots reader={reader} slotInView={slotInView} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
