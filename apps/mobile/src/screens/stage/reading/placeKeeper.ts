import type { Extent } from '@downstage/core/stage';
import type { ChartMeasure } from './measure';

interface Place {
  line: NonNullable<ReturnType<ChartMeasure['lineAt']>>;
  /** How much of that line is above the top of the screen, from 0 to 1. */
  share: number;
  /** Where the line and the scroll view stood when last looked at. */
  extent: Extent;
  offset: number;
}

const isNear = (one: number, other: number) => Math.abs(one - other) <= 1;

/** Holds the line at the top of the screen there while zooming, transposing or rotating lays the chart out anew. */
export function createPlaceKeeper(measure: ChartMeasure, jumpTo: (y: number) => void) {
  let place: Place | null = null;

  /** Says whether the line had moved. */
  function restore(): boolean {
    if (!place?.line.isConnected) return false;
    const extent = measure.extentOf(place.line);
    if (isNear(extent.top, place.extent.top) && isNear(extent.bottom, place.extent.bottom)) return false;
    const offset = Math.min(measure.end(), extent.top + place.share * (extent.bottom - extent.top));
    place = { ...place, extent, offset };
    jumpTo(offset);
    return true;
  }

  function noteScroll(offset: number) {
    // A new layout scrolls the view too, and that is not the player moving on.
    if (restore() || (place && isNear(offset, place.offset))) return;
    const kept = place && offset >= place.extent.top && offset + 1 < place.extent.bottom ? place : null;
    const line = kept?.line ?? measure.lineAt(offset + 1);
    const extent = kept?.extent ?? measure.extentOf(line);
    const share = Math.max(0, offset - extent.top) / (extent.bottom - extent.top || 1);
    place = line && offset + 1 >= extent.top ? { line, share, extent, offset } : null;
  }

  return { restore, noteScroll };
}
