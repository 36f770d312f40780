import { Migrator } from 'kysely';
import * as firstTables from './migrations/001-first-tables';
import type { Database } from './tables';

/** Add to the end, and never change one that has been released. */
const MIGRATIONS = { '001-first-tables': firstTables };

/** Kysely holds an advisory lock meanwhile, so instances that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
