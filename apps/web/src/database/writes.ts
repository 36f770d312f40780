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
import type { StoreNames } from 'idb';
import { requestEach } from './requestEach';
import type { Database, LibrarySchema, WholeTransaction } from './schema';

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

const putAll = (writing: WholeTransaction, name: StoreNames<LibrarySchema>, records: { id: string }[] = []) =>
  requestEach(writing, name, records, (store, record) => store.put(record));

async function writeSongs(writing: WholeTransaction, songs: Stored<'songs'>[]): Promise<StoredSummary[]> {
  const indexed = songs.map(indexStoredSong);
  const summaries = indexed.map(({ summary }) => summary);
  const texts = indexed.map(({ summary, searchText }) => ({ id: summary.id, text: searchText }));
  await Promise.all([
    putAll(writing, 'songs', songs),
    putAll(writing, 'songSummaries', summaries),
    putAll(writing, 'songSearch', texts),
  ]);
  return summaries;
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
    summaries.push(...(await writeSongs(writing, songs)));
    onProgress?.(summaries.length);
  }
  await putAll(writing, 'setlists', writes.setlists);
  await putAll(writing, 'attachments', writes.attachments);
  if (writes.link !== undefined) await writeLink(writing, writes.link);
  return { ...writes, summaries };
}

export async function relink(writing: WholeTransaction, link: AccountLink | null) {
  for (const name of [...RECORD_KINDS, 'songSummaries'] as const) {
    const store = writing.objectStore(name);
    for (const [first] of inBatches(await store.getAllKeys(), WRITE_BATCH)) {
      const records = await store.getAll(IDBKeyRange.lowerBound(first), WRITE_BATCH);
      const pending = records.map((record) => ({ ...record, ...PENDING }));
      await putAll(writing, name, pending);
    }
  }
  await writeLink(writing, link);
}

export async function wipe(writing: WholeTransaction) {
  await Promise.all([...writing.objectStoreNames].map((name) => writing.objectStore(name).clear()));
}
