import { expect, test } from 'vitest';
import { ensureTestLogin, startMemoryApi, TEST_LOGIN } from '../../dev/server';
import { serverForTests } from './support/backends';

const server = serverForTests(startMemoryApi);
const set = (switches) => server.stranger.json('POST', '/dev/switches', switches);
const health = (init) => server.stranger.send('GET', '/health', init);

test('the stand-in refuses, goes offline, stalls and recovers on demand', async () => {
  await set({ refusing: true });
  expect(await health()).toMatchObject({ status: 503 });

  await set({ refusing: false, offline: true });
  await expect(health()).rejects.toThrow('fetch failed');

  await set({ offline: false, delayMs: 600_000 });
  await expect(health({ signal: AbortSignal.timeout(100) })).rejects.toThrow('timeout');

  await set({ delayMs: 0 });
  expect(await health()).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('the test login exists only once development asks for it', async () => {
  const signIn = () => server.stranger.signIn(TEST_LOGIN.email, TEST_LOGIN.password);
  expect(await signIn()).toMatchObject({ status: 401 });
  await ensureTestLogin(server.url);
  await ensureTestLogin(server.url);
  expect(await signIn()).toMatchObject({ status: 200 });
});
