import type { Generated, Kysely } from 'kysely';
import type { Account, FileEntry, RecordRow, Tally, Token } from '../stores';

/** The tables after every migration. In SQL the names are in snake case. */
export interface Tables {
  accounts: Account & { lastStamp: Generated<number>; libraryBytes: Generated<number> };
  tokens: Token;
  attempts: Tally & { key: string };
  records: RecordRow & { ownerId: string };
  files: FileEntry;
}

export type Database = Kysely<Tables>;
