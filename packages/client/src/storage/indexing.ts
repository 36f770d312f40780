import { indexSong } from '@downstage/core/library';
import type { Stored, StoredSummary, Writes, Written } from './types';

export interface IndexedSong {
  summary: StoredSummary;
  searchText: string;
}

export function indexStoredSong(song: Stored<'songs'>): IndexedSong {
  const { summary, searchText } = indexSong(song);
  return { summary: { ...summary, syncState: song.syncState, syncMessage: song.syncMessage }, searchText };
}

export const asWritten = (writes: Writes, indexed: IndexedSong[]): Written => ({
  ...writes,
  summaries: indexed.map(({ summary }) => summary),
});
