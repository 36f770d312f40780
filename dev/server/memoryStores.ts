import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type {
  Account,
  AccountStore,
  AttemptStore,
  FileEntry,
  FileIndex,
  LibraryTotals,
  MediaStore,
  RecordRow,
  RecordStore,
  Stores,
  Tally,
  Token,
  TokenStore,
} from '../../apps/server/src/stores';

interface Memory {
  accounts: Map<string, Account>;
  tokens: Map<string, Token>;
  /** By account. Rows are kept in the order of their stamps. */
  libraries: Map<string, { rows: Map<string, RecordRow>; totals: LibraryTotals }>;
  files: Map<string, FileEntry>;
}

function removeWhere<Value>(map: Map<string, Value>, test: (value: Value) => boolean): number {
  const doomed = [...map].filter(([, value]) => test(value));
  for (const [key] of doomed) map.delete(key);
  return doomed.length;
}

/** Replaces the entry, so that one which was read earlier stays as it was, like a database row. */
function patch<Value>(map: Map<string, Value>, key: string, values: Partial<Value>): void {
  const entry = map.get(key);
  if (entry) map.set(key, { ...entry, ...values });
}

const accountStore = ({ accounts, tokens, libraries, files }: Memory): AccountStore => ({
  async add(account) {
    if ([...accounts.values()].some(({ email }) => email === account.email)) return false;
    accounts.set(account.id, account);
    libraries.set(account.id, { rows: new Map(), totals: { lastStamp: 0, libraryBytes: 0 } });
    return true;
  },
  find: async (by, value) => [...accounts.values()].find((account) => account[by] === value),
  async setPassword(id, passwordHash, keptTokenHash) {
    patch(accounts, id, { passwordHash });
    removeWhere(tokens, ({ accountId, hash }) => accountId === id && hash !== keptTokenHash);
  },
  async remove(id) {
    accounts.delete(id);
    libraries.delete(id);
    removeWhere(tokens, ({ accountId }) => accountId === id);
    for (const { key, ownerId } of files.values()) if (ownerId === id) patch(files, key, { ownerId: null });
  },
});

const tokenStore = ({ accounts, tokens }: Memory): TokenStore => ({
  async add(token, checkedPasswordHash) {
    if (accounts.get(token.accountId)?.passwordHash !== checkedPasswordHash) return false;
    tokens.set(token.hash, token);
    return true;
  },
  find: async (hash) => tokens.get(hash),
  touch: async (hash, usedAt) => patch(tokens, hash, { usedAt }),
  remove: async (hash) => void tokens.delete(hash),
  removeUnusedSince: async (time) => void removeWhere(tokens, ({ usedAt }) => usedAt < time),
  removeAll: async () => removeWhere(tokens, () => true),
});

function attemptStore(): AttemptStore {
  const tallies = new Map<string, Tally>();
  function running(key: string, now: number) {
    const tally = tallies.get(key);
    return tally && tally.endsAt > now ? tally : undefined;
  }
  return {
    async count(key, now, windowMs) {
      const { count, endsAt } = running(key, now) ?? { count: 0, endsAt: now + windowMs };
      const tally = { count: count + 1, endsAt };
      tallies.set(key, tally);
      return tally;
    },
    running: async (key, now) => running(key, now),
    removeEnded: async (now) => void removeWhere(tallies, ({ endsAt }) => endsAt <= now),
  };
}

function recordStore({ libraries }: Memory): RecordStore {
  function rowsOf(ownerId: string, ids?: string[]) {
    const wanted = ids && new Set(ids);
    return [...(libraries.get(ownerId)?.rows.values() ?? [])].filter(({ id }) => !wanted || wanted.has(id));
  }
  return {
    async update(ownerId, ids, decide) {
      const library = libraries.get(ownerId);
      if (!library) return undefined;
      const decision = decide({ rows: rowsOf(ownerId, ids), totals: library.totals });
      for (const row of decision.rows) {
        library.rows.delete(row.kind + row.id);
        library.rows.set(row.kind + row.id, row);
      }
      library.totals = decision.totals;
      return decision;
    },
    async changedAfter(ownerId, stamp, limit) {
      const changed = rowsOf(ownerId).filter((row) => row.stamp > stamp);
      const rows: RecordRow[] = [];
      let bytes = 0;
      for (const row of changed) {
        if (rows.length === limit.rows || bytes >= limit.bytes) break;
        rows.push(row);
        bytes += Buffer.byteLength(row.json);
      }
      return { rows, more: rows.length < changed.length };
    },
    list: async (ownerId, kind, ids) => rowsOf(ownerId, ids).filter((row) => row.kind === kind),
  };
}

const fileIndex = ({ files }: Memory): FileIndex => ({
  add: async (entry) => void files.set(entry.key, entry),
  find: async (key) => files.get(key),
  change: async (keys, values) => keys.forEach((key) => patch<FileEntry>(files, key, values)),
  remove: async (key) => void files.delete(key),
  owners: async () => [...new Set([...files.values()].flatMap(({ ownerId }) => ownerId ?? []))],
  ownedBy: async (ownerId) => [...files.values()].filter((entry) => entry.ownerId === ownerId),
});

function mediaStore(): MediaStore {
  const contents = new Map<string, Buffer>();
  return {
    write: async (key, bytes) => void contents.set(key, await buffer(bytes)),
    sizeOf: async (key) => contents.get(key)?.length,
    read: (key, { start, end }) => Readable.from(contents.get(key)?.subarray(start, end + 1) ?? []),
    remove: async (key) => void contents.delete(key),
  };
}

/** Stand-ins for PostgreSQL and the media folder, which forget everything when the process ends. */
export function createMemoryStores(): Stores {
  const memory: Memory = { accounts: new Map(), tokens: new Map(), libraries: new Map(), files: new Map() };
  return {
    accounts: accountStore(memory),
    tokens: tokenStore(memory),
    attempts: attemptStore(),
    records: recordStore(memory),
    files: fileIndex(memory),
    media: mediaStore(),
    check: async () => {},
  };
}
