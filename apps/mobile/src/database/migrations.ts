import type { SqlDriver } from './driver';
import { inTransaction } from './transaction';

/** Migration N is entry N - 1, one statement a string. Add new ones at the end and never edit old ones. */
const MIGRATIONS: string[][] = [
  [
    ...['songs', 'setlists', 'attachments'].flatMap((kind) => [
      `CREATE TABLE ${kind} (id TEXT PRIMARY KEY, sync_state TEXT NOT NULL, record TEXT NOT NULL)`,
      `CREATE INDEX ${kind}_pending ON ${kind} (id) WHERE sync_state = 'pending'`,
    ]),
    `CREATE TABLE song_summaries (id TEXT PRIMARY KEY, folded_title TEXT NOT NULL, record TEXT NOT NULL)`,
    `CREATE INDEX song_summaries_by_title ON song_summaries (folded_title, id)`,
    `CREATE TABLE song_search (id TEXT PRIMARY KEY, folded_lyrics TEXT NOT NULL)`,
    `CREATE TABLE account_link (id INTEGER PRIMARY KEY CHECK (id = 1), record TEXT NOT NULL)`,
  ],
];

export async function migrate(sql: SqlDriver): Promise<void> {
  const [row] = await sql.run('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) {
    throw new Error('This library was saved by a newer Downstage. Update the app to open it.');
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, async () => {
      for (const statement of statements) await sql.run(statement);
      await sql.run(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
