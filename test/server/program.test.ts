import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { runSql } from '../../dev/server/localPostgres';
import { aPdf, aSong, caller, newAccount, PASSWORD } from './support/api';
import { serverForTests } from './support/backends';
import { runEntry, scratchSpace, startServerProcess, until } from './support/processes';

describe('starting', () => {
  test('names every setting that is wrong', async () => {
    expect(await runEntry('main', { PORT: 'eighty', TRUST_PROXY: 'true' }).ended).toEqual({
      code: 1,
      output: expect.stringMatching(
        /^DATABASE_URL must be set .*\nPORT must be .*\nTRUST_PROXY must be .*\n$/,
      ),
    });
  });

  test('says in one sentence when the database or the media folder cannot be used', async () => {
    const { settings, mediaDir, name } = await scratchSpace();
    await writeFile(join(mediaDir, 'a file'), '');
    const [noDatabase, noFolder] = await Promise.all([
      runEntry('main', { ...settings, DATABASE_URL: settings.DATABASE_URL.replace(name, `${name}_absent`) })
        .ended,
      runEntry('main', { ...settings, MEDIA_DIR: join(mediaDir, 'a file') }).ended,
    ]);
    expect(noDatabase).toEqual({
      code: 1,
      output: expect.stringMatching(/^Cannot open .* DATABASE_URL .*\n$/),
    });
    expect(noFolder).toEqual({ code: 1, output: expect.stringMatching(/^Cannot write .* MEDIA_DIR .*\n$/) });
  });
});

test('on SIGTERM the server finishes the request under way, then exits cleanly', async () => {
  const { settings, databaseUrl } = await scratchSpace();
  const server = await startServerProcess(settings);
  const upload = (await newAccount(server.url)).startUpload();
  upload.request.write(aPdf());
  await until(async () => (await runSql(databaseUrl, 'select from files')).length > 0);

  const ended = server.stop('SIGTERM');
  await until(() => server.output.includes('stopping'));
  upload.finish();

  expect(await upload.status).toBe(201);
  expect(await ended).toMatchObject({ code: 0 });
});

test('the log holds no password, token, e-mail address, search or lyrics, even when the database fails', async () => {
  const { settings, databaseUrl } = await scratchSpace();
  const server = await startServerProcess(settings);
  const me = await newAccount(server.url);
  const song = aSong({ title: 'unreleased', lyrics: 'unreleased' });

  await me.signIn(me.email, 'unreleased');
  await me.push({ songs: [song, { ...song, key: 'unreleased' }] });
  await me.send('POST', '/sync', {
    headers: { 'content-type': 'application/json' },
    body: '{"lyrics": unreleased',
  });
  await me.send('GET', '/songs?q=unreleased');
  // PostgreSQL quotes the row that breaks a constraint.
  await runSql(databaseUrl, 'alter table records add check (stamp < 0)');
  expect(await me.push({ songs: [song] })).toMatchObject({
    status: 500,
    body: { message: 'The server had a problem. Try again in a moment.' },
  });

  const { output } = await server.stop('SIGTERM');
  expect(output).toContain('violates check constraint');
  for (const secret of [PASSWORD, me.token, me.email, 'unrel', song.id]) expect(output).not.toContain(secret);
});

describe('the operator', () => {
  const server = serverForTests();
  const operate = (...args) =>
    runEntry('operator', { DATABASE_URL: server.databaseUrl, MEDIA_DIR: server.mediaDir }, { args }).ended;

  test('revokes every token, and leaves passwords as they were', async () => {
    const accounts = [await server.newAccount(), await server.newAccount()];
    expect(await operate('revoke-tokens')).toEqual({ code: 0, output: 'Signed out 2 devices.\n' });
    for (const { isSignedIn, signIn, email } of accounts) {
      expect(await isSignedIn()).toBe(false);
      expect(await signIn(email)).toMatchObject({ status: 200 });
    }
  });

  test('resets one account’s password, which signs its devices out and keeps its songs', async () => {
    const [forgetful, other] = [await server.newAccount(), await server.newAccount()];
    await forgetful.push({ songs: [aSong()] });

    const { output } = await operate('reset-password', forgetful.email.toUpperCase());

    expect([await forgetful.isSignedIn(), await other.isSignedIn()]).toEqual([false, true]);
    expect(await forgetful.signIn(forgetful.email)).toMatchObject({ status: 401 });
    const { token } = (await forgetful.signIn(forgetful.email, output.trim().split(' ').at(-1))).body;
    expect((await caller(server.url, token).pull()).songs).toHaveLength(1);
  });

  test('is told about an unknown account or command', async () => {
    const [noAccount, noCommand] = await Promise.all([
      operate('reset-password', 'nobody@example.com'),
      operate('reset'),
    ]);
    expect(noAccount).toEqual({ code: 1, output: 'No account has the e-mail address nobody@example.com.\n' });
    expect(noCommand).toEqual({ code: 1, output: expect.stringContaining('Usage:') });
  });
});
