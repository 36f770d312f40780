import { addRecord } from '@downstage/client/library';
import { syncAutomatically } from '@downstage/client/sync';
import { afterEach, expect, it, vi } from 'vitest';
import { openTestClient } from '../support/testClient';

afterEach(() => vi.useRealTimers());

const EMPTY_PAGE = {
  songs: [],
  setlists: [],
  items: [],
  attachments: [],
  cursor: '2027-01-01T00:00:00.000Z',
  more: false,
};
const answer = (status, body) => ({ ok: status < 300, status, text: async () => JSON.stringify(body) });

/** A signed-in client on a fake clock, whose server echoes pushes and has nothing new. */
async function syncingClient() {
  const world = { calls: [], mode: 'up' };
  const client = await openTestClient({
    network: { watch: (listener) => ((world.setOnline = listener), () => undefined) },
    async fetch(url, { method, body }) {
      if (url.includes('/auth/')) return answer(200, { token: 't', user: { id: 'u' } });
      world.calls.push({ method, at: Date.now() });
      const isTooMuch = world.mode === 'weak' && body?.length > 8000;
      if (world.mode === 'silent' || isTooMuch) return new Promise(() => undefined);
      if (world.mode === 'down') return answer(503, { message: 'Busy.' });
      return answer(200, method === 'GET' ? EMPTY_PAGE : JSON.parse(body));
    },
  });
  await client.account.signIn({ mode: 'signIn', email: 'a@example.com', password: 'p' });
  vi.useFakeTimers();
  const watchForeground = (listener) => ((world.setInFront = listener), () => undefined);
  syncAutomatically(client, { pollMs: 60_000, watchForeground });
  const callsDuring = async (ms) => {
    await vi.advanceTimersByTimeAsync(ms);
    return world.calls.splice(0);
  };
  const methodsDuring = async (ms) => (await callsDuring(ms)).map(({ method }) => method);
  expect(await methodsDuring(10)).toEqual(['GET']);
  return {
    client,
    world,
    callsDuring,
    methodsDuring,
    edit: () => addRecord(client.library, 'songs', { title: 'A' }),
  };
}

it('sends a burst of edits in one push, shortly afterwards', async () => {
  const { edit, methodsDuring } = await syncingClient();
  await Promise.all([edit(), edit(), edit()]);
  expect(await methodsDuring(5000)).toEqual(['POST', 'GET']);
});

it('syncs at once on reconnect, however long the backoff has grown', async () => {
  const { world, edit, methodsDuring } = await syncingClient();
  world.mode = 'down';
  world.setOnline(false);
  await edit();
  await methodsDuring(200_000);
  world.mode = 'up';
  world.setOnline(true);
  expect(await methodsDuring(10)).toEqual(['POST', 'GET']);
});

it('reaches a server that the system wrongly calls offline', async () => {
  const { client, world, edit, methodsDuring } = await syncingClient();
  world.setOnline(false);
  await edit();
  expect(await methodsDuring(5000)).toEqual(['POST', 'GET']);
  expect(client.sync.store.getState().online).toBe(true);
});

it('backs up a large library over a connection on which large requests time out', async () => {
  const { client, world, edit, callsDuring } = await syncingClient();
  world.mode = 'weak';
  await Promise.all(Array.from({ length: 100 }, edit));
  await callsDuring(600_000);
  expect((await client.library.pendingIds()).songs).toEqual([]);
});

it('stops looking in the background and syncs on return', async () => {
  const { world, methodsDuring } = await syncingClient();
  world.setInFront(false);
  await methodsDuring(60_000);
  expect(await methodsDuring(600_000)).toEqual([]);
  world.setInFront(true);
  expect(await methodsDuring(10)).toEqual(['GET']);
});

it('backs off while the server refuses, and recovers by itself', async () => {
  const { client, world, edit, callsDuring } = await syncingClient();
  world.mode = 'down';
  await edit();
  const times = (await callsDuring(100_000)).filter(({ method }) => method === 'POST').map(({ at }) => at);
  const waits = times.slice(1).map((at, index) => at - times[index]);
  expect(waits).toHaveLength(5);
  waits.slice(1).forEach((wait, index) => expect(wait).toBeGreaterThan(waits[index] * 1.5));

  world.mode = 'up';
  await callsDuring(100_000);
  expect((await client.library.pendingIds()).songs).toEqual([]);
});

it('gives up on a silent server after 15 seconds, and keeps the record pending', async () => {
  const { client, world, edit, methodsDuring } = await syncingClient();
  world.mode = 'silent';
  const song = await edit();
  expect(await methodsDuring(15_900)).toEqual(['POST']);
  expect(await methodsDuring(200)).toEqual(['GET']);
  await methodsDuring(15_000);
  expect(client.sync.store.getState().problem).toBe('Can’t reach the server.');
  expect((await client.library.pendingIds()).songs).toEqual([song.id]);
});
