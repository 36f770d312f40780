import { createQueue } from '@downstage/client/pacing';
import { asWritten, createLyricSearch, readFound, type LibraryStorage } from '@downstage/client/storage';
import type { SqlDriver } from './driver';
import { migrate } from './migrations';
import { readAll, readLink, readPendingIds, readRecords, readSearchEntries, readSummaries } from './reads';
import { inTransaction } from './transaction';
import { relink, wipe, write } from './writes';

const PRAGMAS = [
  // A song fills half of a default page, so large pages mean far fewer writes. This must precede WAL.
  'page_size = 32768',
  'journal_mode = WAL',
  // A save that was reported must outlive a flat battery.
  'synchronous = FULL',
  // Android has no folder for temporary files.
  'temp_store = MEMORY',
  // 16 MB, which holds the indexes and summaries of 10,000 songs.
  'cache_size = -16384',
];

export async function openSqliteStorage(sql: SqlDriver): Promise<LibraryStorage> {
  for (const pragma of PRAGMAS) await sql.run(`PRAGMA ${pragma}`);
  await migrate(sql);

  // Reads queue too: on one connection they would otherwise see a transaction's unfinished writes.
  const inTurn = createQueue();
  const atomically = <Result>(work: () => Promise<Result>) => inTurn(() => inTransaction(sql, work));
  const search = createLyricSearch(() => inTurn(() => readSearchEntries(sql)));

  return {
    records: (kind, ids) => inTurn(() => readRecords(sql, kind, ids)),
    all: (kind) => inTurn(() => readAll(sql, kind)),
    summaries: (limit, after) => inTurn(() => readSummaries(sql, limit, after)),
    songsContaining: search.songsContaining,
    link: () => inTurn(() => readLink(sql)),
    pendingIds: () =>
      inTurn(async () => ({
        songs: await readPendingIds(sql, 'songs'),
        setlists: await readPendingIds(sql, 'setlists'),
        attachments: await readPendingIds(sql, 'attachments'),
      })),
    async transact({ read = {}, decide, onProgress }) {
      const { writes, indexed } = await atomically(async () => {
        const found = await readFound(read, (kind, ids) => readRecords(sql, kind, ids));
        return write(sql, decide(found, await readLink(sql)), onProgress);
      });
      search.noteChanged(indexed);
      return asWritten(writes, indexed);
    },
    relink: (link) => atomically(() => relink(sql, link)),
    wipe: () => atomically(() => wipe(sql)).then(() => search.noteChanged('unknown')),
  };
}
