import initSqlite from '@sqlite.org/sqlite-wasm';

const engine = initSqlite({ print: () => undefined, printErr: () => undefined });

/** Real SQLite in memory, behind the phone's driver interface. Set `failWhen` to break chosen statements. */
export async function openMemorySqlite() {
  const database = new (await engine).oo1.DB(':memory:');
  const driver = {
    database,
    failWhen: null,
    async run(sql, params = []) {
      if (driver.failWhen?.(sql)) throw new Error('database or disk is full');
      return database.selectObjects(sql, params.length > 0 ? params : undefined);
    },
  };
  return driver;
}
