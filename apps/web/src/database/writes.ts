import { PENDING } from '@downstage/client/library';
import type { AccountLink, Transaction, Writes } from '@downstage/client/storage';
import { LOOSE_KINDS, type Database, type LibrarySchema, type LooseKind, type Writing } from './schema';
import { readShelf, writeShelf, writeSongs } from './shelves';

/** The work may await nothing but the transaction's own requests, or IndexedDB commits it early. */
export async function atomically<Result>(database: Database, work: (writing: Writing) => Promise<Result>) {
  const writing = database.transaction(database.objectStoreNames, 'readwrite', { durability: 'strict' });
  const working = work(writing).catch((error: unknown) => {
    // A request that fails has aborted the transaction already.
    if (!writing.error) writing.abort();
    throw error;
  });
  const [result] = await Promise.all([working, writing.done]);
  return result;
}

const writeLoose = (writing: Writing, kind: LooseKind, records: LibrarySchema[LooseKind]['value'][] = []) =>
  Promise.all(records.map(async (record) => writing.objectStore(kind).put(record)));

const writeLink = (writing: Writing, link: AccountLink | null) =>
  writing.objectStore('account').put(link, 'link');

export async function write(writing: Writing, writes: Writes, onProgress: Transaction['onProgress']) {
  const indexed = await writeSongs(writing, writes.songs, onProgress);
  for (const kind of LOOSE_KINDS) await writeLoose(writing, kind, writes[kind]);
  if (writes.link !== undefined) await writeLink(writing, writes.link);
  return { writes, indexed };
}

const asPending = <Item>(records: Item[]) => records.map((record) => ({ ...record, ...PENDING }));

export async function relink(writing: Writing, link: AccountLink | null) {
  for (const shelf of await writing.objectStore('shelves').getAllKeys()) {
    await writeShelf(writing, shelf, new Map(asPending(await readShelf(writing, shelf)).entries()));
  }
  for (const kind of LOOSE_KINDS)
    await writeLoose(writing, kind, asPending(await writing.objectStore(kind).getAll()));
  await writeLink(writing, link);
}

export async function wipe(writing: Writing) {
  await Promise.all([...writing.objectStoreNames].map((name) => writing.objectStore(name).clear()));
}
