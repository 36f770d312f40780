import type { AccountLink, StoredSummary, SyncMark } from '@downstage/client/storage';
import type { DBSchema, IDBPDatabase, IDBPTransaction, StoreNames } from 'idb';

/** Kept one to a value. Songs are too many for that: see `shelves.ts`. */
export const LOOSE_KINDS = ['setlists', 'attachments'] as const;
export type LooseKind = (typeof LOOSE_KINDS)[number];

type LooseStores = Record<
  LooseKind,
  { key: string; value: { id: string } & SyncMark; indexes: { bySyncState: string } }
>;

export interface LibrarySchema extends DBSchema, LooseStores {
  /** These four are keyed by shelf number, and list a shelf's songs in the same order. */
  shelves: { key: number; value: { ids: string[]; pendingIds: string[] } };
  /** As JSON, so that reading one song does not rebuild its neighbours. */
  songs: { key: number; value: string[] };
  songSummaries: { key: number; value: StoredSummary[] };
  songSearch: { key: number; value: string[] };
  account: { key: 'link'; value: AccountLink | null };
}

export type Database = IDBPDatabase<LibrarySchema>;

/** A transaction over every store. */
export type WholeTransaction<Mode extends IDBTransactionMode> = IDBPTransaction<
  LibrarySchema,
  ArrayLike<StoreNames<LibrarySchema>>,
  Mode
>;
export type Reading = WholeTransaction<'readonly' | 'readwrite'>;
export type Writing = WholeTransaction<'readwrite'>;
