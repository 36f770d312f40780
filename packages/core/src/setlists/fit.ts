import type { SongSummary } from '../library';
import type { SetlistItem } from '../records';
import { insertAfter, newSongItem, removeItem } from './order';
import type { PlannedSet, PlannedSong, ShowPlan } from './plan';
import type { SongsById } from './visibleOrder';

/** One or two songs to drop, add or swap. */
export interface Fit {
  drop: PlannedSong[];
  add: SongSummary[];
  /** What the set would then last. */
  lengthSec: number;
}

interface FitRequest {
  set: PlannedSet;
  gapSec: number;
  /** Songs that may be brought in. Of two with the same length, the earlier is suggested. */
  candidates: Iterable<SongSummary>;
}

const MOST_SUGGESTIONS = 4;

/** A song with the time that it takes up in a set: its length and one gap. */
interface Slot<Song> {
  song: Song;
  sec: number;
}

/** Timed songs, shortest first. Two of each length are enough, which bounds the work in any library. */
function slotsOf<Song>(songs: Iterable<Song>, lengthOf: (song: Song) => number | null, gapSec: number) {
  const taken = new Map<number, number>();
  const slots: Slot<Song>[] = [];
  for (const song of songs) {
    const length = lengthOf(song);
    const count = taken.get(length ?? 0) ?? 0;
    if (!length || count === 2) continue;
    taken.set(length, count + 1);
    slots.push({ song, sec: length + gapSec });
  }
  return slots.sort((one, other) => one.sec - other.sec);
}

function closestOne<Song>(slots: Slot<Song>[], wantedSec: number): Slot<Song>[] {
  let best = slots[0];
  if (!best) return [];
  for (const slot of slots) if (Math.abs(slot.sec - wantedSec) < Math.abs(best.sec - wantedSec)) best = slot;
  return [best];
}

/** Walks in from both ends of the sorted slots, so it never tries every pair. */
function closestTwo<Song>(slots: Slot<Song>[], wantedSec: number): Slot<Song>[] {
  let best: Slot<Song>[] = [];
  let bestMiss = Infinity;
  for (let low = 0, high = slots.length - 1; low < high;) {
    const [short, long] = [slots[low], slots[high]];
    if (!short || !long) break;
    const miss = short.sec + long.sec - wantedSec;
    if (Math.abs(miss) < bestMiss) [best, bestMiss] = [[short, long], Math.abs(miss)];
    if (miss > 0) high--;
    else low++;
  }
  return best;
}

const timeOf = (slots: Slot<unknown>[]) => slots.reduce((sum, { sec }) => sum + sec, 0);

/**
 * The changes that land a set closest to its target, best first. Each one gets closer than the set is now.
 * Untimed songs are left alone, since nobody knows what they would save, and a set is never emptied.
 */
export function suggestFits({ set, gapSec, candidates }: FitRequest): Fit[] {
  const { targetSec } = set;
  if (targetSec === null) return [];

  const overSec = set.lengthSec - targetSec;
  const playing = slotsOf(set.songs, ({ song }) => song.durationSec, gapSec);
  const waiting = slotsOf(candidates, (song) => song.durationSec, gapSec);

  const fit = (drop: Slot<PlannedSong>[], add: Slot<SongSummary>[]): Fit => ({
    drop: drop.map(({ song }) => song).sort((one, other) => one.number - other.number),
    add: add.map(({ song }) => song),
    lengthSec: set.lengthSec - timeOf(drop) + timeOf(add),
  });
  const miss = ({ lengthSec }: Fit) => Math.abs(lengthSec - targetSec);
  const size = ({ drop, add }: Fit) => drop.length + add.length;
  const best = (fits: Fit[], count: number) =>
    fits
      .filter((one) => miss(one) < Math.abs(overSec) && one.drop.length < set.songs.length + one.add.length)
      .sort((one, other) => miss(one) - miss(other) || size(one) - size(other))
      .slice(0, count);

  const swaps = playing
    .map((out) => fit([out], closestOne(waiting, out.sec - overSec)))
    .filter(({ add }) => add.length > 0);
  return best(
    [
      fit(closestOne(playing, overSec), []),
      fit(closestTwo(playing, overSec), []),
      fit([], closestOne(waiting, -overSec)),
      fit([], closestTwo(waiting, -overSec)),
      // A large library has an exact swap for nearly every song, which would crowd out the other kinds.
      ...best(swaps, 2),
    ],
    MOST_SUGGESTIONS,
  );
}

/** A swapped song takes the other's place. Added songs close the set. */
export function applyFit(
  items: readonly SetlistItem[],
  songs: SongsById,
  { set, fit, newId }: { set: PlannedSet; fit: Fit; newId: () => string },
): SetlistItem[] {
  const place = fit.drop[0] ?? set.songs.at(-1);
  const added = fit.add.map((song) => newSongItem(newId(), song));
  return fit.drop.reduce(
    (order, { item }) => removeItem(order, songs, item.id),
    insertAfter(items, songs, added, place?.item.id),
  );
}

/** The songs that are not in the show yet, with those that the band knows best first. */
export function fitCandidates(
  plan: ShowPlan,
  songs: SongsById,
  preferredIds: Iterable<string>,
): SongSummary[] {
  const ids = new Set([...preferredIds, ...songs.keys()]);
  for (const { song } of plan.songs) ids.delete(song.id);
  return [...ids].flatMap((id) => songs.get(id) ?? []).filter(({ deleted }) => !deleted);
}
