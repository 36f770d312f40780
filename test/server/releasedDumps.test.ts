import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runSql } from '../../dev/server/localPostgres';
import { startInstance } from '../../dev/server/startApi';
import { aSong, caller } from './support/api';
import { scratchSpace } from './support/processes';

const FIXTURES = join(import.meta.dirname, '../fixtures');
const RELEASES = readdirSync(FIXTURES).filter((name) => name.startsWith('server-'));

test.each(RELEASES)('the dump of %s opens whole after every migration', async (release) => {
  const read = (...path) => readFile(join(FIXTURES, release, ...path));
  const { dumpedAt, accounts } = JSON.parse(await read('contents.json'));
  const space = await scratchSpace();
  await runSql(space.databaseUrl, String(await read('dump.sql')));
  await cp(join(FIXTURES, release, 'media'), space.mediaDir, { recursive: true });
  const { url, close } = await startInstance(space, { now: () => dumpedAt });
  onTestFinished(close);

  expect(accounts).not.toEqual([]);
  for (const { user, password, token, library, earlierCursor, changedSince, files } of accounts) {
    const device = caller(url, token);
    const songIdsSince = async (cursor) => (await device.pull(cursor)).songs.map(({ id }) => id);

    expect((await device.signIn(user.email, password)).body.user).toEqual(user);
    expect(await device.pull()).toMatchObject(library);
    expect(await songIdsSince(earlierCursor)).toEqual(changedSince);
    for (const { remoteKey, type } of files) {
      const { headers, body } = await device.download(remoteKey);
      expect([headers['content-type'], body]).toEqual([type, await read('media', remoteKey)]);
    }

    const newSong = aSong();
    await device.push({ ...library, songs: [...library.songs, newSong] });
    expect(await songIdsSince(library.cursor)).toEqual([newSong.id]);
  }
});
