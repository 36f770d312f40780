import type { SongSummary } from '../library';
import type { BreakItem, SetlistItem } from '../records';

export type SongsById = ReadonlyMap<string, SongSummary>;

const mergeBreaks = (first: BreakItem, second: BreakItem): BreakItem => ({
  ...first,
  breakLabel: first.breakLabel ?? second.breakLabel,
  breakSec: first.breakSec ?? second.breakSec,
  setTargetSec: first.setTargetSec ?? second.setTargetSec,
});

/** The break rules: none comes first, and two in a row become one. */
export function tidyBreaks(items: readonly SetlistItem[]): SetlistItem[] {
  const tidy: SetlistItem[] = [];
  for (const item of items) {
    const previous = tidy.at(-1);
    if (item.type === 'song' || previous?.type === 'song') tidy.push(item);
    else if (previous) tidy[tidy.length - 1] = mergeBreaks(previous, item);
  }
  return tidy;
}

/** The running order as people see it: without songs that are deleted or have not synced here yet. */
export const visibleItems = (items: readonly SetlistItem[], songs: SongsById) =>
  tidyBreaks(items.filter((item) => item.type === 'break' || songs.get(item.songId)?.deleted === false));
