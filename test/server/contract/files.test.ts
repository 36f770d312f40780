import { LIMITS } from '@downstage/core/records';
import { beforeEach, expect, test } from 'vitest';
import { anMp3, aPdf } from '../support/api';
import { onBothBackends } from '../support/backends';
import { until } from '../support/processes';

onBothBackends('files', {}, (server) => {
  let me;
  beforeEach(async () => void (me = await server.newAccount()));
  const myFiles = () => server.stores.files.ownedBy(me.user.id);
  const store = async (bytes, options) => (await me.upload(bytes, options)).body.remoteKey;

  test.each([
    ['application/pdf', aPdf(20)],
    ['audio/mpeg', anMp3(30_000)],
  ])('%s comes back byte for byte, typed by its content and not its name', async (type, bytes) => {
    const { status, body } = await me.upload(bytes, { name: '../page.html', type: 'text/html' });
    const headers = {
      'content-type': type,
      'content-length': String(bytes.length),
      'accept-ranges': 'bytes',
    };
    expect(status).toBe(201);
    const download = await me.download(body.remoteKey);
    expect(download).toMatchObject({ status: 200, headers });
    expect(download.body.equals(bytes)).toBe(true);
    expect(await me.send('HEAD', `/files/${body.remoteKey}`)).toMatchObject({ status: 200, headers });
  });

  test.each([
    ['bytes=0-9', 0, 9],
    ['bytes=1500-', 1500, 1999],
    ['bytes=-100', 1900, 1999],
    ['bytes=1990-5000', 1990, 1999],
  ])('Range: %s gives that part', async (range, start, end) => {
    const pdf = aPdf(2000);
    const { status, headers, body } = await me.download(await store(pdf), { range });
    expect([status, headers['content-range']]).toEqual([206, `bytes ${start}-${end}/2000`]);
    expect(body).toEqual(pdf.subarray(start, end + 1));
  });

  test('a range past the end is 416, and one that is not understood gives the whole file', async () => {
    const key = await store(aPdf(2000));
    expect(await me.download(key, { range: 'bytes=2000-' })).toMatchObject({
      status: 416,
      headers: { 'content-range': 'bytes */2000' },
    });
    expect(await me.download(key, { range: 'pages=1-2' })).toMatchObject({ status: 200 });
  });

  test('a file that the media store has lost, or has only part of, is missing', async () => {
    const [lost, cut] = [await store(aPdf()), await store(aPdf())];
    await server.stores.media.remove(lost);
    await server.stores.media.write(cut, [aPdf(20)]);
    expect([await me.has(lost), await me.has(cut)]).toEqual([false, false]);
  });

  test.each([
    ['empty', Buffer.alloc(0)],
    ['short', Buffer.from('<html>')],
    ['long', Buffer.alloc(20_000_000, 'text ')],
  ])('a file of another type is 415, and is not kept (%s)', async (_size, bytes) => {
    expect(await me.upload(bytes, { name: 'song.mp3', type: 'audio/mpeg' })).toMatchObject({
      status: 415,
      body: { message: 'Only MP3 and PDF files can be attached.' },
    });
    expect(await myFiles()).toEqual([]);
  });

  test('exactly 50 MB is taken, and one byte more is not', async () => {
    const tooLong = anMp3(LIMITS.fileBytes + 1);
    expect(await me.upload(tooLong)).toMatchObject({ status: 413, body: { message: 'File too large' } });
    expect(await me.upload(tooLong.subarray(0, -1))).toMatchObject({ status: 201 });
    expect(await myFiles()).toMatchObject([{ sizeBytes: LIMITS.fileBytes }]);
  });

  test('a file that is announced as too large is refused before it is sent', async () => {
    const { request, status } = me.startUpload({ 'content-length': 2 * LIMITS.fileBytes });
    expect(await status).toBe(413);
    request.destroy();
  });

  test('a request without the field “file” is a 400 that names it', async () => {
    const refusal = { status: 400, body: { message: 'Send the file as the multipart field “file”.' } };
    expect(await me.upload(aPdf(), { field: 'upload' })).toMatchObject(refusal);
    expect(await me.json('POST', '/files', {})).toMatchObject(refusal);
    expect(await me.send('POST', '/files')).toMatchObject(refusal);
    const withoutBoundary = { headers: { 'content-type': 'multipart/form-data' }, body: 'x' };
    expect(await me.send('POST', '/files', withoutBoundary)).toMatchObject({ status: 400 });
    expect(await myFiles()).toEqual([]);
  });

  test('a form that ends in the middle of its file is refused', async () => {
    const { request, status } = me.startUpload();
    request.end(aPdf());
    expect(await status).toBe(400);
    expect(await myFiles()).toEqual([]);
  });

  test('an upload whose connection breaks leaves nothing behind', async () => {
    const { request } = me.startUpload();
    request.write(aPdf(200_000));
    const { key } = await until(async () => (await myFiles())[0]);
    expect(await me.has(key)).toBe(false);
    request.destroy();
    await until(async () => (await myFiles()).length === 0);
    expect(await server.stores.media.sizeOf(key)).toBeUndefined();
  });
});
