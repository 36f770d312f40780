import { durationLabel } from '../songs';
import { countOf } from '../text';
import { formatLength, formatTotal } from '../time';
import { setName } from './labels';
import { playedKey, type PlannedSong, type ShowPlan } from './plan';

interface ChangeGroup {
  heading: 'Added' | 'Dropped' | 'Moved' | 'In another key';
  songs: { itemId: string; title: string; detail: string }[];
}

interface SetlistChanges {
  /** "3 changes" or "No changes" */
  summary: string;
  /** Only the groups that have songs. */
  groups: ChangeGroup[];
  /** "2:30 longer", "0:45 shorter" or "Same length" */
  timeDifference: string;
  /** "0:45:00 → 0:47:30" */
  times: string;
}

interface Pair {
  was: PlannedSong;
  now: PlannedSong;
}

interface Chain extends Pair {
  earlier: Chain | undefined;
}

function placesBySong(songs: PlannedSong[]) {
  const places = new Map<string, PlannedSong[]>();
  for (const planned of songs) places.set(planned.song.id, [...(places.get(planned.song.id) ?? []), planned]);
  return places;
}

/** The most songs that kept their order (Hunt–Szymanski), so that moving one song reports only that one. */
function keptInOrder(original: PlannedSong[], copy: PlannedSong[], mayPair: (pair: Pair) => boolean): Pair[] {
  const places = placesBySong(original);
  // chains[n] is the run of n + 1 songs that ends earliest in the original.
  const chains: Chain[] = [];
  for (const now of copy) {
    let length = chains.length;
    for (const was of places.get(now.song.id)?.toReversed() ?? []) {
      while ((chains[length - 1]?.was.number ?? 0) >= was.number) length--;
      const isEarlier = was.number < (chains[length]?.was.number ?? Infinity);
      if (isEarlier && mayPair({ was, now })) chains[length] = { was, now, earlier: chains[length - 1] };
    }
  }
  const kept: Pair[] = [];
  for (let link = chains.at(-1); link; link = link.earlier) kept.push(link);
  return kept;
}

function matchSongs(original: ShowPlan, copy: ShowPlan) {
  // A new break renumbers every later set, which moves no song.
  const sameSets = original.sets.length === copy.sets.length;
  const kept = keptInOrder(
    original.songs,
    copy.songs,
    ({ was, now }) => !sameSets || was.setNumber === now.setNumber,
  );
  const matched = new Set(kept.flatMap(({ was, now }) => [was, now]));
  const unmatched = (songs: PlannedSong[]) => songs.filter((planned) => !matched.has(planned));

  const vacated = placesBySong(unmatched(original.songs));
  const moved = unmatched(copy.songs).flatMap((now) => {
    const was = vacated.get(now.song.id)?.shift();
    return was ? [{ was, now }] : [];
  });
  for (const { was, now } of moved) matched.add(was).add(now);
  return { kept, moved, added: unmatched(copy.songs), dropped: unmatched(original.songs) };
}

/** What a copy has become, beside the setlist that it was made from. */
export function changesFromOriginal(original: ShowPlan, copy: ShowPlan): SetlistChanges {
  const { kept, moved, added, dropped } = matchSongs(original, copy);
  const rekeyed = [...kept, ...moved]
    .filter(({ was, now }) => playedKey(was) !== playedKey(now))
    .sort((one, other) => one.now.number - other.now.number);

  const line = ({ item, song }: PlannedSong, detail: string) => ({
    itemId: item.id,
    title: song.title,
    detail,
  });
  const withLength = (planned: PlannedSong) => line(planned, durationLabel(planned.song) ?? 'Untimed');
  const withPlaces = ({ was, now }: Pair) =>
    was.setNumber === now.setNumber
      ? line(now, `No. ${was.number} → No. ${now.number}`)
      : line(now, `${setName(was.setNumber)} → ${setName(now.setNumber)}`);
  const withKeys = ({ was, now }: Pair) => line(now, `${playedKey(was) ?? 0} → ${playedKey(now) ?? 0}`);

  const groups: ChangeGroup[] = [
    { heading: 'Added', songs: added.map(withLength) },
    { heading: 'Dropped', songs: dropped.map(withLength) },
    { heading: 'Moved', songs: moved.map(withPlaces) },
    { heading: 'In another key', songs: rekeyed.map(withKeys) },
  ];
  const count = groups.reduce((sum, { songs }) => sum + songs.length, 0);
  const longerSec = copy.totals.musicSec - original.totals.musicSec;
  return {
    summary: count === 0 ? 'No changes' : countOf(count, 'change'),
    groups: groups.filter(({ songs }) => songs.length > 0),
    timeDifference:
      longerSec === 0
        ? 'Same length'
        : `${formatLength(Math.abs(longerSec))} ${longerSec > 0 ? 'longer' : 'shorter'}`,
    times: `${formatTotal(original.totals.musicSec)} → ${formatTotal(copy.totals.musicSec)}`,
  };
}
