import { resolveTransposition, soundingKey, transpositionLabel } from '../chords';
import type { SongSummary } from '../library';
import type { BreakItem, SetlistFields, SongItem } from '../records';
import { visibleItems, type SongsById } from './visibleOrder';

/** A song listed twice counts twice, and an untimed one counts as no time. */
export interface Totals {
  songCount: number;
  musicSec: number;
  untimedCount: number;
}

export interface PlannedSong {
  type: 'song';
  item: SongItem;
  song: SongSummary;
  /** Counted from 1 through the whole show. */
  number: number;
  setNumber: number;
  /** Seconds into the show. */
  startSec: number;
}

export interface PlannedBreak {
  type: 'break';
  item: BreakItem;
  /** Null for a break at the end, which starts no set. */
  nextSetNumber: number | null;
  startSec: number;
}

export type PlanEntry = PlannedSong | PlannedBreak;

export interface PlannedSet {
  number: number;
  songs: PlannedSong[];
  totals: Totals;
  startSec: number;
  /** The music and the gaps between its songs. This is what the target measures. */
  lengthSec: number;
  targetSec: number | null;
}

export interface ShowPlan {
  entries: PlanEntry[];
  songs: PlannedSong[];
  sets: PlannedSet[];
  totals: Totals;
  /** From the first note to the last, gaps and breaks included. */
  showSec: number;
}

type PlanFields = Pick<SetlistFields, 'items' | 'gapSec' | 'setTargetSec'>;

const songOf = ({ song }: PlannedSong) => song;
const endOf = ({ startSec, song }: PlannedSong) => startSec + (song.durationSec ?? 0);

export const totalsOf = (songs: Pick<SongSummary, 'durationSec'>[]): Totals => ({
  songCount: songs.length,
  musicSec: songs.reduce((sum, { durationSec }) => sum + (durationSec ?? 0), 0),
  untimedCount: songs.filter(({ durationSec }) => durationSec === null).length,
});

/** What a setlist shows, counts and plays: its visible items, split into sets and timed. */
export function planShow(setlist: PlanFields, library: SongsById): ShowPlan {
  const items = visibleItems(setlist.items, library);
  const entries: PlanEntry[] = [];
  const songs: PlannedSong[] = [];
  const sets: Omit<PlannedSet, 'totals'>[] = [];
  let showSec = 0;

  for (const item of items) {
    if (item.type === 'break') {
      const nextSetNumber = item === items.at(-1) ? null : sets.length + 1;
      entries.push({ type: 'break', item, nextSetNumber, startSec: showSec });
      continue;
    }
    const song = library.get(item.songId);
    if (!song) continue;

    const previous = entries.at(-1);
    const pauseSec = previous?.type === 'song' ? setlist.gapSec : previous?.item.breakSec;
    const startSec = showSec + (pauseSec ?? 0);
    let set = sets.at(-1);
    if (!set || previous?.type === 'break') {
      const ownTarget = previous?.type === 'break' ? previous.item.setTargetSec : null;
      // A target of 0 frees one set from the setlist's target.
      const targetSec = (ownTarget ?? setlist.setTargetSec) || null;
      set = { number: sets.length + 1, songs: [], startSec, lengthSec: 0, targetSec };
      sets.push(set);
    }

    const number = songs.length + 1;
    const planned: PlannedSong = { type: 'song', item, song, number, setNumber: set.number, startSec };
    entries.push(planned);
    songs.push(planned);
    set.songs.push(planned);
    showSec = endOf(planned);
    set.lengthSec = showSec - set.startSec;
  }

  return {
    entries,
    songs,
    sets: sets.map((set) => ({ ...set, totals: totalsOf(set.songs.map(songOf)) })),
    totals: totalsOf(songs.map(songOf)),
    showSec,
  };
}

/** Each song of the show once, in the order first played. */
export const distinctSongs = (plan: ShowPlan) => [...new Set(plan.songs.map(songOf))];

/** The key that a song is played in at this place in the list, or its offset when it names no key. */
export function playedKey({ song, item }: PlannedSong): string | null {
  const played = resolveTransposition(song, item);
  return soundingKey(played) ?? (played.transpose === 0 ? null : transpositionLabel(played));
}

/** The songs that a new break can follow: those with no break after them already. */
export const breakPlaces = ({ entries }: ShowPlan) =>
  entries.flatMap((entry, index) =>
    entry.type === 'song' && entries[index + 1]?.type !== 'break' ? entry : [],
  );

/** For each other set, the row that a song must be moved to in order to close it. */
export function movesToOtherSets({ entries, sets }: ShowPlan, { setNumber }: PlannedSong) {
  return sets
    .filter(({ number }) => number !== setNumber)
    .map(({ number, songs }) => {
      const closer = entries.findIndex((entry) => entry === songs.at(-1));
      return { setNumber: number, toIndex: number < setNumber ? closer + 1 : closer };
    });
}
