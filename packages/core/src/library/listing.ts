import { compareText } from '../text';
import type { SongSummary } from './summary';

const LISTED_FIELDS = ['foldedTitle', 'foldedArtist', 'key', 'tempoBpm', 'durationSec', 'deleted'] as const;

/** The part of a summary that decides whether and where a song is listed. */
export type ListedSong = Pick<SongSummary, 'id' | (typeof LISTED_FIELDS)[number]>;

export const listedAlike = (one: ListedSong, other: ListedSong) =>
  LISTED_FIELDS.every((field) => one[field] === other[field]);

export const byTitle = (one: ListedSong, other: ListedSong) =>
  compareText(one.foldedTitle, other.foldedTitle) || compareText(one.id, other.id);
