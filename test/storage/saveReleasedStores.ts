/** Run once when a stored format changes: npx tsx test/storage/saveReleasedStores.ts <release> */
import 'fake-indexeddb/auto';
import { PENDING } from '@downstage/client/library';
import { editRecord, mergeRecords } from '@downstage/core/records';
import { openDB } from 'idb';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openSqliteStorage } from '../../apps/mobile/src/database/openSqliteStorage';
import { openIndexedDbStorage } from '../../apps/web/src/database/openIndexedDbStorage';
import { buildLibrary } from '../../dev/samples/library';
import { openMemorySqlite } from '../support/memorySqlite';

const SYNCED = { syncState: 'synced', syncMessage: null };
const MARKS = [
  SYNCED,
  PENDING,
  { syncState: 'conflict', syncMessage: 'Tempo must be from 20 to 300 BPM.' },
  SYNCED,
];

function everyKindOfRecord() {
  const viewing = { transpose: 3, pickedKey: 'F', capo: 1 };
  const files = {
    mp3: { name: 'Low Tide.mp3', sizeBytes: 4096 },
    pdf: { name: 'Low Tide.pdf', sizeBytes: 2048 },
  };
  const { records } = buildLibrary({
    songs: [
      {
        title: 'Low Tide',
        artist: 'The House Band',
        key: 'D',
        tempoBpm: 96,
        durationSec: 210,
        notes: 'Count in',
        zoomScale: 1.2,
        scrollSpeed: 2,
        ...viewing,
        ...files,
      },
      { title: 'Été 🎸', lyrics: "{key: Bb}\n[Bb]C'est l'été\nשלום 桜" },
      { title: 'Too Quick', tempoBpm: 999 },
      { title: 'Dropped', lyrics: 'Still here', deleted: true },
    ],
    setlists: [
      {
        name: 'Friday Gig',
        gigDate: '2027-01-08',
        venue: 'The Boathouse',
        notes: 'Side door',
        startTime: '20:30',
        gapSec: 30,
        setTargetSec: 2700,
        items: [
          { song: 'Low Tide', note: 'Drums start', ...viewing },
          'Dropped',
          { break: 'Interval', breakSec: 600, setTargetSec: 1800 },
          'Été 🎸',
        ],
      },
    ],
  });
  const rival = (lyrics) =>
    editRecord('songs', records.songs[0], { lyrics }, { writer: lyrics, now: Date.now() });
  records.songs[0] = mergeRecords('songs', rival('[D]One way'), rival('[D]The other'));
  const marked = (list) => list.map((record, index) => ({ ...record, ...MARKS[index] }));
  const user = { id: crypto.randomUUID(), email: 'singer@example.com', createdAt: new Date().toISOString() };
  const link = { user, serverUrl: 'https://songs.example.com', cursor: user.createdAt, signInId: null };
  return {
    songs: marked(records.songs),
    setlists: marked(records.setlists),
    attachments: marked(records.attachments),
    link,
  };
}

async function dumpSqlite(contents) {
  const sql = await openMemorySqlite();
  await (await openSqliteStorage(sql)).transact({ decide: () => contents });
  const quoted = (value) => sql.database.selectValue('SELECT quote(?)', [value]);
  const statements = [`PRAGMA user_version = ${sql.database.selectValue('PRAGMA user_version')}`];
  for (const { type, name, sql: definition } of await sql.run(
    'SELECT * FROM sqlite_schema WHERE sql NOT NULL',
  )) {
    const rows = type === 'table' ? await sql.run(`SELECT * FROM ${name}`) : [];
    statements.push(
      definition,
      ...rows.map((row) => `INSERT INTO ${name} VALUES (${Object.values(row).map(quoted)})`),
    );
  }
  return `${statements.join(';\n')};\n`;
}

async function dumpIndexedDb(contents) {
  await (await openIndexedDbStorage('dumped')).transact({ decide: () => contents });
  const database = await openDB('dumped');
  const stores = [...database.objectStoreNames].map(async (name) => {
    const { store } = database.transaction(name);
    const indexes = Object.fromEntries(
      [...store.indexNames].map((index) => [index, store.index(index).keyPath]),
    );
    return {
      name,
      keyPath: store.keyPath,
      indexes,
      keys: await store.getAllKeys(),
      values: await store.getAll(),
    };
  });
  return JSON.stringify({ version: database.version, stores: await Promise.all(stores) });
}

const [release] = process.argv.slice(2);
if (!release) throw new Error('Name the release, such as 1.1.');
const folder = join(import.meta.dirname, `../fixtures/library-${release}`);
const contents = everyKindOfRecord();
await mkdir(folder);
await writeFile(join(folder, 'contents.json'), JSON.stringify(contents));
await writeFile(join(folder, 'device.sql'), await dumpSqlite(contents));
await writeFile(join(folder, 'browser.json'), await dumpIndexedDb(contents));
process.exit();
