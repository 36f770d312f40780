import { shownPage } from '@downstage/core/stage';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, type RefObject } from 'react';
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

/** Ties a chart to the pedal and to auto-scroll while it is on screen, without drawing the chart again. */
export function ChartDriver({ pageId, reading, rate, reader }: ChartDriverProps) {
  const stage = useStage();
  const isShown = useStageState((state) => shownPage(state).id === pageId);
  const isScrolling = useStageState((state) => state.isScrolling && isShown);

  const arrive = useEffectEvent(reading.arrive);
  useLayoutEffect(() => arrive(isShown ? stage.store.getState().arrival : null), [stage, isShown]);
  useImperativeHandle(isShown ? reader : null, () => reading.reader);
  useAutoScroll(reading.scroller, { isScrolling, rate, onEnd: stage.stopScrolling });
  return null;
}
