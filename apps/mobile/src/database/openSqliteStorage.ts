import { byId, createQueue, type LibraryStorage } from '@downstage/client/storage';
import type { SqlDriver } from './driver';
import { migrate } from './migrations';
import { readAll, readLink, readPendingIds, readRecords, readSongsContaining, readSummaries } from './reads';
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
  // 32 MB, so that searching 10,000 songs reads nothing from disk.
  'cache_size = -32768',
];

export async function openSqliteStorage(sql: SqlDriver): Promise<LibraryStorage> {
  for (const pragma of PRAGMAS) await sql.run(`PRAGMA ${pragma}`);
  await migrate(sql);

  // Reads queue too: on one connection they would otherwise see a transaction's unfinished writes.
  const inTurn = createQueue();
  const atomically = <Result>(work: () => Promise<Result>) => inTurn(() => inTransaction(sql, work));

  return {
    records: (kind, ids) => inTurn(() => readRecords(sql, kind, ids)),
    all: (kind) => inTurn(() => readAll(sql, kind)),
    summaries: (limit, after) => inTurn(() => readSummaries(sql, limit, after)),
    songsContaining: (foldedText) => inTurn(() => readSongsContaining(sql, foldedText)),
    link: () => inTurn(() => readLink(sql)),
    pendingIds: () =>
      inTurn(async () => ({
        songs: await readPendingIds(sql, 'songs'),
        setlists: await readPendingIds(sql, 'setlists'),
        attachments: await readPendingIds(sql, 'attachments'),
      })),
    transact: ({ read = {}, decide, onProgress }) =>
      atomically(async () => {
        const found = {
          songs: byId(await readRecords(sql, 'songs', read.songs)),
          setlists: byId(await readRecords(sql, 'setlists', read.setlists)),
          attachments: byId(await readRecords(sql, 'attachments', read.attachments)),
        };
        return write(sql, decide(found, await readLink(sql)), onProgress);
      }),
    relink: (link) => atomically(() => relink(sql, link)),
    wipe: () => atomically(() => wipe(sql)),
  };
}
