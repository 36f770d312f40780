import { byId, type LibraryStorage, type RecordIds, type Stored } from '@downstage/client/storage';
import { RECORD_KINDS, type RecordKind } from '@downstage/core/records';
import { createLyricSearch } from './lyricSearch';
import { openMigrated } from './migrations';
import { readLink, readPendingIds, readRecords } from './reads';
import { atomically, relink, wipe, write } from './writes';

type Changed = RecordIds | 'everything';

export async function openIndexedDbStorage(name = 'downstage-library'): Promise<LibraryStorage> {
  const watchers = new Set<(changed: Changed) => void>();
  const tellWatchers = (changed: Changed) => watchers.forEach((watcher) => watcher(changed));
  const database = await openMigrated(name, () => tellWatchers('everything'));
  const reading = () => database.transaction(database.objectStoreNames);
  const search = createLyricSearch(database);
  const refreshSearch = (changed: Changed) =>
    search.refresh(changed === 'everything' ? changed : (changed.songs ?? []));

  const otherTabs = new BroadcastChannel(name);
  otherTabs.onmessage = ({ data }: MessageEvent<Changed>) => {
    refreshSearch(data);
    tellWatchers(data);
  };

  function announce(changed: Changed) {
    refreshSearch(changed);
    otherTabs.postMessage(changed);
  }

  return {
    records: async (kind, ids) => readRecords(reading(), kind, ids),
    all: <Kind extends RecordKind>(kind: Kind) =>
      database.getAll<RecordKind>(kind) as Promise<Stored<Kind>[]>,
    summaries(limit, after) {
      const range = after && IDBKeyRange.lowerBound([after.foldedTitle, after.id], true);
      return database.getAllFromIndex('songSummaries', 'byTitle', range, limit);
    },
    songsContaining: search.songsContaining,
    pendingIds: async () => readPendingIds(reading()),
    link: async () => readLink(reading()),

    async transact({ read = {}, decide, onProgress }) {
      const written = await atomically(database, async (writing) => {
        const found = {
          songs: byId(await readRecords(writing, 'songs', read.songs)),
          setlists: byId(await readRecords(writing, 'setlists', read.setlists)),
          attachments: byId(await readRecords(writing, 'attachments', read.attachments)),
        };
        return write(writing, decide(found, await readLink(writing)), onProgress);
      });
      announce(
        Object.fromEntries(RECORD_KINDS.map((kind) => [kind, written[kind]?.map(({ id }) => id) ?? []])),
      );
      return written;
    },
    relink: (link) =>
      atomically(database, (writing) => relink(writing, link)).then(() => announce('everything')),
    wipe: () => atomically(database, wipe).then(() => announce('everything')),

    watch(listener) {
      watchers.add(listener);
      return () => watchers.delete(listener);
    },
  };
}
