import { fromWire, type Push, type PushAnswer } from '@downstage/core/api';
import {
  byId,
  mergeRecords,
  RECORD_KINDS,
  sameVersion,
  type RecordKind,
  type RecordOf,
  type RecordSet,
} from '@downstage/core/records';
import { signedOut } from '../auth/tokens';
import type { Context } from '../context';
import type { LibraryPart, RecordRow } from '../stores';
import { completePush } from './plainPushes';
import { refusal } from './refusals';
import { answerWith, recordsIn } from './rows';

const LIBRARY_FULL = 'Your account has no room for more songs and setlists.';

/** The pushed records, and the songs whose titles the pushed items lack. */
const idsToRead = (push: Push) => [
  ...RECORD_KINDS.flatMap((kind) => push[kind]?.map(({ id }) => id) ?? []),
  ...(push.items ?? []).flatMap(({ songId, songTitle }) =>
    songId && songTitle === undefined ? [songId] : [],
  ),
];

/** Merges a push into what is stored. Only a record that ends up different gets a row, and so a new stamp. */
function merge(push: Push, found: LibraryPart, now: number): { merged: RecordSet; rows: RecordRow[] } {
  const stored = recordsIn(found.rows);
  const pushed = fromWire(completePush(push, stored), now);
  const firstStamp = Math.max(now, found.totals.lastStamp + 1);
  const rows: RecordRow[] = [];

  function mergeKind<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[] {
    const before = byId<RecordOf<Kind>>(stored[kind]);
    const after = new Map<string, RecordOf<Kind>>();
    for (const record of pushed[kind]) {
      const known = after.get(record.id) ?? before.get(record.id) ?? record;
      after.set(record.id, mergeRecords<Kind>(kind, known, record));
    }
    for (const [id, record] of after) {
      const known = before.get(id);
      if (known && sameVersion(kind, known, record)) continue;
      rows.push({ kind, id, stamp: firstStamp + rows.length, json: JSON.stringify(record) });
    }
    return [...after.values()];
  }

  const merged = {
    songs: mergeKind('songs'),
    setlists: mergeKind('setlists'),
    attachments: mergeKind('attachments'),
  };
  return { merged, rows };
}

/** A full library refuses only the records that grow, so that it can still be trimmed. */
function libraryBytesWith(rows: RecordRow[], found: LibraryPart, limit: number): number {
  const bytesBefore = new Map(found.rows.map((row) => [row.kind + row.id, Buffer.byteLength(row.json)]));
  const growths = rows.map(({ kind, id, json }) => ({
    id,
    bytes: Buffer.byteLength(json) - (bytesBefore.get(kind + id) ?? 0),
  }));
  const total = growths.reduce((sum, { bytes }) => sum + bytes, found.totals.libraryBytes);
  const grown = growths.filter(({ bytes }) => bytes > 0);
  if (total > limit && grown.length > 0)
    throw refusal(grown.map(({ id }) => ({ id, message: LIBRARY_FULL })));
  return total;
}

export async function applyPush(
  { stores, limits, now }: Context,
  ownerId: string,
  push: Push,
): Promise<PushAnswer> {
  const decision = await stores.records.update(ownerId, idsToRead(push), (found) => {
    const { merged, rows } = merge(push, found, now());
    const lastStamp = rows.at(-1)?.stamp ?? found.totals.lastStamp;
    return {
      merged,
      rows,
      totals: { lastStamp, libraryBytes: libraryBytesWith(rows, found, limits.libraryBytes) },
    };
  });
  if (!decision) throw signedOut();
  return answerWith(decision.merged, ownerId);
}
