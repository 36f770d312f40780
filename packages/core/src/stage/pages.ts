import type { BreakItem, Song, SongItem } from '../records';
import type { PlannedSet, ShowPlan } from '../setlists';

export interface SongPage {
  type: 'song';
  id: string;
  song: Song;
  /** Null for a request, and for a song played on its own. */
  listed: { item: SongItem; set: PlannedSet; numberInSet: number } | null;
  showsPdf: boolean;
  /** At 1 the whole page is in view. It is the song's saved zoom, unless that belongs to its lyrics. */
  pdfZoom: number;
}

export interface BreakPage {
  type: 'break';
  id: string;
  item: BreakItem;
  /** Null for a break at the end. */
  nextSet: PlannedSet | null;
}

/** One full screen of Performance View. */
export type StagePage = SongPage | BreakPage;

export const hasLyrics = ({ lyrics }: Pick<Song, 'lyrics'>) => /\S/.test(lyrics);

export const songPage = (song: Song, listed: SongPage['listed'] = null): SongPage => ({
  type: 'song',
  id: listed?.item.id ?? song.id,
  song,
  listed,
  showsPdf: song.pdfId !== null && !hasLyrics(song),
  pdfZoom: hasLyrics(song) ? 1 : Math.max(1, song.zoomScale),
});

export const requestPage = (song: Song): SongPage => ({ ...songPage(song), id: `request ${song.id}` });

export function gigPages({ entries, sets }: ShowPlan, songs: ReadonlyMap<string, Song>): StagePage[] {
  const setNumbered = (number: number | null) => (number === null ? null : (sets[number - 1] ?? null));
  return entries.flatMap((entry): StagePage[] => {
    if (entry.type === 'break') {
      return [
        { type: 'break', id: entry.item.id, item: entry.item, nextSet: setNumbered(entry.nextSetNumber) },
      ];
    }
    const song = songs.get(entry.song.id);
    const set = setNumbered(entry.setNumber);
    if (!song || !set) return [];
    return [songPage(song, { item: entry.item, set, numberInSet: set.songs.indexOf(entry) + 1 })];
  });
}
