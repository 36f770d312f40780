/** The device could not store something. Nothing was changed. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super('Couldn’t save on this device. Free some space and try again.', { cause });
  }
}

export function failAsStorageError(cause: unknown): never {
  throw new StorageError(cause);
}
