import { connectionTo } from './connection';

const ID_BYTES = 16;
const IDS_PER_QUERY = 256;

let randomHex = '';

/** Hermes has no `crypto`. SQLite's generator is seeded by the operating system. */
function queryRandomHex(byteCount: number): string {
  // An empty database of its own, because a synchronous query throws while the library's is busy.
  const { rows } = connectionTo('random.sqlite').execute<{ hex: string }>(
    'SELECT lower(hex(randomblob(?))) AS hex',
    [byteCount],
  );
  return rows._array.map((row) => row.hex).join('');
}

/** A version 4 UUID. */
export function newId(): string {
  randomHex ||= queryRandomHex(ID_BYTES * IDS_PER_QUERY);
  const hex = randomHex.slice(0, ID_BYTES * 2);
  randomHex = randomHex.slice(ID_BYTES * 2);

  const variant = '89ab'.charAt(parseInt(hex.charAt(16), 16) % 4);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20)}`;
}
