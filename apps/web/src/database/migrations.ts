import { openDB } from 'idb';
import type { Database, LibrarySchema, WholeTransaction } from './schema';

type Migration = (database: Database, upgrading: WholeTransaction<'versionchange'>) => void;

/** Migration N is entry N - 1, and leaves the store in format N. Add new ones at the end and never edit old ones. */
const MIGRATIONS: Migration[] = [
  (database) => {
    for (const kind of ['setlists', 'attachments'] as const) {
      database.createObjectStore(kind, { keyPath: 'id' }).createIndex('bySyncState', 'syncState');
    }
    for (const name of ['shelves', 'songs', 'songSummaries', 'songSearch', 'account'] as const) {
      database.createObjectStore(name);
    }
  },
];

/** `onLost` is told when a newer tab takes the database, or the browser clears it. */
export async function openMigrated(name: string, onLost: () => void): Promise<Database> {
  const database = await openDB<LibrarySchema>(name, MIGRATIONS.length, {
    upgrade(upgraded, format, _newFormat, upgrading) {
      for (const migrate of MIGRATIONS.slice(format)) migrate(upgraded, upgrading);
    },
    blocking() {
      database.close();
      onLost();
    },
    terminated: onLost,
  }).catch((error: Error) => {
    if (error.name !== 'VersionError') throw error;
    throw new Error('This library was saved by a newer Downstage. Reload the page to open it.', {
      cause: error,
    });
  });
  return database;
}
