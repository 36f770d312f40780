import { expect, onTestFinished, test } from 'vitest';
import { HOUR } from '../../apps/server/src/limits';
import { startInstance } from '../../dev/server/startApi';
import { aPdf, aSong, at, caller, newAccount } from './support/api';
import { scratchSpace } from './support/processes';

/** Two servers that start together on one empty database. The second one's clock is an hour behind. */
async function accountOnTwoInstances(limits) {
  const space = await scratchSpace();
  const instances = await Promise.all(
    [0, HOUR].map((behind) => startInstance(space, { limits, now: () => Date.now() - behind })),
  );
  for (const { close } of instances) onTestFinished(close);
  const first = await newAccount(instances[0].url);
  return [first, caller(instances[1].url, first.token)];
}

test('instances share tokens, files and the count of wrong passwords', async () => {
  const [first, second] = await accountOnTwoInstances({ wrongPasswordsPerAccountAndAddress: 2 });
  const pdf = aPdf();
  const { remoteKey } = (await first.upload(pdf)).body;
  expect((await second.download(remoteKey)).body).toEqual(pdf);

  await first.signIn(first.email, 'a guess');
  await second.signIn(first.email, 'a guess');
  expect(await first.signIn(first.email, 'a guess')).toMatchObject({ status: 429 });

  await second.send('POST', '/auth/logout');
  expect(await first.isSignedIn()).toBe(false);
});

test('pulls miss nothing while two instances take pushes at once', async () => {
  const instances = await accountOnTwoInstances({ page: { rows: 100, bytes: 1_000_000 } });
  const pushed = [];
  let pushing = true;

  async function pushMany(device) {
    for (let round = 0; round < 15; round++) {
      // Pushes of unequal size would commit out of order if nothing made them take turns.
      const songs = Array.from({ length: (device + round) % 4 === 0 ? 40 : 1 }, () => aSong());
      expect(await instances[device % 2].push({ songs })).toMatchObject({ status: 200 });
      pushed.push(...songs.map(({ id }) => id));
    }
  }

  async function follow(turn) {
    const pulled = [];
    for (let cursor, isLast = false; !isLast; turn++) {
      const wasPushing = pushing;
      const page = await instances[turn % 2].pull(cursor);
      pulled.push(...page.songs.map(({ id }) => id));
      cursor = page.cursor;
      isLast = !wasPushing && !page.more;
    }
    return pulled;
  }

  const followers = [0, 1].map(follow);
  await Promise.all([0, 1, 2, 3, 4, 5].map(pushMany)).finally(() => (pushing = false));
  for (const pulled of await Promise.all(followers)) expect(pulled.sort()).toEqual(pushed.sort());
});

test('rival lyrics pushed to two instances at once are all kept', async () => {
  const instances = await accountOnTwoInstances();
  const { id } = aSong();
  const verses = Array.from({ length: 10 }, (_, index) => `Verse ${index}`);
  await Promise.all(
    verses.map((lyrics, index) =>
      instances[index % 2].push({
        deviceId: `device ${index}`,
        songs: [aSong({ id, lyrics, updatedAt: at(index) })],
      }),
    ),
  );
  const [{ lyrics, notes }] = (await instances[0].pull()).songs;
  expect([...notes.match(/Verse \d/g), lyrics]).toEqual(verses);
});
