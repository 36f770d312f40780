import type { Chart } from '@downstage/core/charts';
import { showsLastWords, turnScreen, type Arrival, type Direction } from '@downstage/core/stage';
import { startTransition, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useGrowingChart } from '../../../components/chart/useGrowingChart';
import { createChartMeasure } from './measure';
import { createPlaceKeeper } from './placeKeeper';
import { useScroller } from './useScroller';

/** A song is drawn whole. Anything longer, such as a talk, is drawn as its lines come near. */
const LONGEST_DRAWN_WHOLE = 120;
/** Paging back into a long chart needs all of it, drawn in runs between which the pedal is still heard. */
const RUN_TOWARD_END = 200;

/** What the pedal and the bar can ask of the chart or PDF on screen. */
export interface ChartReader {
  /** Moves most of a screen, and says whether there were words left that way. */
  turn: (direction: Direction) => boolean;
  /** How many line heights lie between the top and the end. */
  linesToScroll: () => number;
}

export type ChartReading = ReturnType<typeof useChartReading>;

/** Everything about where a chart is scrolled to. `lineHeight` is a row of words as drawn. */
export function useChartReading(chart: Chart, lineHeight: number) {
  const scroller = useScroller();
  const [measure] = useState(createChartMeasure);
  const [placeKeeper] = useState(() => createPlaceKeeper(measure, scroller.jumpTo));
  const growing = useGrowingChart();
  const [runLines, setRunLines] = useState(0);
  const seeksEnd = useRef(false);
  const lineCount = chart.lines.length;
  const lineLimit =
    lineCount <= LONGEST_DRAWN_WHOLE ? lineCount : Math.min(lineCount, growing.lineLimit + runLines);
  const isWhole = lineLimit === lineCount;

  const layout = () => ({
    viewHeight: measure.viewHeight(),
    end: measure.end(),
    wordsBottom: isWhole ? measure.words().bottom : Infinity,
    rowHeight: lineHeight * 2,
    lineAt: (y: number) => measure.extentOf(measure.lineAt(y)),
  });

  const reader: ChartReader = {
    turn(direction) {
      if (seeksEnd.current) return direction === -1;
      const offset = turnScreen(scroller.restingOffset(), direction, layout());
      if (offset !== null) scroller.glideTo(offset);
      return offset !== null;
    },
    linesToScroll() {
      const { top, bottom } = measure.words();
      const undrawnHeight = isWhole ? 0 : ((bottom - top) / lineLimit) * (lineCount - lineLimit);
      return (measure.end() + undrawnHeight) / lineHeight;
    },
  };

  function runTowardEnd() {
    if (!seeksEnd.current) return;
    scroller.jumpTo(measure.end());
    if (isWhole) seeksEnd.current = false;
    else startTransition(() => setRunLines(runLines + RUN_TOWARD_END));
  }
  useLayoutEffect(runTowardEnd);

  /** Null when the chart leaves the screen. */
  function arrive(at: Arrival | null) {
    seeksEnd.current = at === 'end';
    runTowardEnd();
    if (at !== 'start' && at !== 'unfinished') return;
    const offset = scroller.restingOffset();
    if (offset > 0 && (at === 'start' || showsLastWords(offset, layout()))) scroller.jumpTo(0);
  }

  const noteLayout = useCallback(() => {
    scroller.end.set({ offset: measure.end(), isFinal: isWhole });
    placeKeeper.restore();
  }, [scroller, measure, placeKeeper, isWhole]);
  useLayoutEffect(noteLayout, [noteLayout, chart, lineHeight]);

  const scrollProps = {
    scrollEventThrottle: 1,
    onLayout: noteLayout,
    onContentSizeChange(width, height) {
      noteLayout();
      if (!isWhole) growing.scrollProps.onContentSizeChange(width, height);
    },
    onScroll(event) {
      placeKeeper.noteScroll(event.nativeEvent.contentOffset.y);
      if (!isWhole) growing.scrollProps.onScroll(event);
    },
  } satisfies ScrollViewProps;

  return { scroller, reader, arrive, views: measure.views, lineLimit, scrollProps };
}
