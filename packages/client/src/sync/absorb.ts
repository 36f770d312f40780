import {
  mergeRecords,
  RECORD_KINDS,
  sameVersion,
  type RecordKind,
  type RecordOf,
  type RecordSet,
} from '@downstage/core/records';
import { PENDING } from '../library/editing';
import type { Found, Stored, StoredSet, SyncMark } from '../storage';

const SYNCED: SyncMark = { syncState: 'synced', syncMessage: null };

const perKind = (list: <Kind extends RecordKind>(kind: Kind) => Stored<Kind>[]): StoredSet => ({
  songs: list('songs'),
  setlists: list('setlists'),
  attachments: list('attachments'),
});

export const idsOf = (records: RecordSet) =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, records[kind].map(({ id }) => id)]));

export const countIn = (lists: Record<RecordKind, readonly unknown[]>) =>
  RECORD_KINDS.reduce((count, kind) => count + lists[kind].length, 0);

function absorbOne<Kind extends RecordKind>(
  kind: Kind,
  local: Stored<Kind> | undefined,
  remote: RecordOf<Kind>,
): Stored<Kind>[] {
  if (!local) return [{ ...remote, ...SYNCED }];
  if (sameVersion(kind, local, remote)) return local.syncState === 'synced' ? [] : [{ ...local, ...SYNCED }];
  const merged = mergeRecords(kind, local, remote);
  if (sameVersion(kind, merged, remote)) return [{ ...merged, ...SYNCED }];
  // A refused record stays refused until something in it changes.
  const keepsItsMark = local.syncState !== 'synced' && sameVersion(kind, merged, local);
  return keepsItsMark ? [] : [{ ...merged, ...PENDING }];
}

/** What to store once the server's versions are merged in. A record is synced only when it equals the server's. */
export const absorb = (found: Found, remote: RecordSet): StoredSet =>
  perKind((kind) => remote[kind].flatMap((record) => absorbOne(kind, found[kind].get(record.id), record)));
