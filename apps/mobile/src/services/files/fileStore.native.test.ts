import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import PhoneXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { willPick } from '../../../../../test/native/modules/documentPicker';
import { DOCUMENTS, fileSystem } from '../../../../../test/native/modules/fileSystem';
import { nativeError } from '../../../../../test/native/modules/nativeError';
import { networking, sentRequests } from '../../../../../test/native/modules/networking';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';

Object.assign(globalThis, { FormData: PhoneFormData, XMLHttpRequest: PhoneXMLHttpRequest });

async function keep(content: string, localPath: string) {
  willPick({ name: 'Take 1.mp3', content });
  const { files } = await filePicker.pick({ kind: 'mp3', multiple: false });
  await fileStore.keep(files[0], localPath);
}

const contentOf = async (localPath) =>
  fs.readFileSync(fileURLToPath(await fileStore.uriOf(localPath)), 'utf8');
const filesOnDisk = () =>
  fs.readdirSync(DOCUMENTS, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

let controller;
let transfer;

beforeEach(() => {
  fs.rmSync(`${DOCUMENTS}/attachments`, { recursive: true, force: true });
  controller = new AbortController();
  transfer = {
    url: 'https://songs.example/files',
    headers: { authorization: 'Bearer token' },
    localPath: 'a.mp3',
    mimeType: 'audio/mpeg',
    onProgress: jest.fn(),
    signal: controller.signal,
  };
});

describe('keeping', () => {
  test('clears what a killed app left half written', async () => {
    fs.mkdirSync(`${DOCUMENTS}/incoming`);
    fs.writeFileSync(`${DOCUMENTS}/incoming/7`, 'half');
    await keep('whole', 'a.mp3');
    expect(filesOnDisk()).toHaveLength(1);
  });

  test('keeps, replaces, lists and removes files', async () => {
    expect(await fileStore.list()).toEqual([]);
    await keep('first', 'a.mp3');
    await keep('second', 'a.mp3');
    expect(await fileStore.list()).toEqual(['a.mp3']);
    expect(await contentOf('a.mp3')).toBe('second');

    await fileStore.remove('a.mp3');
    await fileStore.remove('a.mp3');
    expect(filesOnDisk()).toHaveLength(0);
  });

  test('leaves nothing behind when the disk fills', async () => {
    fileSystem.copyFile.mockImplementationOnce(async (_from, to) => {
      fs.writeFileSync(to, 'hal');
      throw nativeError('ENOSPC');
    });
    await expect(keep('half', 'a.mp3')).rejects.toThrow('ENOSPC');
    expect(filesOnDisk()).toHaveLength(0);
  });
});

describe('downloading', () => {
  /** The server promises ten bytes and sends `content`. Then `ending` decides how the native call ends. */
  function serve(content: string, ending = async () => ({ statusCode: 200, bytesWritten: content.length })) {
    fileSystem.downloadFile.mockImplementationOnce(async ({ jobId, toFile }) => {
      await Promise.resolve();
      fileSystem.onDownloadBegin.emit({ jobId, statusCode: 200, contentLength: 10 });
      fs.writeFileSync(toFile, content);
      fileSystem.onDownloadProgress.emit({ jobId, contentLength: 10, bytesWritten: content.length });
      return ending(jobId);
    });
  }
  const never = new Promise(() => {});

  test('stores the file and reports progress', async () => {
    serve('0123456789');
    expect(await fileStore.download(transfer)).toEqual({ status: 200 });
    expect(await contentOf('a.mp3')).toBe('0123456789');
    expect(Buffer.from(await fileStore.readStart('a.mp3', 3)).toString()).toBe('012');
    expect(await fileStore.readStart('a.mp3', 1024)).toHaveLength(10);
    expect(transfer.onProgress).toHaveBeenCalledWith(10);
    expect(fileSystem.downloadFile.mock.lastCall[0]).toMatchObject({
      fromUrl: transfer.url,
      headers: transfer.headers,
    });
  });

  test.each([401, 404])('gives back a %i and stores nothing', async (statusCode) => {
    fileSystem.downloadFile.mockResolvedValueOnce({ statusCode, bytesWritten: 0, body: '{}' });
    expect(await fileStore.download(transfer)).toEqual({ status: statusCode });
    expect(filesOnDisk()).toHaveLength(0);
  });

  test.each([
    ['ends early', undefined],
    ['fails', () => Promise.reject(nativeError('EUNSPECIFIED', 'unexpected end of stream'))],
    [
      'breaks in a way that iOS could resume',
      (jobId) => (fileSystem.onDownloadResumable.emit({ jobId }), never),
    ],
  ])('rejects and stores nothing when the transfer %s', async (_case, ending) => {
    serve('0123', ending);
    await expect(fileStore.download(transfer)).rejects.toThrow();
    expect(filesOnDisk()).toHaveLength(0);
  });

  test('stops a stalled transfer when aborted', async () => {
    serve('0123', () => (controller.abort(), never));
    await expect(fileStore.download(transfer)).rejects.toThrow('did not finish');
    expect(fileSystem.stopDownload).toHaveBeenCalledWith(fileSystem.downloadFile.mock.lastCall[0].jobId);
    expect(filesOnDisk()).toHaveLength(0);
  });
});

describe('uploading', () => {
  test('posts the file from disk as the field `file`, and reports progress', async () => {
    const upload = fileStore.upload(transfer);
    const request = sentRequests.at(-1);
    request.reportSent(512, 1024);
    request.answer(201, '{"remoteKey":"k"}');

    expect(await upload).toEqual({ status: 201, body: '{"remoteKey":"k"}' });
    expect(transfer.onProgress).toHaveBeenCalledWith(512);
    expect(request).toMatchObject({
      method: 'POST',
      url: transfer.url,
      headers: transfer.headers,
      data: { formData: [{ fieldName: 'file', uri: await fileStore.uriOf('a.mp3'), type: 'audio/mpeg' }] },
    });
  });

  test('gives back a refusal', async () => {
    const upload = fileStore.upload(transfer);
    sentRequests.at(-1).answer(413, '{"message":"File too large"}');
    expect(await upload).toEqual({ status: 413, body: '{"message":"File too large"}' });
  });

  test.each([false, true])('rejects when no answer comes (timed out: %s)', async (timedOut) => {
    const upload = fileStore.upload(transfer);
    sentRequests.at(-1).fail('The network connection was lost.', timedOut);
    await expect(upload).rejects.toThrow('did not finish');
  });

  test('stops when aborted', async () => {
    const upload = fileStore.upload(transfer);
    controller.abort();
    await expect(upload).rejects.toThrow('did not finish');
    expect(networking.abortRequest).toHaveBeenCalledWith(sentRequests.at(-1).id);
  });
});

test.each(['upload', 'download'])('%s rejects at once when it is already aborted', async (direction) => {
  controller.abort();
  await expect(fileStore[direction](transfer)).rejects.toThrow('did not finish');
});
