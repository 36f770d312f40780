import 'fake-indexeddb/auto';
import { openDB } from 'idb';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { openSqliteStorage } from '../../apps/mobile/src/database/openSqliteStorage';
import { openIndexedDbStorage } from '../../apps/web/src/database/openIndexedDbStorage';
import { openMemorySqlite } from '../support/memorySqlite';

const FIXTURES = join(import.meta.dirname, '../fixtures');
const RELEASES = readdirSync(FIXTURES).filter((name) => name.startsWith('library-'));
const read = (release, file) => readFileSync(join(FIXTURES, release, file), 'utf8');

async function openDeviceDatabase(release) {
  const sql = await openMemorySqlite();
  sql.database.exec(read(release, 'device.sql'));
  return openSqliteStorage(sql);
}

async function openBrowserStore(release) {
  const { version, stores } = JSON.parse(read(release, 'browser.json'));
  const database = await openDB(release, version, {
    upgrade(created) {
      for (const { name, keyPath, indexes, keys, values } of stores) {
        const store = created.createObjectStore(name, { keyPath });
        for (const index of Object.entries(indexes)) store.createIndex(...index);
        values.forEach((value, row) => store.put(value, keyPath ? undefined : keys[row]));
      }
    },
  });
  database.close();
  return openIndexedDbStorage(release);
}

describe.each([
  ['device database', openDeviceDatabase],
  ['browser store', openBrowserStore],
])('a released %s', (_, open) => {
  it.each(RELEASES)('from %s opens whole after every migration', async (release) => {
    const storage = await open(release);
    const { link, ...records } = JSON.parse(read(release, 'contents.json'));

    expect(await storage.link()).toEqual(link);
    for (const [kind, list] of Object.entries(records)) {
      for (const record of list) expect(await storage.records(kind, [record.id])).toMatchObject([record]);
    }
    expect((await storage.summaries(10)).map(({ title }) => title)).toEqual([
      'Dropped',
      'Été 🎸',
      'Low Tide',
      'Too Quick',
    ]);
    expect(await storage.songsContaining('cest lete')).toEqual([records.songs[1].id]);
    expect((await storage.pendingIds()).songs).toEqual([records.songs[1].id]);
  });
});
