import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runSql, connect, postgresServerUrl } from '../../dev/server/localPostgres';
import { syncAutomatically } from '../../packages/client/src/sync/syncAutomatically';
import { anMp3, caller, newAccount } from '../server/support/api';
import { scratchSpace, startServerProcess, until } from '../server/support/processes';
import { pickedFile } from '../support/testClient';
import { newDevice, trackOn } from './support/devices';

const mp3 = anMp3(3_000_000);

/** A server in a process of its own, and a signed-in phone that syncs and retries as the app does. */
async function setTheStage(options) {
  const space = await scratchSpace();
  const server = {};
  const startServer = async (limits) =>
    Object.assign(server, await startServerProcess(space.settings, limits));
  await startServer(options);
  const { email, token } = await newAccount(server.url);
  const phone = await newDevice(server);
  await phone.signIn(email);
  onTestFinished(syncAutomatically(phone, { pollMs: 500, watchForeground: () => () => {} }));
  return { space, server, startServer, phone, api: () => caller(server.url, token) };
}

/** Stops the phone's next push between writing its records and committing them. */
async function catchPushHalfWay({ databaseUrl }, phone) {
  const blocker = await connect(databaseUrl);
  await blocker.query('begin; lock accounts in share mode');
  const song = await phone.addSong({ lyrics: 'Every word' });
  const waitingSql =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await until(async () => (await runSql(databaseUrl, waitingSql)).length > 0);
  return { song, release: () => blocker.end() };
}

async function expectSongArrives({ phone, api }, song) {
  await until(async () => (await phone.song(song)).syncState === 'synced' && phone.problem() === null);
  expect((await api().pull()).songs).toMatchObject([{ id: song, lyrics: 'Every word', notes: null }]);
}

async function expectOnlyWholeFileArrives({ phone, api, space }, song) {
  const remoteKey = await until(async () => (await trackOn(phone, song)).attachment.remoteKey);
  expect((await api().download(remoteKey)).body.equals(mp3)).toBe(true);
  await until(async () => (await readdir(space.mediaDir)).join() === remoteKey);
}

test('the server is killed during a push', async () => {
  const night = await setTheStage();
  const { song, release } = await catchPushHalfWay(night.space, night.phone);

  await night.server.stop('SIGKILL');
  await release();

  expect(await until(night.phone.problem)).toBe('Can’t reach the server.');
  expect(await runSql(night.space.databaseUrl, 'select from records')).toEqual([]);
  await night.startServer();
  await expectSongArrives(night, song);
});

test('the server is killed during an upload', async () => {
  const night = await setTheStage();
  const { phone, space, server } = night;
  const hasBytes = async (name) => name && (await stat(join(space.mediaDir, name))).size > 0;

  phone.onNext('POST /files', async () => {
    const { request, status } = night.api().startUpload();
    request.write(mp3.subarray(0, 1_000_000));
    await until(async () => hasBytes((await readdir(space.mediaDir))[0]));
    await server.stop('SIGKILL');
    throw new TypeError(await status);
  });
  const song = await phone.addSong({}, { mp3: pickedFile('Backing.mp3', mp3) });

  expect(await until(async () => (await trackOn(phone, song)).problem)).toBe('Can’t reach the server.');
  // The half file is swept once no instance could still be receiving it.
  await runSql(space.databaseUrl, 'update files set started_at = started_at - 2 * 60 * 60 * 1000');
  await night.startServer();
  await expectOnlyWholeFileArrives(night, song);
});

test('the database cuts every connection during a push, and stays away for a while', async () => {
  const night = await setTheStage();
  const { phone, space, api } = night;
  const health = async () => (await api().send('GET', '/health')).status;
  const { song, release } = await catchPushHalfWay(space, phone);
  expect(await health()).toBe(200);

  await runSql(postgresServerUrl(), `alter database ${space.name} allow_connections false`);
  await runSql(
    postgresServerUrl(),
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = 'downstage'",
    [space.name],
  );

  expect(await until(phone.problem)).toBe('The server had a problem. Try again in a moment.');
  expect([await health(), phone.isSignedIn()]).toEqual([503, true]);
  await release();
  await runSql(postgresServerUrl(), `alter database ${space.name} allow_connections true`);
  await expectSongArrives(night, song);
  expect(await health()).toBe(200);
});

test('the media folder runs out of room during an upload', async () => {
  const night = await setTheStage({ largestFileBlocks: 1000 });
  const { phone, space } = night;
  const song = await phone.addSong({ lyrics: 'Every word' }, { mp3: pickedFile('Backing.mp3', mp3) });
  let leftBehind;
  phone.onNext('POST /files', async (send) => {
    const answer = await send();
    leftBehind = await readdir(space.mediaDir);
    return answer;
  });

  expect(await until(async () => (await trackOn(phone, song)).problem)).toBe(
    'The server has no room for files at the moment.',
  );
  expect(leftBehind).toEqual([]);
  await expectSongArrives(night, song);

  await night.server.stop('SIGTERM');
  await night.startServer();
  await expectOnlyWholeFileArrives(night, song);
});
