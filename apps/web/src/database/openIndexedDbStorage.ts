import {
  asWritten,
  createLyricSearch,
  readFound,
  type IndexedSong,
  type LibraryStorage,
  type RecordIds,
  type Stored,
  type StoredSummary,
} from '@downstage/client/storage';
import { byTitle } from '@downstage/core/library';
import { RECORD_KINDS } from '@downstage/core/records';
import { openMigrated } from './migrations';
import { readLink, readPendingIds, readRecords, readSummaries } from './reads';
import type { LooseKind } from './schema';
import { readSearchEntries } from './shelves';
import { atomically, relink, wipe, write } from './writes';

type Changed = RecordIds | 'everything';

export async function openIndexedDbStorage(name = 'downstage-library'): Promise<LibraryStorage> {
  const watchers = new Set<(changed: Changed) => void>();
  const tellWatchers = (changed: Changed) => watchers.forEach((watcher) => watcher(changed));
  const database = await openMigrated(name, () => tellWatchers('everything'));
  const reading = () => database.transaction(database.objectStoreNames);
  const search = createLyricSearch(async () => readSearchEntries(reading()));
  /** Read with the first page of summaries, and kept for the pages that follow it. */
  let listing: StoredSummary[] = [];

  const otherTabs = new BroadcastChannel(name);
  otherTabs.onmessage = ({ data }: MessageEvent<Changed>) => {
    if (data === 'everything' || data.songs?.length) search.noteChanged('unknown');
    tellWatchers(data);
  };

  function announce(changed: Changed, songs: IndexedSong[] | 'unknown' = 'unknown') {
    search.noteChanged(songs);
    otherTabs.postMessage(changed);
  }

  return {
    records: async (kind, ids) => readRecords(reading(), kind, ids),
    all: <Kind extends LooseKind>(kind: Kind) => database.getAll<LooseKind>(kind) as Promise<Stored<Kind>[]>,
    async summaries(limit, after) {
      if (!after) listing = await readSummaries(reading());
      return listing.filter((summary) => !after || byTitle(summary, after) > 0).slice(0, limit);
    },
    songsContaining: search.songsContaining,
    pendingIds: async () => readPendingIds(reading()),
    link: async () => readLink(reading()),
    async transact({ read = {}, decide, onProgress }) {
      const { writes, indexed } = await atomically(database, async (writing) => {
        const found = await readFound(read, (kind, ids) => readRecords(writing, kind, ids));
        return write(writing, decide(found, await readLink(writing)), onProgress);
      });
      const ids = RECORD_KINDS.map((kind) => [kind, writes[kind]?.map(({ id }) => id) ?? []]);
      announce(Object.fromEntries(ids), indexed);
      return asWritten(writes, indexed);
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
