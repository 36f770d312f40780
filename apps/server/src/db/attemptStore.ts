import { sql } from 'kysely';
import type { AttemptStore } from '../stores';
import type { Database } from './tables';

export const attemptStore = (db: Database): AttemptStore => ({
  count: (key, now, windowMs) =>
    db
      .insertInto('attempts')
      .values({ key, count: 1, endsAt: now + windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when attempts.ends_at > ${now} then attempts.count + 1 else 1 end`,
          endsAt: sql`case when attempts.ends_at > ${now} then attempts.ends_at else excluded.ends_at end`,
        }),
      )
      .returning(['count', 'endsAt'])
      .executeTakeFirstOrThrow(),

  running: (key, now) =>
    db
      .selectFrom('attempts')
      .select(['count', 'endsAt'])
      .where('key', '=', key)
      .where('endsAt', '>', now)
      .executeTakeFirst(),

  async removeEnded(now) {
    await db.deleteFrom('attempts').where('endsAt', '<=', now).execute();
  },
});
