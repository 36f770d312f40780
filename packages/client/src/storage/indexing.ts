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

export function inBatches<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
}
