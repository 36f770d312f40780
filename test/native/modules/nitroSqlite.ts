import { version } from 'react-native-nitro-modules/package.json';

/** Databases keep their contents when closed, as files do. */
const files = new Map();
const openNames = new Set<string>();

const endAtNul = (value) => (typeof value === 'string' ? value.split('\0')[0] : value);

function execute(name: string, sql: string, params: unknown[] = []) {
  if (!openNames.has(name)) throw new Error(`${name} is not open`);
  if (params.some((param) => param === undefined || typeof param === 'bigint')) {
    throw new Error('Cannot convert the value to any type in the variant');
  }
  // As on a phone, only the first statement of the text runs.
  const statement = files.get(name).prepare(sql);
  try {
    if (params.length > 0) statement.bind(params);
    const results = [];
    while (statement.step()) {
      const columns = Object.entries(statement.get({}));
      results.push(Object.fromEntries(columns.map(([column, value]) => [column, endAtNul(value)])));
    }
    return { results };
  } finally {
    statement.finalize();
  }
}

export const nitroSqlite = {
  open: jest.fn((name: string) => {
    if (openNames.has(name)) throw new Error(`${name} is already open`);
    if (!files.has(name)) files.set(name, new globalThis.sqliteWasm.oo1.DB());
    openNames.add(name);
  }),
  close(name: string) {
    if (!openNames.delete(name)) throw new Error(`${name} is not open`);
  },
  execute,
  executeAsync: async (name: string, sql: string, params?: unknown[]) => execute(name, sql, params),
};

const hybridObjects = { NitroSQLite: nitroSqlite, NitroSQLiteOnLoad: { init() {} } };

export const nitroModules = {
  install() {
    globalThis.NitroModulesProxy = { version, createHybridObject: (name: string) => hybridObjects[name] };
  },
};
