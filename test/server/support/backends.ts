import { afterAll, beforeAll, describe } from 'vitest';
import { openStores } from '../../../apps/server/src/openStores';
import { startMemoryApi, startScratchApi } from '../../../dev/server';
import { caller, newAccount } from './api';

async function startOnPostgres(options) {
  const api = await startScratchApi(options);
  const stores = await openStores(api);
  return { ...api, stores, close: () => stores.close().then(api.close) };
}

/** One running server for the tests of a block. Moving `clock.aheadMs` lets time pass for it. */
export function serverForTests(start = startOnPostgres, options = {}) {
  const clock = { aheadMs: 0, now: () => Date.now() + clock.aheadMs };
  const server = { clock, newAccount: () => newAccount(server.url) };
  beforeAll(async () => {
    const api = await start({ now: clock.now, ...options });
    Object.assign(server, api, { stranger: caller(api.url) });
  });
  afterAll(() => server.close?.());
  return server;
}

/** Declares the same tests for PostgreSQL and for the in-memory stand-in. */
export function onBothBackends(title, options, declareTests) {
  describe.each([
    ['on PostgreSQL', startOnPostgres],
    ['in memory', startMemoryApi],
  ])(`${title}, %s`, (_name, start) => declareTests(serverForTests(start, options)));
}
