import type { FileStore, Transfer } from '@downstage/client';
import { openDB } from 'idb';

/** XMLHttpRequest, because fetch reports no upload progress. With a form it posts, without one it gets. */
function send({ url, headers, onProgress, signal }: Transfer, form?: FormData) {
  return new Promise<{ status: number; answer: Blob }>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(form ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (form ? request.upload : request).onprogress = (event) => onProgress(event.loaded);
    request.onload = () => resolve({ status: request.status, answer: request.response });
    request.onerror = request.onabort = () => reject(new Error('The transfer was interrupted.'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

/** Attachments as blobs in IndexedDB. */
export function createFileStore(): FileStore {
  const database = openDB<{ files: { key: string; value: Blob } }>('downstage-files', 1, {
    upgrade: (created) => created.createObjectStore('files'),
  });
  const addresses = new Map<string, string>();

  async function read(localPath: string) {
    const blob = await (await database).get('files', localPath);
    if (!blob) throw new Error('The file is not in this browser.');
    return blob;
  }

  async function write(localPath: string, blob: Blob) {
    await (await database).put('files', blob, localPath);
  }

  return {
    // Copies the bytes: a chosen file can later be moved or changed on disk.
    keep: async (file, localPath) => write(localPath, new Blob([new Uint8Array(await file.read())])),

    async remove(localPath) {
      await (await database).delete('files', localPath);
      URL.revokeObjectURL(addresses.get(localPath) ?? '');
      addresses.delete(localPath);
    },

    list: async () => (await database).getAllKeys('files'),

    readStart: async (localPath, maxBytes) =>
      new Uint8Array(await (await read(localPath)).slice(0, maxBytes).arrayBuffer()),
    async uriOf(localPath) {
      const blob = await read(localPath);
      const address = addresses.get(localPath) ?? URL.createObjectURL(blob);
      addresses.set(localPath, address);
      return address;
    },

    async upload(transfer) {
      const { localPath, mimeType } = transfer;
      const form = new FormData();
      form.append('file', new File([await read(localPath)], localPath, { type: mimeType }));
      const { status, answer } = await send(transfer, form);
      return { status, body: await answer.text() };
    },

    async download(transfer) {
      const { status, answer } = await send(transfer);
      if (status === 200) await write(transfer.localPath, answer);
      return { status };
    },
  };
}
