import { beforeEach, expect, test } from 'vitest';
import { MINUTE, SERVER_LIMITS } from '../../../apps/server/src/limits';
import { caller, newEmail } from '../support/api';
import { onBothBackends } from '../support/backends';

const limits = {
  signUpsPerAddress: 3,
  wrongPasswordsPerAccountAndAddress: 2,
  wrongPasswordsPerAddress: 4,
  wrongPasswordsPerAccount: 5,
};

async function statusesOf(count, attempt) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push((await attempt(index)).status);
  return statuses;
}

/** A caller on loopback, with the header that a proxy would add for this visitor. */
const visitor = (server, address) => caller(server.url, undefined, { 'x-forwarded-for': address });

onBothBackends('rate limits behind a proxy', { limits, trustedProxies: ['loopback'] }, (server) => {
  const from = (address) => visitor(server, address);
  const waitOutTheWindow = () => void (server.clock.aheadMs += 15 * MINUTE);
  beforeEach(waitOutTheWindow);

  test('wrong passwords stop one address for a while, and not the owner elsewhere', async () => {
    const { email } = await server.newAccount();
    const guesser = from('192.0.2.1');
    expect(await statusesOf(8, () => guesser.signIn(email, 'a guess'))).toEqual([
      401,
      401,
      ...Array(6).fill(429),
    ]);

    const { status, headers, body } = await guesser.signIn(email);
    expect(status).toBe(429);
    expect(body.message).toMatch(/^Too many tries\. Try again in \d+ minutes\.$/);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    expect(await from('192.0.2.2').signIn(email)).toMatchObject({ status: 200 });

    waitOutTheWindow();
    expect(await statusesOf(2, (index) => guesser.signIn(email, ['a guess'][index]))).toEqual([401, 200]);
  });

  test('wrong passwords sent all at once get no more answers than one by one', async () => {
    const { email } = await server.newAccount();
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => from('192.0.2.1').signIn(email, 'a guess')),
    );
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(2);
  });

  test('one address cannot try many accounts, nor many addresses one account', async () => {
    const { email } = await server.newAccount();
    expect(await statusesOf(5, () => from('192.0.2.1').signIn(newEmail()))).toEqual([
      401, 401, 401, 401, 429,
    ]);
    const spread = await statusesOf(6, (index) => from(`198.51.100.${index}`).signIn(email, 'a guess'));
    expect(spread).toEqual([401, 401, 401, 401, 401, 429]);
  });

  test('a wrong current password counts too', async () => {
    const account = await server.newAccount();
    const attempt = () => account.json('DELETE', '/auth/account', { password: 'a guess' });
    expect(await statusesOf(3, attempt)).toEqual([403, 403, 429]);
    expect(await account.isSignedIn()).toBe(true);
  });

  test.each([
    ['one address', () => '192.0.2.1'],
    ['one IPv6 network', (index) => `2001:db8::${index + 1}`],
    [
      'one address, whatever the visitor put in the header before the proxy',
      (index) => `198.51.100.${index}, 192.0.2.1`,
    ],
  ])('sign-ups are limited for %s', async (_title, address) => {
    expect(await statusesOf(4, (index) => from(address(index)).signUp(newEmail()))).toEqual([
      201, 201, 201, 429,
    ]);
    expect(await from('192.0.2.2').signUp(newEmail())).toMatchObject({ status: 201 });
  });
});

onBothBackends('rate limits as shipped', { limits: SERVER_LIMITS }, (server) => {
  test('a choir of sixty on one Wi-Fi signs up, mistypes and signs in', async () => {
    async function singer() {
      const email = newEmail();
      const { signUp, signIn } = server.stranger;
      return [await signUp(email), await signIn(email, 'a typo'), await signIn(email)].map(
        ({ status }) => status,
      );
    }
    expect(await Promise.all(Array.from({ length: 60 }, singer))).toEqual(Array(60).fill([201, 401, 200]));
  });

  test('X-Forwarded-For is ignored when no proxy is trusted', async () => {
    const email = newEmail();
    const statuses = await statusesOf(21, (index) => visitor(server, `192.0.2.${index}`).signIn(email));
    expect(statuses).toEqual([...Array(20).fill(401), 429]);
  });
});
