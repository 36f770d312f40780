import type { FileIndex } from '../stores';
import { anyOf } from './anyOf';
import type { Database } from './tables';

export const fileIndex = (db: Database): FileIndex => ({
  async add(entry) {
    await db.insertInto('files').values(entry).execute();
  },

  find: (key) => db.selectFrom('files').selectAll().where('key', '=', key).executeTakeFirst(),

  async change(keys, values) {
    if (keys.length > 0) await db.updateTable('files').set(values).where('key', '=', anyOf(keys)).execute();
  },

  async remove(key) {
    await db.deleteFrom('files').where('key', '=', key).execute();
  },

  async owners() {
    const rows = await db.selectFrom('files').select('ownerId').distinct().execute();
    return rows.flatMap(({ ownerId }) => ownerId ?? []);
  },

  ownedBy: (ownerId) =>
    db
      .selectFrom('files')
      .selectAll()
      .where('ownerId', ownerId === null ? 'is' : '=', ownerId)
      .execute(),
});
