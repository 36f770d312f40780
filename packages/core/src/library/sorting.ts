import { keyRank } from '../chords';
import type { ListedSong } from './listing';

const SORT_VALUES = {
  artist: (song: ListedSong) => song.foldedArtist || null,
  key: (song: ListedSong) => (song.key === null ? null : keyRank(song.key)),
  tempo: (song: ListedSong) => song.tempoBpm,
  duration: (song: ListedSong) => song.durationSec,
};

export type SongSort = 'title' | keyof typeof SORT_VALUES;

/** Reorders a list that is in title order. Ties stay by title, and songs without the value come last. */
export function sortSongs(
  byTitle: readonly ListedSong[],
  sort: SongSort,
  descending = false,
): readonly ListedSong[] {
  if (sort === 'title') return descending ? [...byTitle].reverse() : byTitle;
  // Values repeat a great deal, so sorting the distinct ones is far less work than sorting the songs.
  const groups = new Map<string | number | null, ListedSong[]>();
  for (const song of byTitle) {
    const value = SORT_VALUES[sort](song);
    const group = groups.get(value);
    if (group) group.push(song);
    else groups.set(value, [song]);
  }
  const values = [...groups.keys()].filter((value) => value !== null).sort((a, b) => (a < b ? -1 : 1));
  return [...(descending ? values.reverse() : values), null].flatMap((value) => groups.get(value) ?? []);
}
