import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { connectionTo } from '../../apps/server/src/db/connect';
import { blame } from '../../apps/server/src/settings';

/** Over its socket a stock PostgreSQL knows the system's user, where TCP would ask for a password. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** An address on the server where development and tests make their databases. */
export function postgresServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(join(folder, '.s.PGSQL.5432')));
  return `postgresql://localhost/postgres${socketFolder ? `?host=${socketFolder}` : ''}`;
}

const urlOf = (database: string) =>
  postgresServerUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, (_whole, server: string) => `${server}/${database}`);

export async function connect(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client(connectionTo(connectionString));
  await client
    .connect()
    .catch(blame('Cannot reach PostgreSQL: start it, or set DATABASE_URL to its address'));
  return client;
}

/** Runs SQL on a connection of its own. */
export async function runSql(databaseUrl: string, text: string, values?: unknown[]) {
  const client = await connect(databaseUrl);
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Gives the address of the database with this name, and creates it if it is missing. */
async function ensureDatabase(name: string): Promise<string> {
  const existing = await runSql(postgresServerUrl(), 'select from pg_database where datname = $1', [name]);
  if (existing.length === 0) {
    await runSql(
      postgresServerUrl(),
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    ).catch(blame('Cannot create a database: set DATABASE_URL to the address of a user who may'));
  }
  return urlOf(name);
}

/** The database for `npm run dev`: the one that DATABASE_URL names, or else its own on the local server. */
export const devDatabaseUrl = async (name: string) => process.env.DATABASE_URL || ensureDatabase(name);

/** An empty database and media folder that nothing else uses. */
export async function createScratchSpace() {
  const name = `downstage_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(name);
  const mediaDir = await mkdtemp(join(tmpdir(), 'downstage-media-'));
  async function remove() {
    await runSql(postgresServerUrl(), `drop database ${name} with (force)`);
    await rm(mediaDir, { recursive: true, force: true });
  }
  return { name, databaseUrl, mediaDir, remove };
}
