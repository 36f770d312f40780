import { nitroSqlite } from '../../../../../test/native/modules/nitroSqlite';
import { openDatabase } from './database';
import { newId } from './newId';

describe('openDatabase', () => {
  test('can be tried again after a failure', async () => {
    nitroSqlite.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(openDatabase()).rejects.toThrow('unable to open');

    // A reload of the JavaScript leaves the native connection open like this.
    nitroSqlite.open('library.sqlite');
    const database = await openDatabase();
    expect(await database.run('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });

  test('binds and returns text, numbers and null', async () => {
    const database = await openDatabase();
    const rows = await database.run('SELECT ? AS title, ? AS zoom, ? AS artist', ["Café 'Ré' 🎸", 1.2, null]);
    expect(rows).toEqual([{ title: "Café 'Ré' 🎸", zoom: 1.2, artist: null }]);
  });

  test('runs statements in the order of the calls, and carries on after one fails', async () => {
    const database = await openDatabase();
    const results = await Promise.allSettled(
      [
        'CREATE TABLE notes (text)',
        "INSERT INTO notes VALUES ('kept')",
        'BEGIN',
        "INSERT INTO notes VALUES ('undone')",
        'INSERT INTO missing VALUES (1)',
        'ROLLBACK',
        'SELECT text FROM notes',
      ].map((sql) => database.run(sql)),
    );
    expect(results[4].status).toBe('rejected');
    expect(results[6].value).toEqual([{ text: 'kept' }]);
  });
});

describe('newId', () => {
  const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

  test('makes 10,000 different version 4 UUIDs', () => {
    const ids = Array.from({ length: 10_000 }, newId);
    expect(ids.filter((id) => !UUID.test(id))).toEqual([]);
    expect(new Set(ids).size).toBe(10_000);
  });

  test('works while the library is busy', async () => {
    const database = await openDatabase();
    const busy = database.run('SELECT 1');
    expect(Array.from({ length: 1000 }, newId).at(-1)).toMatch(UUID);
    await busy;
  });
});
