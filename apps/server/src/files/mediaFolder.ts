import { constants, createReadStream } from 'node:fs';
import { access, mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStore } from '../stores';

export const checkMediaFolder = (folder: string) => access(folder, constants.W_OK);

/** Each file lies in the folder under its key, which the server chose. */
export async function openMediaFolder(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true });
  await checkMediaFolder(folder);
  const pathOf = (key: string) => join(folder, key);

  return {
    write: (key, bytes) => writeFile(pathOf(key), bytes, { flush: true, mode: 0o640 }),
    read: (key, range) => createReadStream(pathOf(key), range),
    remove: (key) => rm(pathOf(key), { force: true }),
    async sizeOf(key) {
      try {
        return (await stat(pathOf(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
  };
}
