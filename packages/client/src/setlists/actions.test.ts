import { LIMITS } from '@downstage/core/records';
import { planShow, timingOf } from '@downstage/core/setlists';
import { act } from 'react';
import { expect, test } from 'vitest';
import { mountHook } from '../../../../test/support/mountHook';
import { createTestDevice } from '../../../../test/support/testClient';
import { addRecord, changeRecords } from '../library';
import { useBreakForm, useNoteForm } from './forms';
import { addSongs, saveItemForm, editSongItem, insertBreak, moveRow, removeRow } from './orderActions';
import { copySetlist, createSetlist, saveSongLengths, saveTiming } from './setlistActions';

const BREAK = { breakLabel: null, breakSec: null, setTargetSec: null };

async function openGig() {
  const device = await createTestDevice();
  const client = await device.launch();
  const songIds = [];
  for (const title of 'ABC') songIds.push((await addRecord(client.library, 'songs', { title, key: 'G' })).id);
  const id = await createSetlist(client, { name: 'Gig' }, songIds);

  const state = () => client.library.store.getState();
  const setlist = (setlistId = id) => state().setlists.get(setlistId);
  const plan = (setlistId = id) => planShow(setlist(setlistId), state().songs);
  const order = (setlistId = id) =>
    plan(setlistId)
      .entries.map(({ song }) => song?.title ?? '|')
      .join(' ');
  const itemIds = setlist().items.map((item) => item.id);
  const notice = () => client.notices.store.getState().shown.at(-1);
  return { device, client, id, songIds, itemIds, state, setlist, plan, order, notice };
}

test('edits that overlap all land, and outlast a restart', async () => {
  const { device, client, id, songIds, itemIds, setlist, order } = await openGig();
  await Promise.all([
    moveRow(client, id, itemIds[2], 0),
    insertBreak(client, id, itemIds[0], BREAK),
    addSongs(client, id, [songIds[0]]),
    addSongs(client, id, [songIds[1]], 1),
  ]);
  expect(order()).toBe('C B A | B A');
  expect((await device.launch()).library.store.getState().setlists.get(id)).toEqual(setlist());
});

test('Undo of one removal leaves a later one alone', async () => {
  const { client, id, itemIds, order, notice } = await openGig();
  await removeRow(client, id, { itemId: itemIds[0], title: 'A' });
  const { text, action } = notice();
  await removeRow(client, id, { itemId: itemIds[1], title: 'B' });
  action.run();
  await client.library.settled();
  expect([text, order()]).toEqual(['Removed “A”', 'A C']);
});

test('a full setlist refuses more, and stays as it was', async () => {
  const { client, id, songIds, order } = await openGig();
  const tooMany = Array(LIMITS.itemsPerSetlist - 2).fill(songIds[0]);
  await expect(addSongs(client, id, tooMany)).rejects.toThrow(
    'A setlist can hold up to 2,000 songs and breaks.',
  );
  expect(order()).toBe('A B C');
});

test('a copy names what it left out, and neither list’s edits touch the other or the song', async () => {
  const { client, id, songIds, itemIds, state, setlist, order, notice } = await openGig();
  await changeRecords(client.library, 'songs', [songIds[1]], { deleted: true });
  const copyId = await copySetlist(client, id);
  expect(notice().text).toBe('Copied. Left out 1 deleted song: “B”.');

  await editSongItem(client, copyId, setlist(copyId).items[0].id, { transpose: 2 });
  await moveRow(client, id, itemIds[2], 0);
  await changeRecords(client.library, 'songs', [songIds[1]], { deleted: false });
  expect([order(), order(copyId)]).toEqual(['C A B', 'A C']);
  expect(setlist().items.map(({ transpose }) => transpose)).toEqual([null, null, null]);
  expect(state().songs.get(songIds[0]).transpose).toBe(0);
});

test('saving the timing keeps what changed elsewhere while the form was open', async () => {
  const { client, id, itemIds, setlist, plan } = await openGig();
  await insertBreak(client, id, itemIds[0], BREAK);
  const opened = timingOf(setlist(), plan());
  const [interval] = opened.breaks;
  await changeRecords(client.library, 'setlists', [id], { gapSec: 20 });
  await saveItemForm(client, id, interval, { setTargetSec: 1800 });

  await saveTiming(client, id, opened, {
    ...opened,
    startTime: '20:00',
    breaks: [{ ...interval, breakSec: 600 }],
  });
  expect(timingOf(setlist(), plan())).toMatchObject({
    startTime: '20:00',
    gapSec: 20,
    breaks: [{ breakSec: 600, setTargetSec: 1800 }],
  });
});

test('a length that was left blank does not clear one that has arrived since', async () => {
  const { client, songIds, plan } = await openGig();
  await changeRecords(client.library, 'songs', [songIds[1]], { durationSec: 100 });
  await saveSongLengths(client, { [songIds[0]]: 200, [songIds[1]]: null });
  expect(plan().totals).toEqual({ songCount: 3, musicSec: 300, untimedCount: 1 });
});

test('a break’s form keeps a label that synced in while it was open', async () => {
  const { client, id, itemIds, setlist } = await openGig();
  await insertBreak(client, id, itemIds[0], BREAK);
  const form = mountHook(client, () => useBreakForm(id, setlist().items[1], () => undefined));
  await saveItemForm(client, id, setlist().items[1], { ...BREAK, breakLabel: 'Raffle' });
  act(() => form.current.field('breakSec').onChangeText('15'));
  await act(() => form.current.submit());
  expect(setlist().items[1]).toMatchObject({ breakLabel: 'Raffle', breakSec: 900 });
});

test('a note that synced in while its form was open is kept when the form replaces it', async () => {
  const { client, id, setlist } = await openGig();
  const form = mountHook(client, () => useNoteForm(id, setlist().items[0], () => undefined));
  await saveItemForm(client, id, setlist().items[0], { note: 'Drums start' });
  expect(setlist().notes).toBe('');
  act(() => form.current.field('note').onChangeText('Bass starts'));
  await act(() => form.current.submit());
  const [{ note, songTitle }] = setlist().items;
  expect([note, setlist().notes]).toEqual(['Bass starts', `Conflict copy\n${songTitle} (Drums start)`]);
});
