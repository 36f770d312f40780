import type { SqlDriver, SqlValue } from '../../database/driver';
import { connectionTo } from './connection';

export async function openDatabase(): Promise<SqlDriver> {
  const connection = connectionTo('library.sqlite');
  return {
    async run(sql, params) {
      const result = await connection.executeAsync<Record<string, SqlValue>>(sql, params);
      return result.rows._array;
    },
  };
}
