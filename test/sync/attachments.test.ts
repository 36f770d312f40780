import { changeRecords } from '@downstage/client/library';
import { beforeEach, expect, test } from 'vitest';
import { keepHouse } from '../../apps/server/src/housekeeping';
import { DAY } from '../../apps/server/src/limits';
import { runSql } from '../../dev/server/localPostgres';
import { anMp3 } from '../server/support/api';
import { serverForTests } from '../server/support/backends';
import { until } from '../server/support/processes';
import { pickedFile } from '../support/testClient';
import {
  answerWith,
  loseAnswer,
  newDevice,
  syncCardOn,
  syncInTurn,
  trackOn,
  twoDevices,
} from './support/devices';

const server = serverForTests();
const mp3 = anMp3(20);
let email, phone, website, song;

beforeEach(async () => {
  ({ email, phone, website } = await twoDevices(server));
  song = await phone.addSong({}, { mp3: pickedFile('Rivière.mp3', mp3) });
});

async function bytesOnNewPhone(accountEmail = email) {
  const device = await newDevice(server);
  await device.signIn(accountEmail);
  await syncInTurn(device);
  return (await trackOn(device, song)).bytes;
}

test('a file waits, uploads and is done, and its song does not wait for it', async () => {
  expect(await trackOn(phone, song)).toMatchObject({ uploadState: 'pending', onDevice: true });
  let finishUpload;
  phone.onNext('POST /files', (send) => new Promise((resolve) => (finishUpload = resolve)).then(send));
  await phone.sync.syncNow();
  await until(() => finishUpload);
  expect(await trackOn(phone, song)).toMatchObject({ uploadState: 'uploading' });

  await syncInTurn(website);
  const { attachment } = await trackOn(website, song);
  expect(attachment).toMatchObject({ fileName: 'Rivière.mp3', remoteKey: null });
  await expect(website.attachments.open(attachment)).rejects.toThrow('still on the device that added it');

  finishUpload();
  await syncInTurn(phone);
  expect(await trackOn(phone, song)).toMatchObject({ uploadState: 'done', bytes: mp3 });
});

test('another phone downloads ahead of need, and the website only when the file is opened', async () => {
  await syncInTurn(phone, website);
  expect(await bytesOnNewPhone()).toEqual(mp3);

  const { attachment, onDevice } = await trackOn(website, song);
  expect(onDevice).toBe(false);
  await website.attachments.open(attachment);
  expect((await trackOn(website, song)).bytes).toEqual(mp3);
});

test.each([
  ['is refused', answerWith(507, '{"message": "No room."}'), 'No room.'],
  ['loses its answer', loseAnswer, 'Can’t reach the server.'],
])(
  'an upload that %s has failed, says why, and goes again at the next sync',
  async (_how, fault, problem) => {
    phone.onNext('POST /files', fault);
    await phone.sync.syncNow();
    await until(async () => (await trackOn(phone, song)).problem);
    expect(await trackOn(phone, song)).toMatchObject({ uploadState: 'failed', problem });

    await syncInTurn(phone);
    expect(await trackOn(phone, song)).toMatchObject({ uploadState: 'done', problem: null });
    expect(await bytesOnNewPhone()).toEqual(mp3);
  },
);

test('a download that breaks goes again at the next sync', async () => {
  await syncInTurn(phone);
  const tablet = await newDevice(server);
  await tablet.signIn(email);
  tablet.onNext('GET /files', loseAnswer);
  await syncInTurn(tablet);
  expect(tablet.requests.filter((route) => route === 'GET /files')).toHaveLength(2);
  expect(await trackOn(tablet, song)).toMatchObject({ bytes: mp3, problem: null });
});

test('a file goes up once, and later syncs and restarts make one request each', async () => {
  await syncInTurn(phone);
  await phone.restart();
  phone.requests = [];
  await syncInTurn(phone);
  expect(phone.requests).toEqual(['GET /sync', 'GET /sync']);
});

test('a replaced file is swept from the server, and its replacement is not', async () => {
  await syncInTurn(phone);
  const { remoteKey } = (await trackOn(phone, song)).attachment;
  const newer = anMp3(20);
  await (
    await phone.openEditor(song)
  )({}, { mp3: pickedFile('Take 2.mp3', newer) });
  await syncInTurn(phone);
  for (const days of [0, 30]) await keepHouse(server.stores, Date.now() + days * DAY);
  expect(await server.stores.media.sizeOf(remoteKey)).toBeUndefined();
  expect(await bytesOnNewPhone()).toEqual(newer);
});

test('after a restore from a backup that lacks them, signing in sends the song and its file again', async () => {
  await syncInTurn(phone);
  await runSql(server.databaseUrl, 'delete from records; delete from files; delete from tokens');
  await syncInTurn(phone);
  expect(phone.isSignedIn()).toBe(false);
  await phone.signIn(email);
  await syncInTurn(phone);
  expect(await bytesOnNewPhone()).toEqual(mp3);
});

test('a file that the server lost goes up again within a week, without a new sign-in', async () => {
  await syncInTurn(phone);
  await server.stores.media.remove((await trackOn(phone, song)).attachment.remoteKey);
  phone.clockErrorMs = 7 * DAY;
  await syncInTurn(phone);
  expect(await bytesOnNewPhone()).toEqual(mp3);
});

test('a library copied into another account takes its files along', async () => {
  await syncInTurn(phone);
  const other = await server.newAccount();
  await phone.signIn(other.email, { onOtherAccount: async () => 'copy' });
  await syncInTurn(phone);
  expect(await bytesOnNewPhone(other.email)).toEqual(mp3);
  expect(await bytesOnNewPhone(email)).toEqual(mp3);
});

test('a download that ends after the library was wiped leaves no file on the device', async () => {
  await syncInTurn(phone);
  const tablet = await newDevice(server);
  await tablet.signIn(email);
  tablet.onNext('GET /files', async (send) => {
    const answer = await send();
    await tablet.account.signOut({ wipe: true });
    return answer;
  });
  await syncInTurn(tablet);
  expect([...tablet.files.keys()]).toEqual([]);
});

test('of two files that replace one at the same time, the loser stops taking room', async () => {
  await syncInTurn(phone, website);
  const [saveOnPhone, saveOnWebsite] = [await phone.openEditor(song), await website.openEditor(song)];
  const winner = anMp3(20);
  await saveOnPhone({}, { mp3: pickedFile('Take 2.mp3', anMp3(20)) });
  await saveOnWebsite({}, { mp3: pickedFile('Take 3.mp3', winner) });
  await syncInTurn(phone);
  const { remoteKey } = (await trackOn(phone, song)).attachment;

  await syncInTurn(website, phone);
  for (const days of [0, 30]) await keepHouse(server.stores, Date.now() + days * DAY);
  expect(await server.stores.media.sizeOf(remoteKey)).toBeUndefined();
  expect(await bytesOnNewPhone()).toEqual(winner);
});

test('a file that its song still names is kept, sent and fetched, even when marked deleted', async () => {
  await changeRecords(phone.library, 'attachments', [(await phone.song(song)).audioId], { deleted: true });
  for (const days of [0, 2]) {
    phone.clockErrorMs = days * DAY;
    await syncInTurn(await phone.restart());
  }
  expect((await trackOn(phone, song)).bytes).toEqual(mp3);
  expect(await bytesOnNewPhone()).toEqual(mp3);
});

test('a leftover file that is cleared at launch is fetched again once a song needs it', async () => {
  await syncInTurn(phone);
  const tablet = await newDevice(server);
  for (const [path, bytes] of phone.files) tablet.files.set(path, bytes);
  await tablet.restart();
  await until(async () => (await tablet.services.preferences.get('strayFiles'))?.includes('.mp3'));
  tablet.clockErrorMs = 2 * DAY;
  await tablet.restart();
  await until(() => tablet.files.size === 0);

  await tablet.signIn(email);
  await syncInTurn(tablet);
  expect((await trackOn(tablet, song)).bytes).toEqual(mp3);
});

test('a library copied into another account is not backed up until its files are', async () => {
  await syncInTurn(phone);
  await phone.signIn((await server.newAccount()).email, { onOtherAccount: async () => 'copy' });
  phone.onNext('HEAD /files', loseAnswer);
  await phone.sync.syncNow();
  expect(syncCardOn(phone)).toMatchObject({ title: 'Sync pending', detail: '1 change waiting' });
  expect((await trackOn(phone, song)).uploadState).toBe('pending');

  await syncInTurn(phone);
  expect(syncCardOn(phone).title).toBe('Backed up');
  expect(syncCardOn(await phone.restart()).title).toBe('Backed up');
});

test('a Wi-Fi login page is not kept as the file, which comes at the next try', async () => {
  await syncInTurn(phone);
  const tablet = await newDevice(server);
  await tablet.signIn(email);
  tablet.onNext('GET /files', answerWith(200, '<html>Accept the terms to go online</html>'));
  await tablet.sync.syncNow();
  await until(async () => (await trackOn(tablet, song)).problem);
  expect(tablet.files.size).toBe(0);

  await tablet.restart();
  await syncInTurn(tablet);
  expect((await trackOn(tablet, song)).bytes).toEqual((await trackOn(phone, song)).bytes);
});
