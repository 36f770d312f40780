import type { TokenStore } from '../stores';
import type { Database } from './tables';

export const tokenStore = (db: Database): TokenStore => ({
  add: (token, checkedPasswordHash) =>
    db.transaction().execute(async (transaction) => {
      // The lock makes a change of password either come first, or wait and remove this token.
      const account = await transaction
        .selectFrom('accounts')
        .select('id')
        .where('id', '=', token.accountId)
        .where('passwordHash', '=', checkedPasswordHash)
        .forShare()
        .executeTakeFirst();
      if (account) await transaction.insertInto('tokens').values(token).execute();
      return account !== undefined;
    }),

  find: (hash) => db.selectFrom('tokens').selectAll().where('hash', '=', hash).executeTakeFirst(),

  async touch(hash, usedAt) {
    await db.updateTable('tokens').set({ usedAt }).where('hash', '=', hash).execute();
  },

  async remove(hash) {
    await db.deleteFrom('tokens').where('hash', '=', hash).execute();
  },

  async removeUnusedSince(time) {
    await db.deleteFrom('tokens').where('usedAt', '<', time).execute();
  },

  async removeAll() {
    const { numDeletedRows } = await db.deleteFrom('tokens').executeTakeFirst();
    return Number(numDeletedRows);
  },
});
