import { MAX_REQUEST_BYTES } from '@downstage/core/api';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startMemoryApi } from '../../dev/server';
import { serverForTests } from '../server/support/backends';
import { answerWith, syncInTurn, twoDevices } from './support/devices';

const server = serverForTests(startMemoryApi);
let phone, website, song;

beforeEach(async () => {
  ({ phone, website } = await twoDevices(server));
  song = await phone.addSong({ title: 'River Road' });
});

const lastSyncAt = () => phone.settings.store.getState().lastSyncAt;

async function expectPendingThenRecovery(problem) {
  expect([phone.problem(), lastSyncAt()]).toEqual([problem, null]);
  expect(await phone.song(song)).toMatchObject({ syncState: 'pending' });
  await syncInTurn(phone, website);
  expect([phone.problem(), lastSyncAt()]).toEqual([null, expect.any(String)]);
  expect(website.titles()).toContain('River Road');
}

test.each([
  ['offline', 'Can’t reach the server.'],
  ['refusing', 'The server is refusing requests for now.'],
])('while the server is %s, the phone stays signed in and its edit waits', async (fault, problem) => {
  server.switches[fault] = true;
  await phone.sync.syncNow();
  server.switches[fault] = false;
  await expectPendingThenRecovery(problem);
});

test('a call that gets no answer is given up after 15 seconds', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(vi.useRealTimers);
  const sent = new Promise((resolve) => phone.onNext('POST /sync', () => new Promise(() => resolve())));
  const round = phone.sync.syncNow();
  await sent;
  phone.offline = true;

  await vi.advanceTimersByTimeAsync(14_999);
  expect(phone.sync.store.getState().syncing).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  await round;

  vi.useRealTimers();
  phone.offline = false;
  await expectPendingThenRecovery('Can’t reach the server.');
});

test.each([
  ['a Wi-Fi login page', 200, '<html>Welcome to The Barn</html>', 'Can’t reach the server.'],
  ['an empty answer', 200, '', 'Can’t reach the server.'],
  ['somebody else’s JSON', 200, '{"login": true}', 'Can’t reach the server.'],
  ['a proxy’s 400 page', 400, '<html>Bad Request</html>', 'The server could not do that (error 400).'],
  ['a proxy’s 502 page', 502, '<html>Bad Gateway</html>', 'The server could not do that (error 502).'],
])('%s counts neither as a sync nor as the server’s refusal', async (_what, status, body, problem) => {
  for (const route of ['POST /sync', 'GET /sync']) phone.onNext(route, answerWith(status, body));
  await phone.sync.syncNow();
  await expectPendingThenRecovery(problem);
});

test('changes come down even when the push fails', async () => {
  await website.addSong({ title: 'Lantern' });
  await syncInTurn(website);
  phone.onNext('POST /sync', answerWith(500, '{"message": "Not now."}'));
  await phone.sync.syncNow();
  expect(phone.titles()).toEqual(['Lantern', 'River Road']);
  await expectPendingThenRecovery('Not now.');
});

test('a song too large for any request is refused alone', async () => {
  const huge = await phone.addSong({ title: 'Epic', notes: 'x'.repeat(MAX_REQUEST_BYTES) });
  await syncInTurn(phone, website);
  expect(website.titles()).toEqual(['River Road']);
  const { syncState, syncMessage } = await phone.song(huge);
  expect([syncState, syncMessage]).toEqual(['conflict', 'The request is too large.']);
});
