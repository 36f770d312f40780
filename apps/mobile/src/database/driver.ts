export type SqlValue = string | number | null;

/**
 * One SQLite connection. It runs one statement a call, in the order of the calls.
 * The caller writes its own BEGIN, COMMIT and ROLLBACK.
 */
export interface SqlDriver {
  run: (sql: string, params?: SqlValue[]) => Promise<Record<string, SqlValue>[]>;
}
