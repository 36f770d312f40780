import { sessionSchema } from '@downstage/core/api';
import { expect, test } from 'vitest';
import { startSession } from '../../../apps/server/src/auth/tokens';
import { keepHouse } from '../../../apps/server/src/housekeeping';
import { DAY } from '../../../apps/server/src/limits';
import { aPdf, aSong, caller, newEmail, PASSWORD } from '../support/api';
import { onBothBackends } from '../support/backends';

onBothBackends('accounts', {}, (server) => {
  const secondDevice = async ({ email }) =>
    caller(server.url, (await server.stranger.signIn(email)).body.token);

  test('signing up gives a working token and the user, and nothing more', async () => {
    const email = newEmail();
    const { status, body } = await server.stranger.signUp(email);
    expect(status).toBe(201);
    expect(body).toEqual(sessionSchema.parse(body));
    expect(body.user.email).toBe(email);
    expect(await caller(server.url, body.token).isSignedIn()).toBe(true);
  });

  test('an e-mail address ignores case and surrounding spaces', async () => {
    const { email, user } = await server.newAccount();
    const typed = ` ${email.toUpperCase()} `;
    expect(await server.stranger.signUp(typed)).toMatchObject({ status: 409 });
    expect(await server.stranger.signIn(typed)).toMatchObject({ status: 200, body: { user } });
  });

  test('of several sign-ups at once with one address, one succeeds', async () => {
    const email = newEmail();
    const answers = await Promise.all([1, 2, 3].map(() => server.stranger.signUp(email)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await server.newAccount();
    const refusal = { status: 401, body: { message: 'Wrong e-mail or password.' } };
    expect(await server.stranger.signIn(email, 'four chords')).toMatchObject(refusal);
    expect(await server.stranger.signIn(newEmail())).toMatchObject(refusal);
  });

  test('a password with accents works however the keyboard composes them', async () => {
    const email = newEmail();
    await server.stranger.signUp(email, 'café crème'.normalize('NFC'));
    expect(await server.stranger.signIn(email, 'café crème'.normalize('NFD'))).toMatchObject({ status: 200 });
  });

  test('passwords are kept as Argon2id hashes, and tokens are not kept as sent', async () => {
    const { email, token } = await server.newAccount();
    const { passwordHash } = await server.stores.accounts.find('email', email);
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(await server.stores.tokens.find(token)).toBeUndefined();
  });

  test.each([
    ['GET', '/sync'],
    ['POST', '/sync'],
    ['POST', '/files'],
    ['GET', '/files/any'],
    ['HEAD', '/files/any'],
    ['POST', '/auth/logout'],
    ['POST', '/auth/password'],
    ['DELETE', '/auth/account'],
  ])('%s %s needs a valid token', async (method, path) => {
    expect(await server.stranger.send(method, path)).toMatchObject({ status: 401 });
    expect(await caller(server.url, 'made-up').send(method, path)).toMatchObject({ status: 401 });
  });

  test('signing out ends that token and no other', async () => {
    const phone = await server.newAccount();
    const tablet = await secondDevice(phone);
    expect(await phone.json('POST', '/auth/logout')).toMatchObject({ status: 204 });
    expect([await phone.isSignedIn(), await tablet.isSignedIn()]).toEqual([false, true]);
  });

  test('changing the password keeps this device signed in and signs the others out', async () => {
    const phone = await server.newAccount();
    const tablet = await secondDevice(phone);
    const change = { currentPassword: PASSWORD, newPassword: 'and the truth' };
    expect(await phone.json('POST', '/auth/password', change)).toMatchObject({ status: 204 });
    expect([await phone.isSignedIn(), await tablet.isSignedIn()]).toEqual([true, false]);
    expect(await server.stranger.signIn(phone.email)).toMatchObject({ status: 401 });
    expect(await server.stranger.signIn(phone.email, 'and the truth')).toMatchObject({ status: 200 });
  });

  test('a sign-in that was overtaken by a change of password gets no token', async () => {
    const phone = await server.newAccount();
    const asChecked = await server.stores.accounts.find('email', phone.email);
    await phone.json('POST', '/auth/password', { currentPassword: PASSWORD, newPassword: 'and the truth' });
    expect(await startSession({ stores: server.stores, now: Date.now }, asChecked)).toBeUndefined();
  });

  test.each([
    ['POST', '/auth/password', { currentPassword: 'a guess', newPassword: 'and the truth' }],
    ['DELETE', '/auth/account', { password: 'a guess' }],
  ])('%s %s with a wrong password is 403 and changes nothing', async (method, path, body) => {
    const phone = await server.newAccount();
    expect(await phone.json(method, path, body)).toMatchObject({ status: 403 });
    expect(await phone.isSignedIn()).toBe(true);
    expect(await server.stranger.signIn(phone.email)).toMatchObject({ status: 200 });
  });

  test('deleting the account removes its tokens, records and files, and frees the address', async () => {
    const phone = await server.newAccount();
    const tablet = await secondDevice(phone);
    await phone.push({ songs: [aSong()] });
    const { remoteKey } = (await phone.upload(aPdf())).body;

    expect(await phone.json('DELETE', '/auth/account', { password: PASSWORD })).toMatchObject({
      status: 204,
    });

    expect([await phone.isSignedIn(), await tablet.isSignedIn()]).toEqual([false, false]);
    expect(await server.stores.records.list(phone.user.id, 'songs')).toEqual([]);
    expect(await server.stores.files.find(remoteKey)).toBeUndefined();
    expect(await server.stores.media.sizeOf(remoteKey)).toBeUndefined();
    expect(await server.stranger.signUp(phone.email)).toMatchObject({ status: 201 });
  });

  test('a token lapses after 400 days without use, and never while it is used', async () => {
    const used = await server.newAccount();
    const forgotten = await secondDevice(used);
    for (const days of [399, 798]) {
      server.clock.aheadMs = days * DAY;
      expect(await used.isSignedIn()).toBe(true);
    }
    expect(await forgotten.isSignedIn()).toBe(false);
    await keepHouse(server.stores, server.clock.now());
    expect(await server.stores.tokens.removeAll()).toBe(1);
  });
});
