import type { Stored } from '@downstage/client/storage';
import { byTitle } from '@downstage/core/library';
import type { RecordKind } from '@downstage/core/records';
import type { LooseKind, Reading } from './schema';
import { readSongs } from './shelves';

async function readLoose(reading: Reading, kind: LooseKind, ids: readonly string[] = []) {
  const found = await Promise.all([...new Set(ids)].map((id) => reading.objectStore(kind).get(id)));
  return found.filter((record) => record !== undefined);
}

export const readRecords = <Kind extends RecordKind>(reading: Reading, kind: Kind, ids?: readonly string[]) =>
  (kind === 'songs' ? readSongs(reading, ids) : readLoose(reading, kind, ids)) as Promise<Stored<Kind>[]>;

export const readSummaries = async (reading: Reading) =>
  (await reading.objectStore('songSummaries').getAll()).flat().sort(byTitle);

export async function readPendingIds(reading: Reading) {
  const pending = (kind: LooseKind) => reading.objectStore(kind).index('bySyncState').getAllKeys('pending');
  return {
    songs: (await reading.objectStore('shelves').getAll()).flatMap(({ pendingIds }) => pendingIds),
    setlists: await pending('setlists'),
    attachments: await pending('attachments'),
  };
}

export const readLink = async (reading: Reading) =>
  (await reading.objectStore('account').get('link')) ?? null;
