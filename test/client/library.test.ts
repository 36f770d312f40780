import { addRecord, changeRecords, newRecord } from '@downstage/client/library';
import { saveSong } from '@downstage/client/songs';
import { StorageError } from '@downstage/client/storage';
import { expect, it, vi } from 'vitest';
import { openSqliteStorage } from '../../apps/mobile/src/database/openSqliteStorage';
import { createTestDevice, pickedFile } from '../support/testClient';

async function deviceWithSongs(count, overrides = {}) {
  const device = await createTestDevice(overrides);
  const client = await device.launch();
  const songs = Array.from({ length: count }, (_, index) =>
    newRecord(client.library, 'songs', { title: `Song ${index}` }),
  );
  await client.library.commit({ decide: () => ({ songs }) });
  return { device, client, library: client.library, songs };
}

it.each([0, 60, 2060, 2500])('loads all of %i songs after a restart', async (count) => {
  const { device } = await deviceWithSongs(count);
  const { complete, catalogue } = await (await device.launch()).library.settled();
  expect([complete, catalogue.length]).toEqual([true, count]);
});

it('changes neither memory nor disk when a save fails, and saves once there is room', async () => {
  const { device, library } = await deviceWithSongs(0);
  device.sql.failWhen = (sql) => sql === 'COMMIT';
  await expect(addRecord(library, 'songs', { title: 'Lost?' })).rejects.toBeInstanceOf(StorageError);
  expect(library.store.getState().songs.size).toBe(0);

  device.sql.failWhen = null;
  await addRecord(library, 'songs', { title: 'Kept' });
  const { songs } = await (await device.launch()).library.settled();
  expect([...songs.values()].map(({ title }) => title)).toEqual(['Kept']);
});

it('reports a library that is only partly readable', async () => {
  const { device } = await deviceWithSongs(100);
  await device.sql.run(`UPDATE song_summaries SET record = '{' WHERE folded_title = 'song 99'`);
  const { library } = await device.launch();
  await vi.waitFor(() => expect(library.store.getState().unreadable).toBeInstanceOf(Error));
});

it('refuses a database from a newer release', async () => {
  const { device } = await deviceWithSongs(1);
  await device.sql.run('PRAGMA user_version = 999');
  await expect(openSqliteStorage(device.sql)).rejects.toThrow('newer Downstage');
});

it('does not reorder the catalogue for a zoom tap', async () => {
  const { library, songs } = await deviceWithSongs(3);
  const { catalogue } = library.store.getState();
  await changeRecords(library, 'songs', [songs[0].id], { zoomScale: 1.1 });
  expect(library.store.getState().catalogue).toBe(catalogue);
});

it('removes a replaced file from the device a day later, and keeps the new one', async () => {
  let now = Date.now();
  const { device, client, library, songs } = await deviceWithSongs(1, { now: () => now });
  const attach = async (name) => {
    const [song] = await library.readSongs([songs[0].id]);
    await saveSong(client, song, {}, { pdf: pickedFile(name, `%PDF- ${name}`) });
  };
  await attach('old.pdf');
  await attach('new.pdf');

  await device.launch();
  await vi.waitFor(async () => expect(await device.services.preferences.get('strayFiles')).toContain('.pdf'));
  now += 25 * 3600_000;
  await device.launch();
  const texts = () =>
    [...device.services.files.contents.values()].map((bytes) => Buffer.from(bytes).toString());
  await vi.waitFor(() => expect(texts()).toEqual(['%PDF- new.pdf']));
});
