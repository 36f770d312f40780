import { randomUUID } from 'node:crypto';
import { MAX_REQUEST_BYTES, pullPageSchema } from '@downstage/core/api';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { anAttachment, aSetlist, aSong, itemsOf, newEmail, PASSWORD } from '../support/api';
import { onBothBackends } from '../support/backends';

const naming = (words) => ({ message: expect.stringContaining(words) });

onBothBackends('bad input', {}, (server) => {
  let me;
  beforeAll(async () => void (me = await server.newAccount()));

  test.each([
    [{ email: 'nobody', password: PASSWORD }, 'Enter an e-mail address such as name@example.com.'],
    [
      { email: 'a\0@example.com', password: PASSWORD },
      'E-mail contains a NUL character, which cannot be stored.',
    ],
    [{ email: newEmail(), password: 'seven77' }, 'Password needs 8 characters or more.'],
    [{ email: newEmail(), password: 12345678 }, 'Password must be text.'],
    [{ password: PASSWORD }, 'E-mail must be text.'],
    [null, 'Invalid input: expected object, received null (body)'],
  ])('signing up with %j says why not', async (body, message) => {
    expect(await server.stranger.json('POST', '/auth/signup', body)).toMatchObject({
      status: 400,
      body: { message },
    });
  });

  test.each([
    ['songs', 'Title is required.', aSong({ title: ' ' })],
    ['songs', 'Title must be text.', aSong({ title: undefined })],
    ['songs', 'Title can have up to 200', aSong({ title: 'x'.repeat(201) })],
    ['songs', 'Lyrics contains a NUL', aSong({ lyrics: 'a\0b' })],
    ['songs', 'Notes contains a NUL', aSong({ notes: '\0' })],
    ['songs', 'Lyrics can be up to 100 KB.', aSong({ lyrics: 'é'.repeat(51_201) })],
    ['songs', 'Tempo must be from 20 to 300', aSong({ tempoBpm: 1e30 })],
    ['songs', 'Duration must be a whole number.', aSong({ durationSec: 1.5 })],
    ['songs', 'Key must be', aSong({ key: 'H' })],
    ['songs', '(pickedKey)', aSong({ pickedKey: 'H' })],
    ['songs', 'An id must be a UUID.', aSong({ id: 'song-1' })],
    ['songs', '(audioId)', aSong({ audioId: 'track' })],
    ['songs', '(updatedAt)', aSong({ updatedAt: 'yesterday' })],
    ['songs', '(deleted)', aSong({ deleted: 'yes' })],
    ['songs', '(history.stamps)', aSong({ history: {} })],
    ['setlists', 'Date must be a real day', aSetlist({ gigDate: '2024-02-30' })],
    ['attachments', 'File too large', anAttachment({ sizeBytes: 51 * 1024 * 1024 })],
  ])('%s are refused by id with “%s”, and nothing is stored', async (list, words, record) => {
    const good = { songs: [aSong()], setlists: [aSetlist()], attachments: [anAttachment()] };
    expect(await me.push({ ...good, [list]: [...good[list], record] })).toMatchObject({
      status: 422,
      body: { ...naming(words), refused: [{ id: record.id, ...naming(words) }] },
    });
    expect(await me.pull()).toMatchObject({ songs: [], setlists: [], attachments: [] });
  });

  test('each refused record is named once', async () => {
    const songs = [aSong({ title: '', tempoBpm: 1 }), aSong(), aSong({ capo: 12 })];
    expect((await me.push({ songs })).body).toEqual({
      message: '2 changes could not be synced. Title is required.',
      refused: [
        { id: songs[0].id, message: 'Title is required.' },
        { id: songs[2].id, message: 'Capo must be from 0 to 11.' },
      ],
    });
  });

  const setlist = aSetlist();
  const [item] = itemsOf(setlist, [aSong()]);

  test.each([
    ['Note can have up to 200', [{ ...item, note: 'x'.repeat(201) }]],
    ['A song item needs a song.', [{ ...item, songId: null }]],
    ['the same id', [item, { ...item, position: 1 }]],
    ['up to 2,000 items', itemsOf(setlist, Array(2001).fill(aSong()))],
  ])('a bad running order refuses its setlist with “%s”', async (words, items) => {
    const { body } = await me.push({ setlists: [setlist], items });
    expect(body.refused).toEqual([{ id: setlist.id, ...naming(words) }]);
  });

  test('an item without its setlist is refused by its own id', async () => {
    expect(await me.push({ items: [item] })).toMatchObject({
      status: 422,
      body: { refused: [{ id: item.id, ...naming('setlistId') }] },
    });
  });

  test.each([
    [{ songs: {} }, '(songs)'],
    [{ songs: [null] }, '(songs.0)'],
    [{ songs: [{ title: 'No id' }] }, 'An id must be a UUID.'],
    [{ deviceId: 'a\0' }, '(deviceId)'],
    [{ deviceId: '__proto__' }, '(deviceId)'],
    [[], '(body)'],
  ])('a push of %j is a 400 that names the field', async (body, words) => {
    expect(await me.push(body)).toMatchObject({ status: 400, body: naming(words) });
  });

  test.each(['yesterday', '2024-13-01T00:00:00Z', '%00', ''])(
    'since=%s is a 400 that names it',
    async (since) => {
      expect(await me.send('GET', `/sync?since=${since}`)).toMatchObject({
        status: 400,
        body: naming('since'),
      });
    },
  );

  test.each([
    ['application/json', '{"songs": [', 400, 'not valid JSON'],
    ['application/json', '', 400, '(body)'],
    ['application/x-www-form-urlencoded', 'songs=1', 415, 'Content-Type'],
  ])('a body of %s holding “%s” is refused', async (type, body, status, words) => {
    const answer = await me.send('POST', '/sync', { headers: { 'content-type': type }, body });
    expect(answer).toMatchObject({ status, body: naming(words) });
  });

  test('oversized requests get 413', async () => {
    const tooLarge = { status: 413, body: { message: 'The request is too large.' } };
    expect(await me.push({ songs: [aSong({ notes: 'x'.repeat(3 * MAX_REQUEST_BYTES) })] })).toMatchObject(
      tooLarge,
    );
    expect(await server.stranger.signIn(newEmail(), 'x'.repeat(20_000))).toMatchObject(tooLarge);
    expect(await me.push({ songs: Array(100_001).fill({}) })).toMatchObject({
      status: 413,
      body: naming('100,000'),
    });
  });

  test.each(['/nowhere', '/files/%00', '/files/..%2Fsecret', '/files/%E0%A4', `/files/${'x'.repeat(500)}`])(
    'an odd address gets a 4xx with only a message (%#)',
    async (path) => {
      const { status, body } = await me.send('GET', path);
      expect(Math.floor(status / 100)).toBe(4);
      expect(body).toEqual({ message: expect.any(String) });
    },
  );

  test('no value in any field gives a 500 or a record that devices cannot send back', async () => {
    const account = await server.newAccount();
    const odd = fc.constantFrom(
      '\0',
      '\ud800',
      '__proto__',
      'constructor',
      1e308,
      -1,
      2 ** 52,
      '0000-01-01T00:00:00+23:00',
      '9999-12-31T23:59:59-23:00',
    );
    const seed = {
      songs: [aSong({ lyrics: 'Words' })],
      setlists: [setlist],
      items: [item],
      attachments: [anAttachment()],
    };
    const valid = { deviceId: randomUUID(), ...(await account.push(seed)).body };
    const pathsIn = (value) =>
      Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...(inner && typeof inner === 'object' ? pathsIn(inner).map((path) => [key, ...path]) : []),
      ]);

    const property = fc.asyncProperty(
      fc.constantFrom(...pathsIn(valid)),
      fc.oneof(odd, fc.jsonValue()),
      async (path, value) => {
        const push = structuredClone(valid);
        path.slice(0, -1).reduce((inner, key) => inner[key], push)[path.at(-1)] = value;
        expect([200, 400, 422]).toContain((await account.push(push)).status);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 200 });
    expect(await account.push(pullPageSchema.parse(await account.pull()))).toMatchObject({ status: 200 });
  });
});
