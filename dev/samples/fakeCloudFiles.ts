import type { PickedFile } from '@downstage/client';
import type { CloudEntry, CloudFiles } from '../../apps/mobile/src/device/types';

interface Folder {
  /** Every file, as in '/Charts/Tin Roof.cho'. */
  paths: string[];
  open: (path: string) => Promise<PickedFile>;
  authorize: () => boolean;
}

/** A Dropbox account that holds the given files. An entry's id is its path. */
export function fakeCloudFiles({ paths, open, authorize }: Folder): CloudFiles {
  async function download(path: string) {
    if (!paths.includes(path)) throw new Error(`There is no file at ${path}.`);
    return open(path);
  }

  async function describe(folder: string, name: string): Promise<CloudEntry> {
    const path = `${folder}/${name}`;
    const isFolder = !paths.includes(path);
    return { id: path, name, path, isFolder, sizeBytes: isFolder ? 0 : (await download(path)).sizeBytes };
  }

  return {
    connect: async () => authorize(),
    disconnect: async () => {},
    list(folder) {
      const inside = paths.filter((path) => path.startsWith(`${folder}/`));
      const names = new Set(inside.flatMap((path) => path.slice(folder.length + 1).split('/', 1)));
      return Promise.all([...names].map((name) => describe(folder, name)));
    },
    download,
  };
}
