import { createQueue, WRITE_BATCH } from '@downstage/client/storage';
import type { Database } from './schema';

const READ_BATCH = 1000;

async function readTexts(database: Database) {
  const texts = new Map<string, string>();
  const { store } = database.transaction('songSearch');
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const entries: { id: string; text: string }[] = await store.getAll(
      IDBKeyRange.lowerBound(lastId, true),
      READ_BATCH,
    );
    for (const { id, text } of entries) texts.set(id, text);
    lastId = entries[READ_BATCH - 1]?.id;
  }
  return texts;
}

/** IndexedDB cannot look inside a text, so the first search brings every song's search text into memory. */
export function createLyricSearch(database: Database) {
  const inTurn = createQueue();
  let texts: Map<string, string> | null = null;

  async function reread(songIds: readonly string[] | 'everything') {
    const known = texts;
    // After a large change or a failed read, the next search starts afresh.
    texts = null;
    if (!known || songIds === 'everything' || songIds.length > WRITE_BATCH) return;
    const { store } = database.transaction('songSearch');
    await Promise.all(songIds.map(async (id) => known.set(id, (await store.get(id))?.text ?? '')));
    texts = known;
  }

  return {
    refresh: (songIds: readonly string[] | 'everything') =>
      void inTurn(() => reread(songIds)).catch(() => undefined),

    songsContaining: (foldedText: string) =>
      inTurn(async () => {
        texts ??= await readTexts(database);
        const ids: string[] = [];
        for (const [id, text] of texts) if (text.includes(foldedText)) ids.push(id);
        return ids;
      }),
  };
}
