import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate';
import type { Database, Tables } from './tables';

/** A cut connection fails its own query and leaves the pool. Unheard, the event would end the process. */
const surviveCutConnection = () => {};

export function connectionTo(connectionString: string): pg.ClientConfig {
  // An address without a user means the system's, which pg knows only when USER is set.
  if (!connectionString.includes('@')) pg.defaults.user ||= process.env.PGUSER || userInfo().username;
  return { connectionString, connectionTimeoutMillis: 10_000 };
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connectionTo(connectionString),
    types,
    application_name: 'downstage',
    keepAlive: true,
    // An instance that freezes in a push must not keep the account locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  pool.on('error', surviveCutConnection);
  pool.on('connect', (client) => client.on('error', surviveCutConnection));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
