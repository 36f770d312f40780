import type { SqlDriver } from './driver';

export async function inTransaction<Result>(sql: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  await sql.run('BEGIN');
  try {
    const result = await work();
    await sql.run('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do so twice.
    await sql.run('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
