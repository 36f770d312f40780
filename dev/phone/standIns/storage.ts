import { wrap } from 'comlink';
import type { SqlDriver } from '../../../apps/mobile/src/database/driver';
import { switches } from '../switches';

const WRITES = /^\s*(insert|update|delete|replace)/i;

let connection: SqlDriver | undefined;
let statementsRunning = 0;

/** Makes a write fail while the storage switch says so. */
export function needingRoom<Args extends unknown[], Result>(write: (...args: Args) => Promise<Result>) {
  return async (...args: Args) => {
    if (switches.getState().storage !== 'working') throw new Error('database or disk is full');
    return write(...args);
  };
}

export async function openDatabase(): Promise<SqlDriver> {
  connection ??= wrap<SqlDriver>(
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' }),
  );
  const { run } = connection;
  return {
    async run(sql, params) {
      if (switches.getState().storage === 'unreadable') throw new Error('database disk image is malformed');
      statementsRunning++;
      return (WRITES.test(sql) ? needingRoom(run) : run)(sql, params).finally(() => statementsRunning--);
    },
  };
}

/** A transaction starts each statement as the last one ends, so a timer never finds it idle. */
export async function untilDatabaseIdle() {
  do await new Promise((resolve) => setTimeout(resolve));
  while (statementsRunning > 0);
}
