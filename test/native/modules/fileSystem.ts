import fs from 'node:fs';
import os from 'node:os';
import { Platform } from 'react-native';
import { nativeError } from './nativeError';

// The space shows up any path that is encoded once too often, or not at all.
const container = fs.mkdtempSync(`${os.tmpdir()}/downstage phone-`);
export const DOCUMENTS = `${container}/Documents`;
export const CACHES = `${container}/Caches`;
fs.mkdirSync(DOCUMENTS);
fs.mkdirSync(CACHES);
afterAll(() => fs.rmSync(container, { recursive: true }));

function refuseOverwriteOnIos(path: string) {
  if (Platform.OS === 'ios' && fs.existsSync(path)) {
    throw nativeError('NSCocoaErrorDomain:516', 'An item with the same name already exists.');
  }
}

function nativeEvent() {
  const listeners = new Set<(event: object) => void>();
  const subscribe = (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return Object.assign(subscribe, {
    emit: (event: object) => listeners.forEach((listener) => listener(event)),
  });
}

/** The file library's native module, over a temporary folder. */
export const fileSystem = {
  getConstants: () => ({ DocumentDirectoryPath: DOCUMENTS, CachesDirectoryPath: CACHES }),
  exists: async (path) => fs.existsSync(path),
  mkdir: async (path) => void fs.mkdirSync(path, { recursive: true }),
  readDir: async (path) => fs.readdirSync(path).map((name) => ({ name })),
  stat: async (path) => ({ size: fs.statSync(path).size }),
  unlink: async (path) => fs.rmSync(path, { recursive: true }),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
  async read(path, length, position) {
    const end = length === 0 && Platform.OS === 'ios' ? undefined : position + length;
    return fs.readFileSync(path).subarray(position, end).toString('base64');
  },
  copyFile: jest.fn(async (from, to) => {
    refuseOverwriteOnIos(to);
    fs.copyFileSync(from, to);
  }),
  async moveFile(from, to) {
    refuseOverwriteOnIos(to);
    fs.renameSync(from, to);
  },
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  onDownloadBegin: nativeEvent(),
  onDownloadProgress: nativeEvent(),
  onDownloadResumable: nativeEvent(),
};
