import { openClient } from '@downstage/client';
import { randomUUID } from 'node:crypto';
import { openSqliteStorage } from '../../apps/mobile/src/database/openSqliteStorage';
import { openMemorySqlite } from './memorySqlite';

export function pickedFile(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, uri: `memory:${name}`, read: async (most) => bytes.slice(0, most) };
}

function memoryFiles(fetch) {
  const contents = new Map();
  return {
    contents,
    keep: async (file, path) => void contents.set(path, await file.read()),
    remove: async (path) => void contents.delete(path),
    list: async () => [...contents.keys()],
    readStart: async (path, most) => contents.get(path).slice(0, most),
    uriOf: async (path) => `memory:${path}`,
    async upload({ url, headers, localPath, mimeType, signal }) {
      const body = new FormData();
      body.set('file', new Blob([contents.get(localPath)], { type: mimeType }), localPath);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
    async download({ url, headers, localPath, signal }) {
      const response = await fetch(url, { method: 'GET', headers, signal });
      if (response.status === 200) contents.set(localPath, new Uint8Array(await response.arrayBuffer()));
      return { status: response.status };
    },
  };
}

/** A phone's worth of storage. Each `launch()` opens a fresh client on it, as a restart does. */
export async function createTestDevice({ downloadsAhead = true, ...overrides } = {}) {
  const sql = await openMemorySqlite();
  const storage = await openSqliteStorage(sql);
  const preferences = new Map();
  let token = null;
  const services = {
    openStorage: async () => storage,
    preferences: {
      get: async (key) => preferences.get(key) ?? null,
      set: async (key, value) => void preferences.set(key, value),
    },
    keychain: {
      read: async () => token,
      write: async (value) => void (token = value),
      clear: async () => void (token = null),
    },
    network: { watch: () => () => undefined },
    files: memoryFiles((url, request) => services.fetch(url, request)),
    fetch: (url, request) => fetch(url, request),
    server: { defaultUrl: '', allowsHttp: true },
    newId: randomUUID,
    now: Date.now,
    ...overrides,
  };
  return { sql, services, launch: () => openClient(services, { downloadsAhead }) };
}

export const openTestClient = async (overrides) => (await createTestDevice(overrides)).launch();
