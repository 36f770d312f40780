import { sql, type Kysely } from 'kysely';

/** Times are milliseconds since 1970. A record is text, because jsonb refuses half an emoji. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key,
      email text not null unique,
      password_hash text not null,
      created_at bigint not null,
      last_stamp bigint not null default 0,
      library_bytes bigint not null default 0
    );

    create table tokens (
      hash text primary key,
      account_id uuid not null references accounts on delete cascade,
      used_at bigint not null
    );
    create index tokens_by_account on tokens (account_id);

    create table attempts (
      key text primary key,
      count integer not null,
      ends_at bigint not null
    );

    create table records (
      owner_id uuid not null references accounts on delete cascade,
      id text collate "C" not null,
      kind text collate "C" not null,
      stamp bigint not null,
      json text not null,
      primary key (owner_id, id, kind)
    );
    create unique index records_by_stamp on records (owner_id, stamp);
    create index attachments_by_owner on records (owner_id) where kind = 'attachments';

    create table files (
      key text primary key,
      owner_id uuid references accounts on delete set null,
      kind text,
      size_bytes bigint not null,
      started_at bigint not null,
      unused_since bigint
    );
    create index files_by_owner on files (owner_id);
  `.execute(db);
}
