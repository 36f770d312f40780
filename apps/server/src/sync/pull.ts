import type { PullPage, PullQuery, PushAnswer } from '@downstage/core/api';
import { RECORD_KINDS } from '@downstage/core/records';
import type { Context } from '../context';
import { answerWith, recordsIn } from './rows';

const DELETION_TYPES = { songs: 'song', setlists: 'setlist', attachments: 'attachment' } as const;

const deletionsIn = (records: PushAnswer): PullPage['deletions'] =>
  RECORD_KINDS.flatMap((kind) =>
    records[kind].flatMap(({ id, deleted, updatedAt }) =>
      deleted && updatedAt ? [{ type: DELETION_TYPES[kind], id, updatedAt }] : [],
    ),
  );

export async function pullPage(
  { stores, limits }: Context,
  ownerId: string,
  { since, limit = Infinity }: PullQuery,
): Promise<PullPage> {
  const sinceStamp = since ? Date.parse(since) : 0;
  const size = { ...limits.page, rows: Math.min(limit, limits.page.rows) };
  const { rows, more } = await stores.records.changedAfter(ownerId, sinceStamp, size);
  const records = answerWith(recordsIn(rows), ownerId);
  const cursor = new Date(rows.at(-1)?.stamp ?? sinceStamp).toISOString();
  return { ...records, deletions: deletionsIn(records), cursor, more };
}
