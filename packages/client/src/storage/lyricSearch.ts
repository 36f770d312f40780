import { createQueue, createSlicer, inBatches } from '../pacing';
import type { IndexedSong } from './indexing';

export type SearchEntry = [songId: string, searchText: string];

const SCAN_BATCH = 500;

function* scan(texts: Map<string, string>, candidates: string[], query: string) {
  const ids: string[] = [];
  for (const batch of inBatches(candidates, SCAN_BATCH)) {
    for (const id of batch) if (texts.get(id)?.includes(query)) ids.push(id);
    yield;
  }
  return ids;
}

/**
 * The first search brings the stored search texts into memory. IndexedDB cannot look inside a text,
 * and SQLite without its full-text module takes too long for a keystroke.
 */
export function createLyricSearch(readAll: () => Promise<SearchEntry[]>) {
  const inTurn = createQueue();
  let texts: Map<string, string> | null = null;
  let last: { query: string; ids: string[] } | null = null;

  return {
    songsContaining: (query: string) =>
      inTurn(async () => {
        texts ??= new Map(await readAll());
        // One more letter can only narrow the last answer.
        const candidates = last && query.includes(last.query) ? last.ids : [...texts.keys()];
        last = { query, ids: await createSlicer()(scan(texts, candidates, query)) };
        return last.ids;
      }),

    /** Call it once songs are committed. After an unknown change, the next search reads everything again. */
    noteChanged(songs: IndexedSong[] | 'unknown') {
      void inTurn(async () => {
        last = null;
        if (songs === 'unknown') texts = null;
        else for (const { summary, searchText } of songs) texts?.set(summary.id, searchText);
      });
    },
  };
}
