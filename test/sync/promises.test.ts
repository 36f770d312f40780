import { addRecord, changeRecords } from '@downstage/client/library';
import { addSongs, copySetlist } from '@downstage/client/setlists';
import { shownNotes } from '@downstage/core/records';
import { planShow, setlistAsText } from '@downstage/core/setlists';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY } from '../../apps/server/src/limits';
import { serverForTests } from '../server/support/backends';
import { loseAnswer, storedLibrary, syncInTurn, twoDevices } from './support/devices';

const server = serverForTests(undefined, { limits: { page: { rows: 3, bytes: 1_000_000 } } });
let phone, website, song;

beforeEach(async () => {
  ({ phone, website } = await twoDevices(server));
  song = await phone.addSong({ title: 'River Road', lyrics: 'First draft', notes: 'Capo 2' });
  await syncInTurn(phone, website);
});

const syncBoth = () => syncInTurn(phone, website, phone);

async function expectOnBoth(fields) {
  for (const device of [phone, website])
    expect(await device.song(song)).toMatchObject({ ...fields, syncState: 'synced' });
}

async function sharedSetlist(titles) {
  const songIds = [song, ...(await Promise.all(titles.map((title) => phone.addSong({ title }))))];
  const { id } = await addRecord(phone.library, 'setlists', { name: 'Friday Gig' });
  await addSongs(phone, id, songIds);
  await syncBoth();
  return id;
}

function setlistOn({ library }, id) {
  const { setlists, songs } = library.store.getState();
  const setlist = setlists.get(id);
  const titles = planShow(setlist, songs).songs.map((entry) => entry.song.title);
  return { titles, notes: shownNotes(setlist), shared: setlistAsText(setlist, songs) };
}

describe('every device ends up the same', () => {
  test('after a lost answer, a request that comes late and twice, and an app killed in a pull', async () => {
    let sendAgain;
    await phone.editSong(song, { title: 'Ferry Road' });
    phone.onNext('POST /sync', (send) => loseAnswer((sendAgain = send)));
    await phone.sync.syncNow();
    await phone.editSong(song, { title: 'Harbour Road' });
    await syncInTurn(phone);
    await sendAgain();
    await sendAgain();

    await website.editSong(song, { tempoBpm: 96 });
    for (const title of ['A', 'B', 'C', 'D']) await website.addSong({ title });
    await syncInTurn(website);
    phone.onNext('GET /sync', (send) => ((phone.sql.failWhen = (sql) => /^commit/i.test(sql)), send()));
    await phone.sync.syncNow();
    phone.sql.failWhen = null;
    await phone.restart();
    expect(phone.titles()).toEqual(['Harbour Road']);

    await syncBoth();
    expect(phone.titles()).toEqual(['A', 'B', 'C', 'D', 'Harbour Road']);
    expect(await storedLibrary(phone)).toEqual(await storedLibrary(website));
  });
});

describe('typed words are never lost', () => {
  test('lyrics that lose go into the notes, once', async () => {
    await phone.editSong(song, { lyrics: 'Sung in the van' });
    await website.editSong(song, { lyrics: 'Typed at the desk' });
    await syncBoth();
    await syncBoth();
    await expectOnBoth({ lyrics: 'Typed at the desk', notes: 'Capo 2\n\nConflict copy\nSung in the van' });
  });

  test('notes that lose give the lines that the winner lacks', async () => {
    await phone.editSong(song, { notes: 'Capo 2\nDrums start' });
    await website.editSong(song, { notes: 'Capo 2\nEnd on the G' });
    await syncBoth();
    await expectOnBoth({ notes: 'Capo 2\nEnd on the G\n\nConflict copy\nDrums start' });
  });

  test('a running order that loses goes into the setlist’s notes as titles', async () => {
    const id = await sharedSetlist(['Lantern', 'Orchard']);
    await changeRecords(phone.library, 'setlists', [id], ({ items }) => ({ items: items.toReversed() }));
    await changeRecords(website.library, 'setlists', [id], ({ items }) => ({ items: items.slice(1) }));
    await syncBoth();
    expect(setlistOn(phone, id)).toMatchObject({
      titles: ['Lantern', 'Orchard'],
      notes: 'Conflict copy\nOrchard\nLantern\nRiver Road',
    });
  });

  test('a copy that was tidied away stays away, and one that was not on screen is kept', async () => {
    await phone.editSong(song, { lyrics: 'Sung in the van' });
    await website.editSong(song, { lyrics: 'Typed at the desk' });
    await syncInTurn(phone, website);
    await phone.editSong(song, { notes: 'Capo 3' });
    await syncBoth();
    await expectOnBoth({ notes: 'Capo 3\n\nConflict copy\nSung in the van' });

    await website.editSong(song, { notes: 'Capo 3' });
    await phone.editSong(song, { zoomScale: 1.1 });
    await syncBoth();
    await expectOnBoth({ notes: 'Capo 3' });
  });
});

describe('a conflict is two devices changing the same field unseen', () => {
  test('a zoom tap on stage does not undo lyrics fixed on the website', async () => {
    await website.editSong(song, { lyrics: 'Fixed' });
    await syncInTurn(website);
    await phone.editSong(song, { zoomScale: 1.2 });
    await syncBoth();
    await expectOnBoth({ lyrics: 'Fixed', zoomScale: 1.2, notes: 'Capo 2' });
  });

  test('edits in turn, a lost answer and a restart make no conflict copy', async () => {
    await phone.editSong(song, { lyrics: 'Second draft' });
    phone.onNext('POST /sync', (send) => ((phone.offline = true), loseAnswer(send)));
    await phone.sync.syncNow();
    await phone.restart();
    phone.offline = false;
    await (
      await phone.openEditor(song)
    )({ lyrics: 'Third draft' });
    await syncBoth();
    await (
      await website.openEditor(song)
    )({ lyrics: 'Fourth draft' });
    await syncBoth();
    await expectOnBoth({ lyrics: 'Fourth draft', notes: 'Capo 2' });
  });
});

describe('no change is missed', () => {
  test('one made offline last week and pushed today arrives', async () => {
    phone.clockErrorMs = -7 * DAY;
    await phone.addSong({ title: 'Last Week' });
    await website.addSong({ title: 'Today' });
    await syncInTurn(website, phone, website);
    expect(website.titles()).toEqual(['Last Week', 'River Road', 'Today']);
  });

  test('one committed during a pull arrives, even to a song on a page already sent', async () => {
    await website.editSong(song, { title: 'Ferry Road' });
    await syncInTurn(website);
    for (const title of ['A', 'B', 'C', 'D']) await website.addSong({ title });
    await syncInTurn(website);

    phone.onNext('GET /sync', async (send) => {
      const firstPage = await send();
      await website.editSong(song, { title: 'Harbour Road' });
      await syncInTurn(website);
      return firstPage;
    });
    await phone.sync.syncNow();
    expect(phone.titles()).toEqual(['A', 'B', 'C', 'D', 'Harbour Road']);
  });
});

describe('a wrong clock cannot freeze a record', () => {
  test.each([
    ['ahead', 3650 * DAY],
    ['behind', -3650 * DAY],
  ])('with the phone ten years %s, each edit beats the one that it saw', async (_direction, errorMs) => {
    phone.clockErrorMs = errorMs;
    for (const [device, lyrics] of [
      [phone, 'Second'],
      [website, 'Third'],
      [phone, 'Fourth'],
    ]) {
      await device.editSong(song, { lyrics });
      await syncBoth();
      await expectOnBoth({ lyrics, notes: 'Capo 2' });
    }
  });
});

describe('deleting is an edit, and the newer one wins', () => {
  test.each([
    ['a later deletion beats an edit', { lyrics: 'Edited' }, { deleted: true }, true],
    ['a later edit brings the song back', { deleted: true }, { lyrics: 'Edited' }, false],
    [
      'a later change of view does not',
      { deleted: true },
      { zoomScale: 2, scrollSpeed: 1, transpose: 2, capo: 3 },
      true,
    ],
  ])('%s', async (_title, earlier, later, deleted) => {
    await website.editSong(song, earlier);
    await phone.editSong(song, later);
    await syncBoth();
    await expectOnBoth({ ...earlier, ...later, deleted });
  });

  test('a song deleted on the website leaves the phone’s setlists, and returns to its place', async () => {
    const id = await sharedSetlist(['Lantern']);
    await website.editSong(song, { deleted: true });
    await syncBoth();
    await addSongs(phone, id, [await phone.addSong({ title: 'Orchard' })]);

    expect(phone.titles()).toEqual(['Lantern', 'Orchard']);
    expect(setlistOn(phone, id)).toMatchObject({
      titles: ['Lantern', 'Orchard'],
      shared: expect.not.stringContaining('River'),
    });
    const copy = await copySetlist(phone, id);

    await website.editSong(song, { deleted: false });
    await syncBoth();
    expect(setlistOn(phone, id).titles).toEqual(['River Road', 'Lantern', 'Orchard']);
    expect(setlistOn(website, copy).titles).toEqual(['Lantern', 'Orchard']);
  });
});

describe('an edit made while sync is under way stays pending', () => {
  test('when it is made during a push', async () => {
    await phone.editSong(song, { lyrics: 'Sent' });
    phone.onNext('POST /sync', (send) => phone.editSong(song, { lyrics: 'Typed meanwhile' }).then(send));
    await phone.sync.syncNow();
    expect(await phone.song(song)).toMatchObject({ lyrics: 'Typed meanwhile', syncState: 'pending' });
    await syncBoth();
    await expectOnBoth({ lyrics: 'Typed meanwhile', notes: 'Capo 2' });
  });

  test('when its editor was open during a pull, and it undoes nothing that the pull brought', async () => {
    const save = await phone.openEditor(song);
    await website.editSong(song, { lyrics: 'From the desk', key: 'G' });
    await syncBoth();
    await save({ lyrics: 'From the editor', key: null });
    expect(await phone.song(song)).toMatchObject({ syncState: 'pending' });
    await syncBoth();
    await expectOnBoth({
      lyrics: 'From the editor',
      key: 'G',
      notes: 'Capo 2\n\nConflict copy\nFrom the desk',
    });
  });
});

describe('one refused record blocks nothing else', () => {
  test('it is marked with the reason and not sent again until it is edited', async () => {
    await phone.editSong(song, { tempoBpm: 999 });
    await phone.addSong({ title: 'Lantern' });
    await syncBoth();
    expect(website.titles()).toEqual(['Lantern', 'River Road']);
    expect(await phone.song(song)).toMatchObject({
      syncState: 'conflict',
      syncMessage: 'Tempo must be from 20 to 300 BPM.',
    });

    phone.requests = [];
    await phone.sync.syncNow();
    expect([phone.requests, phone.problem()]).toEqual([['GET /sync'], null]);

    await phone.editSong(song, { tempoBpm: 99 });
    expect(await phone.song(song)).toMatchObject({ syncState: 'pending', syncMessage: null });
    await syncBoth();
    await expectOnBoth({ tempoBpm: 99 });
  });
});
