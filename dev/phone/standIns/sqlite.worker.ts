import startSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlDriver, SqlValue } from '../../../apps/mobile/src/database/driver';

const RETRY_MS = 20;

/**
 * After a reload, the last page's worker holds the files a moment longer.
 * SQLite's pool deletes its folder when it fails to open them, so it must not try too early.
 */
async function untilReleased(folder: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of folder.values()) {
    if (entry.kind === 'directory') await untilReleased(entry);
    else while (await isHeld(entry)) await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
}

const isHeld = (file: FileSystemFileHandle) =>
  file.createWritable().then(
    (stream) => stream.abort().then(() => false),
    (error: DOMException) => error.name === 'NoModificationAllowedError',
  );

async function open() {
  const [sqlite] = await Promise.all([startSqlite(), navigator.storage.getDirectory().then(untilReleased)]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  return new pool.OpfsSAHPoolDb('/downstage.db');
}

const database = open();

expose({
  async run(sql, params = []) {
    const statement = (await database).prepare(sql);
    try {
      if (params.length > 0) statement.bind(params);
      const rows: Record<string, SqlValue>[] = [];
      while (statement.step()) rows.push(statement.get({}) as Record<string, SqlValue>);
      return rows;
    } finally {
      statement.finalize();
    }
  },
} satisfies SqlDriver);
