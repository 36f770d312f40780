import type { Readable } from 'node:stream';
import type { AttachmentKind, RecordKind } from '@downstage/core/records';

/** Everything that the server keeps. Stores hold no rules, and times are milliseconds since 1970. */
export interface Stores {
  accounts: AccountStore;
  tokens: TokenStore;
  attempts: AttemptStore;
  records: RecordStore;
  files: FileIndex;
  media: MediaStore;
  /** Rejects when a store cannot be reached. */
  check: () => Promise<void>;
}

export interface Account {
  id: string;
  email: string;
  passwordHash: string;
  createdAt: number;
}

export interface AccountStore {
  /** False when the e-mail address is taken. */
  add: (account: Account) => Promise<boolean>;
  find: (by: 'id' | 'email', value: string) => Promise<Account | undefined>;
  /** Also removes every token of the account but the one to keep, atomically. */
  setPassword: (id: string, passwordHash: string, keptTokenHash?: string) => Promise<void>;
  /** Its tokens and records go with it, and its files are left without an owner. */
  remove: (id: string) => Promise<void>;
}

export interface Token {
  hash: string;
  accountId: string;
  usedAt: number;
}

export interface TokenStore {
  /** False when the account is gone, or its password is no longer the one that was checked. */
  add: (token: Token, checkedPasswordHash: string) => Promise<boolean>;
  find: (hash: string) => Promise<Token | undefined>;
  touch: (hash: string, usedAt: number) => Promise<void>;
  remove: (hash: string) => Promise<void>;
  removeUnusedSince: (time: number) => Promise<void>;
  /** Gives how many there were. */
  removeAll: () => Promise<number>;
}

export interface Tally {
  count: number;
  endsAt: number;
}

/** The counts behind the rate limits, shared by all instances. */
export interface AttemptStore {
  /** Starts a new tally when there is none or it has ended. */
  count: (key: string, now: number, windowMs: number) => Promise<Tally>;
  running: (key: string, now: number) => Promise<Tally | undefined>;
  removeEnded: (now: number) => Promise<void>;
}

export interface RecordRow {
  kind: RecordKind;
  id: string;
  /** The server's time of change. No two rows of one account share it. */
  stamp: number;
  json: string;
}

export interface LibraryTotals {
  lastStamp: number;
  libraryBytes: number;
}

export interface LibraryPart {
  rows: RecordRow[];
  totals: LibraryTotals;
}

export interface RecordStore {
  /**
   * Reads the rows of any kind with these ids and writes what `decide` returns, while no other update of
   * the account can run. Nothing is written if it throws. Undefined when the account is gone.
   */
  update: <Decision extends LibraryPart>(
    ownerId: string,
    ids: string[],
    decide: (found: LibraryPart) => Decision,
  ) => Promise<Decision | undefined>;
  /** The next rows by stamp, from one snapshot. The row that reaches `limit.bytes` is the last. */
  changedAfter: (
    ownerId: string,
    stamp: number,
    limit: { rows: number; bytes: number },
  ) => Promise<{ rows: RecordRow[]; more: boolean }>;
  /** All of one kind, or those with these ids. */
  list: (ownerId: string, kind: RecordKind, ids?: string[]) => Promise<RecordRow[]>;
}

export interface FileEntry {
  key: string;
  ownerId: string | null;
  /** Null until the last byte has arrived. */
  kind: AttachmentKind | null;
  sizeBytes: number;
  startedAt: number;
  /** When the sweep first found nothing referring to it. */
  unusedSince: number | null;
}

/** An entry is made before a file's bytes and removed after them, so that no bytes go unlisted. */
export interface FileIndex {
  add: (entry: FileEntry) => Promise<void>;
  find: (key: string) => Promise<FileEntry | undefined>;
  change: (
    keys: string[],
    values: Partial<Pick<FileEntry, 'kind' | 'sizeBytes' | 'unusedSince'>>,
  ) => Promise<void>;
  remove: (key: string) => Promise<void>;
  owners: () => Promise<string[]>;
  /** Null gives the files of deleted accounts. */
  ownedBy: (ownerId: string | null) => Promise<FileEntry[]>;
}

export interface MediaStore {
  /** Resolves once the bytes are durable. */
  write: (key: string, bytes: AsyncIterable<Buffer>) => Promise<void>;
  /** Undefined when there is no such file. */
  sizeOf: (key: string) => Promise<number | undefined>;
  /** Both ends of the range are included. */
  read: (key: string, range: { start: number; end: number }) => Readable;
  /** Does nothing when there is no such file. */
  remove: (key: string) => Promise<void>;
}
