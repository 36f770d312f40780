import { addRecord } from '@downstage/client/library';
import { saveSong } from '@downstage/client/songs';
import { syncAutomatically } from '@downstage/client/sync';
import { afterEach, expect, it, vi } from 'vitest';
import { aSong } from '../server/support/api';
import { openTestClient, pickedFile } from '../support/testClient';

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

/** The cursor counts one millisecond for each song that has been pulled. */
function pageOf(songs, url) {
  const query = new URLSearchParams(url.split('?')[1]);
  const start = Date.parse(query.get('since') ?? EMPTY_PAGE.cursor);
  const rest = songs.slice(start - Date.parse(EMPTY_PAGE.cursor));
  const page = rest.slice(0, query.get('limit') ?? 500);
  const cursor = new Date(start + page.length).toISOString();
  return { ...EMPTY_PAGE, songs: page, cursor, more: page.length < rest.length };
}

/** A signed-in client on a fake clock, whose server echoes pushes, offers `world.songs` and refuses files. */
async function syncingClient() {
  const world = { calls: [], mode: 'up', songs: [] };
  const client = await openTestClient({
    now: () => Date.now(),
    network: { watch: (listener) => ((world.setOnline = listener), () => undefined) },
    async fetch(url, { method, body }) {
      if (url.includes('/auth/')) return answer(200, { token: 't', user: { id: 'u' } });
      world.calls.push({ method, url, at: Date.now() });
      if (url === '/files') return answer(413, { message: 'Your storage is full.' });
      const records = method === 'GET' ? pageOf(world.songs, url) : JSON.parse(body);
      const isTooMuch = world.mode === 'weak' && JSON.stringify(records).length > 8000;
      if (world.mode === 'silent' || isTooMuch) return new Promise(() => undefined);
      if (world.mode === 'down') return answer(503, { message: 'Busy.' });
      return answer(200, records);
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
  await Promise.all(Array.from({ length: 400 }, edit));
  await callsDuring(600_000);
  expect((await client.library.pendingIds()).songs).toEqual([]);
});

it('fetches a large library over a connection on which large answers time out', async () => {
  const { client, world, callsDuring } = await syncingClient();
  world.mode = 'weak';
  world.songs = Array.from({ length: 400 }, () => aSong());
  await callsDuring(600_000);
  expect(client.library.store.getState().songs.size).toBe(400);
});

it('sends a refused file less and less often, and at once when asked to sync', async () => {
  const { client, callsDuring } = await syncingClient();
  const uploadsDuring = async (ms) => (await callsDuring(ms)).filter(({ url }) => url === '/files').length;
  await saveSong(client, null, { title: 'A' }, { pdf: pickedFile('a.pdf', '%PDF-1.7') });
  await uploadsDuring(3600_000);
  expect(await uploadsDuring(3600_000)).toBe(2);
  await client.sync.syncNow();
  expect(await uploadsDuring(10)).toBe(1);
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
