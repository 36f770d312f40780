import type { FileStore } from '@downstage/client';
import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { downloadTo } from './download';
import { pathOfUri, uriOfPath } from './paths';
import { readBytes } from './readBytes';
import { uploadFrom } from './upload';

const FOLDER = `${DocumentDirectoryPath}/attachments`;
/** A file is written here first, so that one in FOLDER is always whole. */
const INCOMING_FOLDER = `${DocumentDirectoryPath}/incoming`;

const pathOf = (localPath: string) => `${FOLDER}/${localPath}`;

async function removeIfPresent(path: string) {
  if (await exists(path)) await unlink(path);
}

let leftoversCleared: Promise<void> | undefined;
let incomingCount = 0;

/** Lends a path in INCOMING_FOLDER, and removes whatever is left there afterwards. */
async function withIncomingPath<Result>(work: (path: string) => Promise<Result>): Promise<Result> {
  // An app that was killed mid-transfer leaves part of a file. Failing to clear it only wastes space.
  leftoversCleared ??= removeIfPresent(INCOMING_FOLDER).catch(() => undefined);
  await leftoversCleared;
  await mkdir(INCOMING_FOLDER);

  const path = `${INCOMING_FOLDER}/${++incomingCount}`;
  try {
    return await work(path);
  } finally {
    await removeIfPresent(path);
  }
}

async function moveIntoPlace(path: string, localPath: string) {
  await mkdir(FOLDER);
  // iOS will not move one file over another.
  await removeIfPresent(pathOf(localPath));
  await moveFile(path, pathOf(localPath));
}

export const fileStore: FileStore = {
  keep: (file, localPath) =>
    withIncomingPath(async (path) => {
      await copyFile(pathOfUri(file.uri), path);
      await moveIntoPlace(path, localPath);
    }),
  remove: (localPath) => removeIfPresent(pathOf(localPath)),
  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),
  async readStart(localPath, maxBytes) {
    const path = pathOf(localPath);
    return readBytes(path, Math.min(maxBytes, (await stat(path)).size));
  },
  uriOf: async (localPath) => uriOfPath(pathOf(localPath)),
  upload: (transfer) => uploadFrom(pathOf(transfer.localPath), transfer),
  download: (transfer) =>
    withIncomingPath(async (path) => {
      const status = await downloadTo(path, transfer);
      if (status === 200) await moveIntoPlace(path, transfer.localPath);
      return { status };
    }),
};
