import { unwrap, wrap, type StoreNames } from 'idb';
import type { LibrarySchema, WholeTransaction } from './schema';

/**
 * One request for each item, with the results in order. Requests end in order and a failure aborts
 * the rest, so only the last is awaited: a promise for each would slow a large import.
 */
export async function requestEach<Item>(
  transaction: WholeTransaction<'readonly' | 'readwrite'>,
  name: StoreNames<LibrarySchema>,
  items: readonly Item[],
  request: (store: IDBObjectStore, item: Item) => IDBRequest,
): Promise<unknown[]> {
  const store = unwrap(transaction.objectStore(name));
  const requests = items.map((item) => request(store, item));
  const last = requests.at(-1);
  if (last) await wrap(last);
  return requests.map(({ result }) => result);
}
