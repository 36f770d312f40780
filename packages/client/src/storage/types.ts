import type { User } from '@downstage/core/api';
import type { SongSummary } from '@downstage/core/library';
import type { RecordKind, RecordOf } from '@downstage/core/records';
import type { Unsubscribe } from '../services';

/** Where a record stands with the server. Without an account, `pending` is shown as `local`. */
export interface SyncMark {
  syncState: 'pending' | 'synced' | 'conflict';
  /** Why the server refused the record, while its state is `conflict`. */
  syncMessage: string | null;
}

export type Stored<Kind extends RecordKind> = RecordOf<Kind> & SyncMark;
export type StoredSet = { [Kind in RecordKind]: Stored<Kind>[] };
export type StoredSummary = SongSummary & SyncMark;

export type RecordIds = { [Kind in RecordKind]?: readonly string[] };

/** The account that this library belongs to, and how far it has pulled. */
export interface AccountLink {
  user: User;
  serverUrl: string;
  cursor: string | null;
  /** New at each sign-in and null once signed out, so that a late answer cannot land in the wrong library. */
  signInId: string | null;
}

/** The records that a transaction asked for, as they stand inside it. Unknown ids are absent. */
export type Found = { [Kind in RecordKind]: ReadonlyMap<string, Stored<Kind>> };

export interface Writes extends Partial<StoredSet> {
  /** Absent leaves the link as it is. */
  link?: AccountLink | null;
}

/** What a transaction stored. `summaries` has one entry for each of its songs. */
export interface Written extends Writes {
  summaries: StoredSummary[];
}

export interface Transaction {
  read?: RecordIds;
  /** Runs inside the transaction, so it is synchronous. If it throws, nothing is written. */
  decide: (found: Found, link: AccountLink | null) => Writes;
  /** Told how many songs are written so far. */
  onProgress?: (songs: number) => void;
}

/** The library on this device: SQLite on a phone, IndexedDB on the website. Failures reject. */
export interface LibraryStorage {
  /** In any order, deleted ones included. Unknown ids are left out. */
  records: <Kind extends RecordKind>(kind: Kind, ids: readonly string[]) => Promise<Stored<Kind>[]>;
  all: <Kind extends 'setlists' | 'attachments'>(kind: Kind) => Promise<Stored<Kind>[]>;
  /** The next songs by `foldedTitle` and then id, deleted ones included. */
  summaries: (limit: number, after?: SongSummary) => Promise<StoredSummary[]>;
  /** Ids of the songs whose search text holds this folded text. Deleted ones may be among them. */
  songsContaining: (foldedText: string) => Promise<string[]>;
  pendingIds: () => Promise<Required<RecordIds>>;
  link: () => Promise<AccountLink | null>;
  /** Reads, decides and writes atomically. Large writes let the screen draw as they go. */
  transact: (transaction: Transaction) => Promise<Written>;
  /** Sets the link and makes every record pending, atomically. */
  relink: (link: AccountLink | null) => Promise<void>;
  /** Removes every record and the link. */
  wipe: () => Promise<void>;
  /** Reports what another browser tab wrote. After its `relink` or `wipe`, that is everything. */
  watch?: (listener: (changed: RecordIds | 'everything') => void) => Unsubscribe;
}
