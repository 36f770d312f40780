import { randomUUID } from 'node:crypto';
import { pullPageSchema, pushAnswerSchema } from '@downstage/core/api';
import { beforeEach, expect, test } from 'vitest';
import { DAY } from '../../../apps/server/src/limits';
import { anAttachment, aSetlist, aSong, at, itemsOf } from '../support/api';
import { onBothBackends } from '../support/backends';

const limits = { page: { rows: 5, bytes: 50_000 }, libraryBytes: 400_000 };
const idsOf = (records) => records.map(({ id }) => id);

onBothBackends('sync', { limits }, (server) => {
  let me;
  beforeEach(async () => void (me = await server.newAccount()));
  const pushSong = async (deviceId, song) => (await me.push({ deviceId, songs: [song] })).body.songs[0];

  test('every field comes back as it was sent, in the answer and in a pull', async () => {
    const song = aSong({
      title: "  <b>Ça ira</b>'; drop table records; -- ",
      artist: 'שיר 🎸',
      key: 'F#m',
      tempoBpm: 96,
      durationSec: 210,
      lyrics: '[G]One\r\n\ttwo \\u0000 \ud83c  \n',
      notes: 'Slow intro ',
      transpose: -2,
      pickedKey: 'Em',
      capo: 3,
      zoomScale: 1.2000000000000002,
      scrollSpeed: 0.35,
      audioId: randomUUID(),
      pdfId: randomUUID(),
    });
    const setlist = aSetlist({ gigDate: '2024-06-07', venue: 'The Barn', startTime: '20:30', gapSec: 20 });
    const items = [
      { ...itemsOf(setlist, [song])[0], songTitle: 'Ça ira', transpose: 1, capo: 0, note: 'Drums start' },
      {
        id: randomUUID(),
        setlistId: setlist.id,
        position: 1,
        type: 'break',
        breakLabel: 'Raffle',
        breakSec: 900,
      },
    ];
    const sent = {
      songs: [song],
      setlists: [setlist],
      items,
      attachments: [anAttachment({ remoteKey: 'elsewhere' })],
    };

    const { status, body } = await me.push(sent);
    const page = await me.pull();

    expect(status).toBe(200);
    expect(body).toMatchObject(sent);
    expect(page).toMatchObject({ ...body, deletions: [], more: false });
    expect(pushAnswerSchema.parse(body)).toEqual(body);
    expect(pullPageSchema.parse(page)).toEqual(page);
  });

  test('a field that is left out has its default, and keeps its value later', async () => {
    const song = aSong({ artist: 'The Ferrymen' });
    expect(await pushSong('a', song)).toMatchObject({
      lyrics: '',
      transpose: 0,
      zoomScale: 1,
      deleted: false,
    });
    const renamed = await pushSong('a', { id: song.id, title: 'Ferry Road', updatedAt: at(1) });
    expect(renamed).toMatchObject({ title: 'Ferry Road', artist: 'The Ferrymen' });
  });

  test('a pull with nothing new is a tiny empty page with the same cursor', async () => {
    await me.push({ songs: [aSong()] });
    const { cursor } = await me.pull();
    const empty = { songs: [], setlists: [], items: [], attachments: [], deletions: [], cursor, more: false };
    expect(await me.pull(cursor)).toEqual(empty);
  });

  test('a push that changes nothing moves no stamp', async () => {
    const [song, setlist] = [aSong({ lyrics: 'Words', updatedAt: at(5) }), aSetlist()];
    const push = { songs: [song], setlists: [setlist], items: itemsOf(setlist, [song]) };
    await me.push(push);
    await me.push({ songs: [{ ...song, title: 'Riverside', updatedAt: at(6) }] });
    const page = await me.pull();

    for (const again of [push, page, {}, { songs: [{ ...song, title: 'Older', updatedAt: at(1) }] }]) {
      expect(await me.push(again)).toMatchObject({ status: 200 });
    }
    expect(await me.pull()).toEqual(page);
  });

  test('a change is pulled however old its edit is, and when the server’s clock steps back', async () => {
    await me.push({ songs: [aSong()] });
    const { cursor } = await me.pull();
    server.clock.aheadMs = -DAY;
    const late = await pushSong('a', aSong({ updatedAt: '1999-01-01T00:00:00+02:00' }));
    server.clock.aheadMs = 0;
    expect((await me.pull(cursor)).songs).toEqual([late]);
  });

  test.each([
    ['first', [0, 1]],
    ['last', [1, 0]],
  ])('the newer lyrics win when they arrive %s, and the others are copied once', async (_when, order) => {
    const { id } = await pushSong('phone', aSong({ lyrics: 'Draft' }));
    const edits = [
      ['website', aSong({ id, lyrics: 'Newer', updatedAt: at(2) })],
      ['phone', aSong({ id, lyrics: 'Older', updatedAt: at(1) })],
    ];
    for (const index of [...order, ...order]) await pushSong(...edits[index]);
    const [{ lyrics, notes }] = (await me.pull()).songs;
    expect(lyrics).toBe('Newer');
    expect(notes.split('Conflict copy\nOlder')).toHaveLength(2);
  });

  test('one device’s edits in a row make no conflict copy', async () => {
    const song = aSong({ lyrics: 'One' });
    await pushSong('phone', song);
    expect(await pushSong('phone', { ...song, lyrics: 'Two', updatedAt: at(1) })).toMatchObject({
      lyrics: 'Two',
      notes: null,
    });
  });

  test('a script can pull a record, change it, and push it with a new updatedAt', async () => {
    const pulled = await pushSong('phone', aSong({ lyrics: 'One', notes: 'Capo 2' }));
    const edited = await pushSong('script', { ...pulled, lyrics: 'Two', updatedAt: at(1) });
    expect(edited).toMatchObject({ lyrics: 'Two', notes: 'Capo 2' });
  });

  test('notes that are sent back without their history do not multiply their conflict copies', async () => {
    const song = aSong({ lyrics: 'One', notes: 'Capo 2' });
    await pushSong('phone', song);
    const { notes } = await pushSong('script', { ...song, lyrics: 'Two', updatedAt: at(1) });
    await pushSong('tablet', { id: song.id, title: song.title, lyrics: 'Three', updatedAt: at(2) });
    const echoed = await pushSong('script', { id: song.id, title: 'Renamed', notes, updatedAt: at(3) });
    expect(echoed.notes).toBe('Capo 2\n\nConflict copy\nOne\n\nConflict copy\nTwo');
  });

  test('an item keeps the fields that a push leaves out, and loses those sent as null', async () => {
    const setlist = aSetlist();
    const [first, last] = itemsOf(setlist, [aSong(), aSong()]);
    const pause = { id: randomUUID(), setlistId: setlist.id, position: 1, type: 'break' };
    const detailed = [
      { ...first, note: 'Drums start', transpose: 2, capo: 3 },
      { ...pause, breakSec: 900 },
      { ...last, position: 2, note: 'Segue' },
    ];
    await me.push({ setlists: [setlist], items: detailed });
    const { body } = await me.push({
      setlists: [{ ...setlist, updatedAt: at(1) }],
      items: [{ ...last, position: 0, note: null }, pause, { ...first, position: 2 }],
    });
    expect(body.items).toMatchObject([
      { id: last.id, note: null },
      { breakSec: 900 },
      { id: first.id, note: 'Drums start', transpose: 2, capo: 3 },
    ]);
  });

  test('two lyrics under one updatedAt are both kept', async () => {
    const song = aSong({ lyrics: 'Two' });
    await pushSong('script', song);
    expect(await pushSong('script', { ...song, lyrics: 'One' })).toMatchObject({
      lyrics: 'Two',
      notes: 'Conflict copy\nOne',
    });
  });

  test('two versions of a record in one push are merged', async () => {
    const song = aSong({ artist: 'The Ferrymen' });
    const { body } = await me.push({ songs: [{ id: song.id, title: 'Newer', updatedAt: at(1) }, song] });
    expect(body.songs).toMatchObject([{ title: 'Newer', artist: 'The Ferrymen' }]);
  });

  test('a deletion comes as a deletion and as a whole record', async () => {
    const gone = { deleted: true, updatedAt: at(3) };
    const [song, setlist, attachment] = [
      aSong({ lyrics: 'Kept', ...gone }),
      aSetlist(gone),
      anAttachment(gone),
    ];
    await me.push({ songs: [song, aSong()], setlists: [setlist], attachments: [attachment] });
    const page = await me.pull();
    expect(page.songs[0]).toMatchObject(song);
    expect(page.deletions).toEqual([
      { type: 'song', id: song.id, updatedAt: at(3) },
      { type: 'setlist', id: setlist.id, updatedAt: at(3) },
      { type: 'attachment', id: attachment.id, updatedAt: at(3) },
    ]);
  });

  test('a running order is replaced whole, and is left alone by a push without items', async () => {
    const [setlist, songs] = [aSetlist(), [aSong(), aSong(), aSong()]];
    await me.push({ setlists: [setlist], items: itemsOf(setlist, songs) });
    const shorter = itemsOf(setlist, [songs[2], songs[0]]);
    await me.push({ setlists: [{ ...setlist, updatedAt: at(1) }], items: shorter.toReversed() });
    await me.push({ setlists: [{ ...setlist, name: 'Renamed', updatedAt: at(2) }] });
    expect(await me.pull()).toMatchObject({ setlists: [{ name: 'Renamed', notes: null }], items: shorter });
  });

  test('an item without a title gets its song’s, so that a losing order can be written out', async () => {
    const [stored, alongside, setlist] = [
      aSong({ title: 'Stored' }),
      aSong({ title: 'Alongside' }),
      aSetlist(),
    ];
    await me.push({ songs: [stored] });
    await me.push({
      deviceId: 'a',
      songs: [alongside],
      setlists: [setlist],
      items: itemsOf(setlist, [stored, alongside]),
    });
    const rival = {
      deviceId: 'b',
      setlists: [{ ...setlist, updatedAt: at(1) }],
      items: itemsOf(setlist, [aSong()]),
    };
    expect((await me.push(rival)).body).toMatchObject({
      setlists: [{ notes: 'Conflict copy\nStored\nAlongside' }],
      items: [{ songTitle: '' }],
    });
  });

  test.each([
    ['rows', Array(10).fill(10), [5, 5]],
    ['bytes', [20_000, 20_000, 20_000, 90_000, 10, 10], [3, 1, 2]],
  ])('pages are bounded by %s, and hold every record once', async (_bound, sizes, pageLengths) => {
    const songs = sizes.map((size) => aSong({ lyrics: 'x'.repeat(size) }));
    await me.push({ songs });
    const pages = await me.pullPages();
    expect(pages.map((page) => page.songs.length)).toEqual(pageLengths);
    expect(idsOf(pages.flatMap((page) => page.songs))).toEqual(idsOf(songs));
  });

  test('a full library refuses what grows and takes what shrinks', async () => {
    const lyrics = 'x'.repeat(95_000);
    const songs = [1, 2, 3, 4, 5].map(() => aSong({ lyrics }));
    await me.push({ songs: songs.slice(0, 4) });
    expect(await me.push({ songs })).toMatchObject({
      status: 422,
      body: {
        refused: [{ id: songs[4].id, message: 'Your account has no room for more songs and setlists.' }],
      },
    });
    await me.push({ songs: [{ ...songs[0], lyrics: '', updatedAt: at(1) }] });
    expect(await me.push({ songs: [songs[4]] })).toMatchObject({ status: 200 });
  });
});
