import { DeviceEventEmitter } from 'react-native';
import { CACHES } from './fileSystem';

export const eventEmitter = { addListener() {}, removeListeners() {} };

const storedValues = new Map<string, string>();
export const asyncStorage = {
  getValues: async (_database, keys) => keys.map((key) => ({ key, value: storedValues.get(key) ?? null })),
  setValues: jest.fn(async (_database, entries) => {
    for (const { key, value } of entries) storedValues.set(key, value);
    return entries;
  }),
};

const credentials = new Map<string, object>();
export const keychainManager = {
  getGenericPasswordForOptions: jest.fn(async ({ service }) => credentials.get(service) ?? false),
  setGenericPasswordForOptions: jest.fn(async ({ service, storage }, username, password) => {
    credentials.set(service, { service, storage, username, password });
    return { service, storage };
  }),
  async resetGenericPasswordForOptions({ service }) {
    credentials.delete(service);
    return true;
  },
};

let connection: object = { type: 'wifi', isConnected: true, details: {} };
export const netInfo = { ...eventEmitter, configure() {}, getCurrentState: async () => connection };
export function changeConnection(type: string, isConnected: boolean | null) {
  connection = { type, isConnected, details: {} };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection);
}

let copiedText = '';
export const nativeClipboard = {
  ...eventEmitter,
  getString: jest.fn(async () => copiedText),
  setString: (text: string) => void (copiedText = text),
};

export const keepAwake = {
  isOn: false,
  activate: () => void (keepAwake.isOn = true),
  deactivate: () => void (keepAwake.isOn = false),
};

export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async (url: string) => url.startsWith('data:'),
  open: jest.fn(async () => ({ success: true, message: 'OK' })),
};

export const blobUtil = {
  ...eventEmitter,
  getConstants: () => ({ CacheDir: CACHES }),
  unlink: (_path, done) => done(null),
  fetchBlob() {},
  fetchBlobForm() {},
};

export const webViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };

export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
export const safeArea = { getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }) };
