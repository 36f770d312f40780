import { sql } from 'kysely';
import { accountStore } from './db/accountStore';
import { attemptStore } from './db/attemptStore';
import { openDatabase } from './db/connect';
import { fileIndex } from './db/fileIndex';
import { recordStore } from './db/recordStore';
import { tokenStore } from './db/tokenStore';
import { checkMediaFolder, openMediaFolder } from './files/mediaFolder';
import { blame } from './settings';
import type { Stores } from './stores';

export interface StoreAddresses {
  databaseUrl: string;
  mediaDir: string;
}

/** The real stores: PostgreSQL, migrated, and the media folder. */
export async function openStores({
  databaseUrl,
  mediaDir,
}: StoreAddresses): Promise<Stores & { close: () => Promise<void> }> {
  const media = await openMediaFolder(mediaDir).catch(blame('Cannot write to the folder at MEDIA_DIR'));
  const db = await openDatabase(databaseUrl).catch(
    blame('Cannot open the PostgreSQL database at DATABASE_URL'),
  );
  return {
    accounts: accountStore(db),
    tokens: tokenStore(db),
    attempts: attemptStore(db),
    records: recordStore(db),
    files: fileIndex(db),
    media,
    check: async () => void (await Promise.all([sql`select 1`.execute(db), checkMediaFolder(mediaDir)])),
    close: () => db.destroy(),
  };
}
