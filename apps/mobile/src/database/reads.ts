import type { AccountLink, SearchEntry, Stored, StoredSummary } from '@downstage/client/storage';
import type { SongSummary } from '@downstage/core/library';
import type { RecordKind } from '@downstage/core/records';
import type { SqlDriver, SqlValue } from './driver';

/** Reads a query's `record` column as one JSON list, which crosses from native code far faster than rows do. */
async function jsonList<Item>(sql: SqlDriver, query: string, params: SqlValue[] = []): Promise<Item[]> {
  const [row] = await sql.run(`SELECT group_concat(record) AS list FROM (${query})`, params);
  return JSON.parse(`[${row?.list ?? ''}]`) as Item[];
}

export async function readRecords<Kind extends RecordKind>(
  sql: SqlDriver,
  kind: Kind,
  ids: readonly string[] = [],
) {
  if (ids.length === 0) return [];
  const query = `SELECT record FROM ${kind} WHERE id IN (SELECT value FROM json_each(?))`;
  return jsonList<Stored<Kind>>(sql, query, [JSON.stringify(ids)]);
}

export const readAll = <Kind extends RecordKind>(sql: SqlDriver, kind: Kind) =>
  jsonList<Stored<Kind>>(sql, `SELECT record FROM ${kind}`);

export const readSummaries = (sql: SqlDriver, limit: number, after?: SongSummary) =>
  jsonList<StoredSummary>(
    sql,
    'SELECT record FROM song_summaries WHERE (folded_title, id) > (?, ?) ORDER BY folded_title, id LIMIT ?',
    [after?.foldedTitle ?? '', after?.id ?? '', limit],
  );

const SEARCH_PAGE = 1000;

export async function readSearchEntries(sql: SqlDriver): Promise<SearchEntry[]> {
  const query =
    'SELECT json_array(id, folded_lyrics) AS record FROM song_search ORDER BY rowid LIMIT ? OFFSET ?';
  const entries: SearchEntry[] = [];
  for (let offset = 0; entries.length === offset; offset += SEARCH_PAGE) {
    entries.push(...(await jsonList<SearchEntry>(sql, query, [SEARCH_PAGE, offset])));
  }
  return entries;
}

/** In the order of storing, so that each batch of a push rewrites only a few pages. */
export const readPendingIds = (sql: SqlDriver, kind: RecordKind) =>
  jsonList<string>(
    sql,
    `SELECT json_quote(id) AS record FROM ${kind} INDEXED BY ${kind}_pending
     WHERE sync_state = 'pending' ORDER BY rowid`,
  );

export async function readLink(sql: SqlDriver): Promise<AccountLink | null> {
  const [link = null] = await jsonList<AccountLink | null>(sql, 'SELECT record FROM account_link');
  return link;
}
