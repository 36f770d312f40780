import { drawnPages, type Arrival, type StagePage } from '@downstage/core/stage';
import { memo, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import type { ChartReader } from '../reading/useChartReading';
import { useStageState } from '../StageContext';
import { useRested } from '../useRested';
import { BreakCard } from './BreakCard';
import { ChartPage } from './ChartPage';
import { PdfPage } from './PdfPage';
import { useStageGestures } from './useStageGestures';

interface PagerProps {
  /** Set to the chart on screen. */
  reader: RefObject<ChartReader | null>;
}

interface SlotProps {
  slot: number;
  slotInView: SharedValue<number>;
  isShown: boolean;
  children: ReactNode;
}

function Slot({ slot, slotInView, isShown, children }: SlotProps) {
  const { width } = useWindowDimensions();
  const placed = useAnimatedStyle(() => ({ transform: [{ translateX: (slot - slotInView.get()) * width }] }));
  return (
    <Animated.View
      testID={isShown ? 'shown-page' : 'ready-page'}
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, placed]}
    >
      {children}
    </Animated.View>
  );
}

function Slots({ reader, slotInView }: PagerProps & Pick<SlotProps, 'slotInView'>) {
  const { arrival, ...position } = useStageState(
    useShallow(({ pages, index, request, arrival }) => ({ pages, index, request, arrival })),
  );
  const restedIndex = useRested(position.index);

  function draw(page: StagePage, next: StagePage | undefined, arrivedBy: Arrival | null) {
    if (page.type === 'break') return <BreakCard page={page} next={next} />;
    if (page.showsPdf && page.song.pdfId) return <PdfPage pageId={page.id} pdfId={page.song.pdfId} />;
    return <ChartPage page={page} next={next} arrival={arrivedBy} reader={reader} />;
  }

  return drawnPages(position, restedIndex).map(({ slot, page, next, isShown }) => (
    <Slot key={page.id} slot={slot} slotInView={slotInView} isShown={isShown}>
      {draw(page, next, isShown ? arrival : null)}
    </Slot>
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
