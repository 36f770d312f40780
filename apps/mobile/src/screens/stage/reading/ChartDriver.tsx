import { shownPage } from '@downstage/core/stage';
import { memo, useEffectEvent, useImperativeHandle, useLayoutEffect, type RefObject } from 'react';
import { useStage, useStageState } from '../StageContext';
import { useAutoScroll } from './useAutoScroll';
import type { ChartReader, ChartReading } from './useChartReading';

interface ChartDriverProps {
  pageId: string;
  reading: ChartReading;
  /** Auto-scroll's pixels a second. */
  rate: number;
  reader: RefObject<ChartReader | null>;
}

const AutoScroller = memo(function AutoScroller({ pageId, reading, rate }: Omit<ChartDriverProps, 'reader'>) {
  const isScrolling = useStageState((state) => state.isScrolling && shownPage(state).id === pageId);
  useAutoScroll(reading.scroller, { isScrolling, rate, onEnd: useStage().stopScrolling });
  return null;
});

/** Ties a chart to the pedal and to auto-scroll while it is on screen, without drawing the chart again. */
export function ChartDriver({ pageId, reading, rate, reader }: ChartDriverProps) {
  const stage = useStage();
  const isShown = useStageState((state) => shownPage(state).id === pageId);

  const arrive = useEffectEvent(reading.arrive);
  useLayoutEffect(() => arrive(isShown ? stage.store.getState().arrival : null), [stage, isShown]);
  useImperativeHandle(isShown ? reader : null, () => reading.reader);
  return <AutoScroller pageId={pageId} reading={reading} rate={rate} />;
}
