import type { Stored } from '@downstage/client/storage';
import type { RecordKind } from '@downstage/core/records';
import { requestEach } from './requestEach';
import type { WholeTransaction } from './schema';

type Reading = WholeTransaction<'readonly' | 'readwrite'>;

export async function readRecords<Kind extends RecordKind>(
  reading: Reading,
  kind: Kind,
  ids: readonly string[] = [],
) {
  const found = await requestEach(reading, kind, [...new Set(ids)], (store, id) => store.get(id));
  return found.filter((record) => record !== undefined) as Stored<Kind>[];
}

export async function readPendingIds(reading: Reading) {
  const pending = (kind: RecordKind) => reading.objectStore(kind).index('bySyncState').getAllKeys('pending');
  return {
    songs: await pending('songs'),
    setlists: await pending('setlists'),
    attachments: await pending('attachments'),
  };
}

export const readLink = async (reading: Reading) =>
  (await reading.objectStore('account').get('link')) ?? null;
