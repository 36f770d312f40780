import { PENDING } from '@downstage/client/library';
import {
  inBatches,
  indexStoredSong,
  WRITE_BATCH,
  type AccountLink,
  type Stored,
  type StoredSummary,
  type Transaction,
  type Writes,
  type Written,
} from '@downstage/client/storage';
import { RECORD_KINDS } from '@downstage/core/records';
import type { Database, WholeTransaction } from './schema';

/** The work may await nothing but the transaction's own requests, or IndexedDB commits it early. */
export async function atomically<Result>(
  database: Database,
  work: (writing: WholeTransaction) => Promise<Result>,
) {
  const writing = database.transaction(database.objectStoreNames, 'readwrite', { durability: 'strict' });
  const working = work(writing).catch((error: unknown) => {
    // A request that fails has aborted the transaction already.
    if (!writing.error) writing.abort();
    throw error;
  });
  const [result] = await Promise.all([working, writing.done]);
  return result;
}

async function writeSong(writing: WholeTransaction, song: Stored<'songs'>): Promise<StoredSummary> {
  const { summary, searchText } = indexStoredSong(song);
  await Promise.all([
    writing.objectStore('songs').put(song),
    writing.objectStore('songSummaries').put(summary),
    writing.objectStore('songSearch').put({ id: song.id, text: searchText }),
  ]);
  return summary;
}

const writeLink = (writing: WholeTransaction, link: AccountLink | null) =>
  writing.objectStore('account').put(link, 'link');

export async function write(
  writing: WholeTransaction,
  writes: Writes,
  onProgress: Transaction['onProgress'],
): Promise<Written> {
  const summaries: StoredSummary[] = [];
  // The page draws while each batch is being stored.
  for (const songs of inBatches(writes.songs ?? [], WRITE_BATCH)) {
    summaries.push(...(await Promise.all(songs.map((song) => writeSong(writing, song)))));
    onProgress?.(summaries.length);
  }
  for (const kind of ['setlists', 'attachments'] as const) {
    await Promise.all((writes[kind] ?? []).map(async (record) => writing.objectStore(kind).put(record)));
  }
  if (writes.link !== undefined) await writeLink(writing, writes.link);
  return { ...writes, summaries };
}

export async function relink(writing: WholeTransaction, link: AccountLink | null) {
  for (const name of [...RECORD_KINDS, 'songSummaries'] as const) {
    const store = writing.objectStore(name);
    for (const [first] of inBatches(await store.getAllKeys(), WRITE_BATCH)) {
      const records = await store.getAll(IDBKeyRange.lowerBound(first), WRITE_BATCH);
      await Promise.all(records.map((record) => store.put({ ...record, ...PENDING })));
    }
  }
  await writeLink(writing, link);
}

export async function wipe(writing: WholeTransaction) {
  await Promise.all([...writing.objectStoreNames].map((name) => writing.objectStore(name).clear()));
}
