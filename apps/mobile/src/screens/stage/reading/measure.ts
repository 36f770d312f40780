import type { Extent } from '@downstage/core/stage';
import { createRef } from 'react';
import type { View } from 'react-native';

export type ChartMeasure = ReturnType<typeof createChartMeasure>;

type Measurable = Pick<View, 'getBoundingClientRect'> | null | undefined;

const heightOf = (view: Measurable) => view?.getBoundingClientRect().height ?? 0;

/** Reads a chart's layout at the moment it is asked, so no line needs a layout listener. */
export function createChartMeasure() {
  const views = { frame: createRef<View>(), content: createRef<View>(), chart: createRef<View>() };

  function extentOf(view: Measurable): Extent {
    const origin = views.content.current?.getBoundingClientRect().top ?? 0;
    const { top = origin, bottom = origin } = view?.getBoundingClientRect() ?? {};
    return { top: top - origin, bottom: bottom - origin };
  }

  /** The line at this height, or the nearest. */
  function lineAt(y: number) {
    const lines = views.chart.current?.children;
    let [low, high] = [0, (lines?.length ?? 0) - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (extentOf(lines?.[middle]).bottom > y) high = middle;
      else low = middle + 1;
    }
    return lines?.[low];
  }

  return {
    views,
    extentOf,
    lineAt,
    viewHeight: () => heightOf(views.frame.current),
    /** The greatest offset. */
    end: () => Math.max(0, heightOf(views.content.current) - heightOf(views.frame.current)),
    words: () => extentOf(views.chart.current),
  };
}
