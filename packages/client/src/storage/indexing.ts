import { indexSong } from '@downstage/core/library';
import type { Stored, StoredSummary } from './types';

/** How many songs a storage writes between two chances for the screen to draw. */
export const WRITE_BATCH = 200;

export function indexStoredSong(song: Stored<'songs'>): { summary: StoredSummary; searchText: string } {
  const { summary, searchText } = indexSong(song);
  return { summary: { ...summary, syncState: song.syncState, syncMessage: song.syncMessage }, searchText };
}

export function inBatches<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
}

export const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  new Map(items.map((item) => [item.id, item]));
