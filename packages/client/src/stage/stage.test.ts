import {
  drawnPages,
  measuredLengths,
  pageKey,
  pageTitle,
  pdfPageNumber,
  PEDAL_MOVES,
  placeLabel,
  readClock,
  shownPage,
} from '@downstage/core/stage';
import { describe, expect, test, vi } from 'vitest';
import { keepBookmark, offerToResume, openStage, pdfPlaceOf } from '.';
import { buildLibrary } from '../../../../dev/samples/library';
import { createTestDevice } from '../../../../test/support/testClient';
import { addRecord, changeRecords } from '../library';

const SONGS = [
  { title: 'One', durationSec: 180, lyrics: '{key: G}\n[G]First' },
  { title: 'Two' },
  { title: 'Three', durationSec: 240, pdfId: crypto.randomUUID() },
  { title: 'Four', durationSec: 300 },
  { title: 'Extra' },
];
const ITEMS = ['One', 'Two', 'Three', { break: 'Interval', breakSec: 600 }, 'Four', 'One'];

async function onStage({ from = 0, ...timing } = {}) {
  let now = Date.UTC(2027, 0, 8, 20);
  const device = await createTestDevice({ now: () => now });
  const client = await device.launch();
  const { records } = buildLibrary({ songs: SONGS, setlists: [{ name: 'Gig', items: ITEMS, ...timing }] });
  const asStored = (record) => ({ ...record, syncState: 'pending', syncMessage: null });
  await client.library.commit({
    decide: () => ({ songs: records.songs.map(asStored), setlists: records.setlists.map(asStored) }),
  });
  const [setlist] = records.setlists;
  const stage = await openStage(client, { setlistId: setlist.id, itemId: setlist.items[from].id });
  const state = stage.store.getState;
  return {
    device,
    client,
    stage,
    setlist,
    state,
    idOf: (title) => records.songs.find((song) => song.title === title).id,
    title: () => pageTitle(shownPage(state())),
    press: (...actions) => actions.forEach((action) => stage.move(PEDAL_MOVES[action])),
    wait: (seconds) => (now += seconds * 1000),
    clock: (of = stage) => readClock(of.store.getState(), now),
    measured: () => measuredLengths(state(), client.library.store.getState().songs, now),
  };
}

describe('moving through a gig', () => {
  test('passes each song and break in turn, and never wraps round', async () => {
    const { stage, press, title, state, setlist } = await onStage();
    stage.notePdfPageCount(setlist.items[2].id, 1);
    press('previousSong');
    expect([title(), state().flash.text]).toEqual(['One', 'Start of the setlist']);
    press('nextSong', 'pageDown', 'nextSong');
    expect(title()).toBe('Interval');
    press('nextSong', 'nextSong', 'nextSong');
    expect([placeLabel(state()), state().flash.text]).toEqual(['Set 2 · 2 of 2', 'End of the setlist']);
  });

  test('every key turns a PDF first, and paging back enters it at its last page', async () => {
    const { stage, press, title, state, setlist } = await onStage({ from: 3 });
    const pdfPage = () => pdfPageNumber(pdfPlaceOf(state(), setlist.items[2].id));
    press('pageUp');
    stage.notePdfPageCount(setlist.items[2].id, 3);
    expect(pdfPage()).toBe(3);
    press('previousSong', 'pageUp');
    expect([title(), pdfPage()]).toEqual(['Three', 1]);
    press('nextSong', 'pageDown', 'nextSong');
    expect(title()).toBe('Interval');
  });

  test.each([
    [3, 'Three', 3],
    [2, 'Interval', 2],
    [0, 'Four', 1],
  ])('two presses wait for a PDF of %i pages to open, and then reach %s', async (count, reached, page) => {
    const { stage, press, title, state, setlist } = await onStage({ from: 2 });
    const { id } = setlist.items[2];
    press('nextSong', 'pageDown');
    expect(title()).toBe('Three');
    stage.notePdfPageCount(id, count);
    expect([title(), pdfPageNumber(pdfPlaceOf(state(), id))]).toEqual([reached, page]);
  });

  test('a PDF that never opens holds up neither pedal for long', async () => {
    const { press, title } = await onStage({ from: 2 });
    press('previousSong');
    expect(title()).toBe('Two');
    vi.useFakeTimers();
    press('nextSong', 'nextSong');
    vi.advanceTimersByTime(2000);
    vi.useRealTimers();
    expect(title()).toBe('Interval');
  });

  test('a jump forgets the presses that were waiting for a PDF', async () => {
    const { stage, press, title, setlist } = await onStage({ from: 2 });
    press('nextSong');
    stage.jumpTo(0);
    stage.notePdfPageCount(setlist.items[2].id, 1);
    expect(title()).toBe('One');
  });

  test.each(['nextSong', 'previousSong'])('%s returns from a request to the same place', async (action) => {
    const { stage, press, title, state, idOf } = await onStage({ from: 1 });
    await stage.playRequest(idOf('Extra'));
    expect([title(), placeLabel(state())]).toEqual(['Extra', 'Request']);
    expect(drawnPages(state(), 1).map(({ page }) => pageTitle(page))).toEqual([
      'Extra',
      'Two',
      'Three',
      'Interval',
    ]);
    press(action);
    expect([title(), state().arrival]).toEqual(['Two', 'asLeft']);
  });

  test('a setlist without songs opens no stage', async () => {
    const { client } = await onStage();
    const empty = await addRecord(client.library, 'setlists', { name: 'Empty' });
    expect(await openStage(client, { setlistId: empty.id })).toBeNull();
  });
});

describe('changes made on stage', () => {
  test('zoom belongs to the song, and a key to its place in the setlist', async () => {
    const { client, stage, state, setlist, idOf } = await onStage();
    stage.zoom(1);
    stage.zoom(1);
    await stage.transpose(shownPage(state()), { transpose: 2 });

    const [first, last] = [state().pages[0], state().pages.at(-1)];
    expect([pageKey(first), pageKey(last), last.song.zoomScale]).toEqual(['A', 'G', 1.2]);
    expect(await client.library.readSongs([idOf('One')])).toMatchObject([
      { zoomScale: 1.2, transpose: 0, key: null },
    ]);
    expect(client.library.store.getState().setlists.get(setlist.id).items[0].transpose).toBe(2);
  });

  test('a PDF keeps its zoom, but never at the cost of the zoom of its lyrics', async () => {
    const { client, stage, state, idOf } = await onStage();
    stage.showPdf(shownPage(state()), true);
    stage.zoom(1);
    expect(shownPage(state()).pdfZoom).toBe(1.1);
    stage.jumpTo(2);
    [-1, 1, 1].forEach(stage.zoom);
    await client.library.settled();
    expect(await client.library.readSongs([idOf('One')])).toMatchObject([{ zoomScale: 1 }]);
    expect(await client.library.readSongs([idOf('Three')])).toMatchObject([{ zoomScale: 1.2 }]);
  });

  test('a song that was edited and deleted meanwhile stays on screen, and zooming undoes neither', async () => {
    const { client, stage, state, idOf } = await onStage();
    await changeRecords(client.library, 'songs', [idOf('One')], { lyrics: 'Fixed', deleted: true });
    stage.zoom(1);
    await client.library.settled();
    expect(shownPage(state()).song.lyrics).toBe(SONGS[0].lyrics);
    expect(await client.library.readSongs([idOf('One')])).toMatchObject([{ lyrics: 'Fixed', deleted: true }]);
  });
});

describe('the set clock', () => {
  test('falls behind only once a song overruns, and an untimed song counts neither way', async () => {
    const { press, wait, clock } = await onStage({ setTargetSec: 2700, gapSec: 20 });
    wait(200);
    expect(clock()).toEqual({ time: '3:20 of 45:00', pace: 'On time', isLate: false });
    wait(70);
    expect(clock()).toEqual({ time: '4:30 of 45:00', pace: '1:10 behind', isLate: true });
    press('nextSong');
    wait(500);
    press('nextSong');
    expect(clock().pace).toBe('1:10 behind');
  });

  test('is ahead after a short song, and on time again once restarted', async () => {
    const { stage, press, wait, clock } = await onStage();
    wait(150);
    press('nextSong');
    expect(clock()).toMatchObject({ time: '2:30', pace: '0:30 ahead' });
    stage.restartClock();
    expect(clock()).toMatchObject({ time: '3:00', pace: 'On time' });
  });

  test('paging through gains no time, whether to look ahead or to find where to start', async () => {
    const { press, wait, clock } = await onStage({ items: ['One', 'Four', 'One', 'Four', 'One'] });
    press('nextSong');
    wait(300);
    expect(clock()).toMatchObject({ time: '5:00 of 19:00', pace: 'On time' });
    press('nextSong', 'nextSong', 'nextSong');
    expect(clock().pace).toBe('On time');
  });

  test('a dropped song gains its time once the next is under way, until a restart', async () => {
    const { stage, press, wait, clock } = await onStage({ items: ['One', 'Four', 'One'] });
    wait(180);
    press('nextSong', 'nextSong');
    wait(30);
    expect(clock().pace).toBe('5:00 ahead');
    stage.restartClock();
    wait(60);
    expect(clock()).toMatchObject({ time: '9:00 of 11:00', pace: 'On time' });
  });

  test('starts on time in the middle of a set', async () => {
    expect((await onStage({ from: 5 })).clock()).toMatchObject({ time: '5:00 of 8:00', pace: 'On time' });
  });

  test('counts a break down, and a look at the next set does not start it', async () => {
    const { press, wait, clock } = await onStage({ from: 3 });
    press('nextSong', 'previousSong');
    wait(450);
    expect(clock()).toMatchObject({ time: '7:30 of 10:00', pace: '2:30 left' });
    wait(200);
    expect(clock()).toMatchObject({ pace: '0:50 over', isLate: true });
    press('nextSong');
    expect(clock()).toMatchObject({ time: '0:00 of 8:00', pace: 'On time' });
  });

  test('measures untimed songs, less the gap and any request', async () => {
    const { stage, press, wait, clock, measured, idOf } = await onStage({ gapSec: 20 });
    wait(200);
    press('nextSong');
    wait(25);
    expect(measured()).toEqual([]);
    await stage.playRequest(idOf('Extra'));
    wait(100);
    press('nextSong');
    wait(200);
    expect(clock().pace).toBe('1:40 behind');
    expect(measured()).toEqual([{ songId: idOf('Two'), title: 'Two', durationSec: 205 }]);
  });
});

describe('resuming', () => {
  async function relaunch(device, answer) {
    const client = await device.launch();
    const offer = offerToResume(client);
    const question = await vi.waitUntil(() => client.questions.store.getState().open, 10_000);
    question.answer(answer);
    const source = await offer;
    return { question, stage: source && (await openStage(client, source)) };
  }

  test('returns to the request that was being played, with the clock still running', async () => {
    const { device, client, stage, press, wait, clock, idOf } = await onStage();
    keepBookmark(client, stage);
    wait(180);
    press('nextSong');
    await stage.playRequest(idOf('Extra'));
    wait(60);

    const resumed = await relaunch(device, true);
    expect(resumed.question.message).toBe('Downstage closed at “Extra” (Request).');
    expect(clock(resumed.stage)).toMatchObject({ time: '4:00', pace: '1:00 behind' });
    resumed.stage.move(PEDAL_MOVES.nextSong);
    expect(pageTitle(shownPage(resumed.stage.store.getState()))).toBe('Two');
  });

  test('goes on with the next song when that one has been deleted since', async () => {
    const { device, client, stage, idOf } = await onStage({ from: 1 });
    keepBookmark(client, stage);
    await changeRecords(client.library, 'songs', [idOf('Two')], { deleted: true });
    const resumed = await relaunch(device, true);
    expect(pageTitle(shownPage(resumed.stage.store.getState()))).toBe('Three');
  });

  test.each([
    ['leaving the stage', (_gig, leave) => leave()],
    ['a night’s sleep', ({ wait }) => wait(13 * 3600)],
    ['being declined', ({ device }) => relaunch(device, null)],
    [
      'deleting the setlist',
      ({ client, setlist }) => changeRecords(client.library, 'setlists', [setlist.id], { deleted: true }),
    ],
  ])('is not offered after %s', async (_name, event) => {
    const gig = await onStage();
    await event(gig, keepBookmark(gig.client, gig.stage));
    expect(await offerToResume(await gig.device.launch())).toBeNull();
  });
});
