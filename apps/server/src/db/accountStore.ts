import type { AccountStore } from '../stores';
import type { Database } from './tables';

export const accountStore = (db: Database): AccountStore => ({
  async add(account) {
    const added = await db
      .insertInto('accounts')
      .values(account)
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    return added !== undefined;
  },

  find: (by, value) =>
    db
      .selectFrom('accounts')
      .select(['id', 'email', 'passwordHash', 'createdAt'])
      .where(by, '=', value)
      .executeTakeFirst(),

  setPassword: (id, passwordHash, keptTokenHash = '') =>
    db.transaction().execute(async (transaction) => {
      await transaction.updateTable('accounts').set({ passwordHash }).where('id', '=', id).execute();
      await transaction
        .deleteFrom('tokens')
        .where('accountId', '=', id)
        .where('hash', '!=', keptTokenHash)
        .execute();
    }),

  async remove(id) {
    await db.deleteFrom('accounts').where('id', '=', id).execute();
  },
});
