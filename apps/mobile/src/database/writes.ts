import { inBatches } from '@downstage/client/pacing';
import {
  indexStoredSong,
  type AccountLink,
  type IndexedSong,
  type Stored,
  type Transaction,
  type Writes,
} from '@downstage/client/storage';
import { RECORD_KINDS, type RecordKind } from '@downstage/core/records';
import type { SqlDriver, SqlValue } from './driver';

/** The screen draws between two batches. */
const WRITE_BATCH = 100;

function replaceRows(sql: SqlDriver, table: string, rows: SqlValue[][]) {
  const placeholders = rows.map((row) => `(${row.map(() => '?').join()})`).join();
  return sql.run(`INSERT OR REPLACE INTO ${table} VALUES ${placeholders}`, rows.flat());
}

const writeRecords = (sql: SqlDriver, kind: RecordKind, records: Stored<RecordKind>[]) =>
  replaceRows(
    sql,
    kind,
    records.map((record) => [record.id, record.syncState, JSON.stringify(record)]),
  );

async function writeSongs(sql: SqlDriver, songs: Stored<'songs'>[]): Promise<IndexedSong[]> {
  // SQLite stores the records on its own thread while this one indexes them.
  const index = async () => songs.map(indexStoredSong);
  const [, indexed] = await Promise.all([writeRecords(sql, 'songs', songs), index()]);
  await replaceRows(
    sql,
    'song_summaries',
    indexed.map(({ summary }) => [summary.id, summary.foldedTitle, JSON.stringify(summary)]),
  );
  await replaceRows(
    sql,
    'song_search',
    indexed.map(({ summary, searchText }) => [summary.id, searchText]),
  );
  return indexed;
}

const writeLink = (sql: SqlDriver, link: AccountLink | null) =>
  replaceRows(sql, 'account_link', [[1, JSON.stringify(link)]]);

export async function write(sql: SqlDriver, writes: Writes, onProgress: Transaction['onProgress']) {
  const indexed: IndexedSong[] = [];
  for (const songs of inBatches(writes.songs ?? [], WRITE_BATCH)) {
    indexed.push(...(await writeSongs(sql, songs)));
    onProgress?.(indexed.length);
  }
  for (const kind of ['setlists', 'attachments'] as const) {
    const records: Stored<RecordKind>[] = writes[kind] ?? [];
    for (const batch of inBatches(records, WRITE_BATCH)) await writeRecords(sql, kind, batch);
  }
  if (writes.link !== undefined) await writeLink(sql, writes.link);
  return { writes, indexed };
}

const MARK_PENDING = `record = json_set(record, '$.syncState', 'pending', '$.syncMessage', NULL)`;

export async function relink(sql: SqlDriver, link: AccountLink | null) {
  for (const kind of RECORD_KINDS) {
    await sql.run(`UPDATE ${kind} SET sync_state = 'pending', ${MARK_PENDING} WHERE sync_state <> 'pending'`);
  }
  await sql.run(`UPDATE song_summaries SET ${MARK_PENDING}`);
  await writeLink(sql, link);
}

export async function wipe(sql: SqlDriver) {
  for (const table of [...RECORD_KINDS, 'song_summaries', 'song_search', 'account_link']) {
    await sql.run(`DELETE FROM ${table}`);
  }
}
