import type { AccountLink, StoredSummary, SyncMark } from '@downstage/client/storage';
import type { RecordKind } from '@downstage/core/records';
import type { DBSchema, IDBPDatabase, IDBPTransaction, StoreNames } from 'idb';

type RecordStores = Record<
  RecordKind,
  { key: string; value: { id: string } & SyncMark; indexes: { bySyncState: string } }
>;

export interface LibrarySchema extends DBSchema, RecordStores {
  songSummaries: { key: string; value: StoredSummary; indexes: { byTitle: [string, string] } };
  songSearch: { key: string; value: { id: string; text: string } };
  account: { key: 'link'; value: AccountLink | null };
}

export type Database = IDBPDatabase<LibrarySchema>;

/** A transaction over every store. */
export type WholeTransaction<Mode extends IDBTransactionMode = 'readwrite'> = IDBPTransaction<
  LibrarySchema,
  ArrayLike<StoreNames<LibrarySchema>>,
  Mode
>;
