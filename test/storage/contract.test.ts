import 'fake-indexeddb/auto';
import { createRecord } from '@downstage/core/records';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { openSqliteStorage } from '../../apps/mobile/src/database/openSqliteStorage';
import { openIndexedDbStorage } from '../../apps/web/src/database/openIndexedDbStorage';
import { openMemorySqlite } from '../support/memorySqlite';

const stored = (kind, id, fields, syncState = 'pending') => ({
  ...createRecord(kind, id, fields, { writer: 'a', now: 1 }),
  syncState,
  syncMessage: syncState === 'conflict' ? 'Refused' : null,
});
const song = (id, fields = {}, syncState = undefined) =>
  stored('songs', id, { title: id, ...fields }, syncState);
const LINK = {
  user: { id: 'u', email: 'a@example.com', createdAt: '' },
  serverUrl: '',
  cursor: null,
  signInId: 's',
};
const NOTHING = { songs: [], setlists: [], attachments: [] };

describe.each([
  ['SQLite', async () => openSqliteStorage(await openMemorySqlite())],
  ['IndexedDB', () => openIndexedDbStorage(randomUUID())],
])('the library on %s', (_, open) => {
  let storage;
  const write = (writes) => storage.transact({ decide: () => writes });
  beforeEach(async () => void (storage = await open()));

  it('starts empty', async () => {
    expect([await storage.summaries(10), await storage.link(), await storage.pendingIds()]).toEqual([
      [],
      null,
      NOTHING,
    ]);
  });

  it('returns every character as it was written', async () => {
    const odd = song('a', { title: `'); DROP TABLE songs; --`, lyrics: 'a\0b\r\n"🎸" \ud83c שלום' });
    const setlist = stored('setlists', 'l', { name: 'Gig' });
    await write({ songs: [odd], setlists: [setlist] });
    expect(await storage.records('songs', ['a', 'unknown'])).toEqual([odd]);
    expect(await storage.all('setlists')).toEqual([setlist]);
  });

  it('pages summaries by folded title and id, without lyrics', async () => {
    await write({
      songs: [
        song('3', { title: 'Été' }),
        song('2', { title: 'ete' }),
        song('1', { title: 'Fog' }),
        song('4', { title: '?' }),
      ],
    });
    const first = await storage.summaries(2);
    expect([...first, ...(await storage.summaries(9, first[1]))].map(({ id }) => id)).toEqual([
      '4',
      '2',
      '3',
      '1',
    ]);
    expect(first[0]).not.toHaveProperty('lyrics');
  });

  it('finds lyrics as they now stand', async () => {
    await write({ songs: [song('a', { lyrics: 'A[G]mazing café' }), song('b', { lyrics: 'other' })] });
    expect(await storage.songsContaining('amazing cafe')).toEqual(['a']);
    await write({ songs: [song('a', { lyrics: 'changed' }), song('b', { lyrics: 'amazing' })] });
    expect(await storage.songsContaining('amazing')).toEqual(['b']);
  });

  it('lists what is pending, and not what is synced or refused', async () => {
    await write({ songs: [song('a'), song('b'), song('c')] });
    await write({ songs: [song('b', {}, 'synced'), song('c', {}, 'conflict')] });
    expect(await storage.pendingIds()).toEqual({ ...NOTHING, songs: ['a'] });
  });

  it('shows each transaction the one before it', async () => {
    await write({ songs: [song('a')] });
    const stepUp = () =>
      storage.transact({
        read: { songs: ['a'] },
        decide: ({ songs }) => ({ songs: [{ ...songs.get('a'), transpose: songs.get('a').transpose + 1 }] }),
      });
    await Promise.all([stepUp(), stepUp(), stepUp()]);
    expect((await storage.records('songs', ['a']))[0].transpose).toBe(3);
  });

  it('writes nothing when a large write fails near its end', async () => {
    const songs = Array.from({ length: 450 }, (_, index) => song(`s${index}`, { lyrics: 'words' }));
    await expect(write({ songs: [...songs, { id: 'broken' }], link: LINK })).rejects.toThrow();
    expect([
      await storage.summaries(1),
      await storage.link(),
      await storage.songsContaining('words'),
    ]).toEqual([[], null, []]);
  });

  it('makes every record pending when it is linked to an account', async () => {
    await write({
      songs: [song('a', {}, 'conflict')],
      setlists: [stored('setlists', 'l', { name: 'Gig' }, 'synced')],
    });
    await storage.relink(LINK);
    expect(await storage.pendingIds()).toEqual({ ...NOTHING, songs: ['a'], setlists: ['l'] });
    expect(await storage.records('songs', ['a'])).toEqual([song('a')]);
    expect(await storage.summaries(1)).toMatchObject([{ syncState: 'pending', syncMessage: null }]);
    expect(await storage.link()).toEqual(LINK);
  });

  it('leaves nothing after a wipe', async () => {
    await write({ songs: [song('a', { lyrics: 'words' })], link: LINK });
    await storage.songsContaining('words');
    await storage.wipe();
    expect([
      await storage.records('songs', ['a']),
      await storage.songsContaining('words'),
      await storage.link(),
    ]).toEqual([[], [], null]);
  });
});
