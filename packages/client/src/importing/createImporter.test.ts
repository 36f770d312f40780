import { expect, it } from 'vitest';
import { createTestDevice, pickedFile } from '../../../../test/support/testClient';
import { exportLibrary } from '../exporting/exportLibrary';
import { addRecord, changeRecords } from '../library';
import { createImporter } from './createImporter';

const csv = (text) => pickedFile('songs.csv', text);
const manySongs = (count) =>
  csv(`title\n${Array.from({ length: count }, (_, index) => `Song ${index}\n`).join('')}`);

async function setUp() {
  const device = await createTestDevice();
  const client = await device.launch();
  const importer = createImporter(client);
  async function storedSongs() {
    const { library } = await device.launch();
    const songs = await library.readSongs((await library.settled()).catalogue.map(({ id }) => id));
    return songs.sort((one, other) => one.title.localeCompare(other.title));
  }
  return { device, ...client, importer, state: importer.store.getState, storedSongs };
}

it('writes nothing before the confirmation, and then once', async () => {
  const { importer, state, storedSongs } = await setUp();
  await importer.start([csv('title,key\nTin Roof,G\n,C\nSpare Key,Bm\n')]);
  expect(state().job).toMatchObject({
    source: 'csv',
    rowsTotal: 3,
    rowsOk: 2,
    errors: ['songs.csv · Line 3: This row has no title.'],
    state: 'preview',
  });
  expect(await storedSongs()).toEqual([]);

  expect(await Promise.all([importer.confirm(), importer.confirm()])).toEqual([true, false]);
  expect(await importer.confirm()).toBe(false);
  expect(state()).toMatchObject({ job: { state: 'done' }, progress: 1 });
  expect(await storedSongs()).toMatchObject([
    { title: 'Spare Key', syncState: 'pending' },
    { title: 'Tin Roof', key: 'G' },
  ]);
});

it('stores nothing when the device fails halfway, and all of it on another try', async () => {
  const { device, importer, state, storedSongs } = await setUp();
  await importer.start([manySongs(900)]);
  device.sql.failWhen = (sql) => sql.startsWith('INSERT') && state().progress > 0.4;
  expect(await importer.confirm()).toBe(false);
  expect(state()).toMatchObject({
    job: { state: 'failed' },
    failure: expect.stringContaining('Nothing was imported'),
  });

  device.sql.failWhen = null;
  expect(await storedSongs()).toEqual([]);
  expect(await importer.confirm()).toBe(true);
  expect(await storedSongs()).toHaveLength(900);
});

it('previews the latest mapping', async () => {
  const { importer, state } = await setUp();
  await importer.start([csv('title,artist,notes\nOne,Two,Three\n')]);
  await Promise.all([1, 2].map((title) => importer.remap(0, { hasHeadings: true, columns: { title } })));
  expect(state().plan.songs).toMatchObject([{ song: { title: 'Three', artist: null } }]);
});

it('forgets a job that is closed while it is read', async () => {
  const { importer, state } = await setUp();
  const reading = importer.start([manySongs(10)]);
  importer.close();
  await reading;
  expect(state()).toMatchObject({ job: null, plan: null, failure: null });
});

it('fills in on request, and leaves alone what changed since the preview', async () => {
  const { library, importer, storedSongs } = await setUp();
  const kept = await addRecord(library, 'songs', { title: 'Kept' });
  const gone = await addRecord(library, 'songs', { title: 'Gone' });
  await importer.start([csv('title,key,tempo\nKept,G,96\nGone,A,100\n'), pickedFile('Gone.mp3', 'ID3')]);
  await changeRecords(library, 'songs', [kept.id], { key: 'D' });
  await changeRecords(library, 'songs', [gone.id], { deleted: true });
  importer.setFillsIn(true);
  await importer.confirm();
  expect(await storedSongs()).toMatchObject([{ title: 'Kept', key: 'D', tempoBpm: 96 }]);
  expect(library.store.getState().attachments.size).toBe(0);
});

it('does not count a deleted song as a duplicate', async () => {
  const { library, importer, state } = await setUp();
  await addRecord(library, 'songs', { title: 'Song 0', deleted: true });
  await importer.start([manySongs(1)]);
  expect(state().job.rowsOk).toBe(1);
});

it('keeps PDFs and MP3s on the device, attached to their songs', async () => {
  const { device, library, importer, storedSongs } = await setUp();
  await addRecord(library, 'songs', { title: 'Tin Roof', artist: 'The House Band' });
  await importer.start(
    [pickedFile('Tin Roof.mp3', 'ID3'), pickedFile('Spare Key.pdf', '%PDF-1.7')],
    'dropbox',
  );
  await importer.confirm();
  const [spareKey, tinRoof] = await storedSongs();
  const { attachments } = library.store.getState();
  expect(attachments.get(spareKey.pdfId)).toMatchObject({ songId: spareKey.id, fileName: 'Spare Key.pdf' });
  expect(attachments.get(tinRoof.audioId)).toMatchObject({ songId: tinRoof.id, kind: 'mp3' });
  expect(await device.services.files.list()).toHaveLength(2);
});

it('lists a file that cannot be opened, and reads the others', async () => {
  const { importer, state } = await setUp();
  const lost = { ...pickedFile('lost.cho', 'words'), read: () => Promise.reject(new Error('gone')) };
  await importer.start([lost, pickedFile('Tin Roof.cho', '[G]rain')]);
  expect(state().job).toMatchObject({
    rowsOk: 1,
    errors: [expect.stringContaining('lost.cho: This file could not be opened')],
  });
});

it('fails past the limits', async () => {
  const { importer, state } = await setUp();
  await importer.start([{ ...csv(''), sizeBytes: 2 ** 30 }]);
  expect(state()).toMatchObject({
    job: { state: 'failed' },
    plan: null,
    failure: expect.stringContaining('100 MB'),
  });
});

it('takes in an export of another library, without its deleted songs', async () => {
  const [from, to] = await Promise.all([setUp(), setUp()]);
  await from.importer.start([manySongs(600)]);
  await from.importer.confirm();
  await addRecord(from.library, 'songs', { title: 'Gone', deleted: true });
  const { name, text } = await exportLibrary(from.library, 'chordpro');
  await to.importer.start([pickedFile(name, text)]);
  expect(to.state().job).toMatchObject({ rowsOk: 600, rowsTotal: 600 });
});
