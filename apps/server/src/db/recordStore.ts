import { sql } from 'kysely';
import type { RecordRow, RecordStore } from '../stores';
import { anyOf } from './anyOf';
import type { Database } from './tables';

const COLUMNS = ['kind', 'id', 'stamp', 'json'] as const;
/** PostgreSQL takes 65,535 parameters in a statement. */
const ROWS_PER_STATEMENT = 2000;

const rowsOf = (db: Database, ownerId: string) =>
  db.selectFrom('records').select(COLUMNS).where('ownerId', '=', ownerId);

async function upsert(db: Database, ownerId: string, rows: RecordRow[]) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db
      .insertInto('records')
      .values(rows.slice(start, start + ROWS_PER_STATEMENT).map((row) => ({ ...row, ownerId })))
      .onConflict((conflict) =>
        conflict
          .columns(['ownerId', 'id', 'kind'])
          .doUpdateSet(({ ref }) => ({ stamp: ref('excluded.stamp'), json: ref('excluded.json') })),
      )
      .execute();
  }
}

export const recordStore = (db: Database): RecordStore => ({
  update: (ownerId, ids, decide) =>
    db.transaction().execute(async (transaction) => {
      // With this lock an account's stamps commit in order, so a cursor never passes one still to come.
      const totals = await transaction
        .selectFrom('accounts')
        .select(['lastStamp', 'libraryBytes'])
        .where('id', '=', ownerId)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (!totals) return undefined;

      const rows = await rowsOf(transaction, ownerId).where('id', '=', anyOf(ids)).execute();
      const decision = decide({ rows, totals });
      if (decision.rows.length > 0) {
        await upsert(transaction, ownerId, decision.rows);
        await transaction.updateTable('accounts').set(decision.totals).where('id', '=', ownerId).execute();
      }
      return decision;
    }),

  async changedAfter(ownerId, stamp, limit) {
    const next = rowsOf(db, ownerId)
      .where('stamp', '>', stamp)
      .orderBy('stamp')
      .limit(limit.rows + 1);
    const measured = db
      .selectFrom(next.as('next'))
      .select([
        ...COLUMNS,
        sql<number>`sum(octet_length(json)) over (order by stamp) - octet_length(json)`.as('bytesBefore'),
        sql<boolean>`lead(stamp) over (order by stamp) is not null`.as('isFollowed'),
      ]);
    const rows = await db
      .selectFrom(measured.as('measured'))
      .select([...COLUMNS, 'isFollowed'])
      .where('bytesBefore', '<', limit.bytes)
      .orderBy('stamp')
      .limit(limit.rows)
      .execute();
    return { rows, more: rows.at(-1)?.isFollowed ?? false };
  },

  list(ownerId, kind, ids) {
    const all = rowsOf(db, ownerId).where('kind', '=', kind);
    return (ids ? all.where('id', '=', anyOf(ids)) : all).execute();
  },
});
