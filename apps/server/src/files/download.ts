import { MIME_TYPES } from '@downstage/core/attachments';
import { idSchema } from '@downstage/core/records';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { HttpError } from '../http/errors';
import type { Stores } from '../stores';

const UNSATISFIABLE = -1;

/** A file that the media folder lost, or has only part of, counts as missing: a device then sends it again. */
async function findWhole({ files, media }: Stores, ownerId: string, key: string) {
  const entry = idSchema.safeParse(key).success ? await files.find(key) : undefined;
  if (!entry?.kind || entry.ownerId !== ownerId || (await media.sizeOf(key)) !== entry.sizeBytes) {
    throw new HttpError(404, 'This file is not on the server.');
  }
  return { kind: entry.kind, sizeBytes: entry.sizeBytes };
}

/** The one byte range that was asked for. HTTP lets any other Range header be ignored. */
function wantedRange(reply: FastifyReply, sizeBytes: number) {
  const header = reply.request.headers.range;
  if (!header?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(sizeBytes, header, { combine: true });
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new HttpError(416, 'The range lies outside the file.');
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export async function sendFile(stores: Stores, key: string, reply: FastifyReply): Promise<void> {
  const { token, method } = reply.request;
  const { kind, sizeBytes } = await findWhole(stores, token.accountId, key);
  const range = wantedRange(reply, sizeBytes);
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };

  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  await reply
    .type(MIME_TYPES[kind])
    .headers({
      'accept-ranges': 'bytes',
      'content-disposition': 'attachment',
      'content-length': end - start + 1,
    })
    .send(method === 'HEAD' ? undefined : stores.media.read(key, { start, end }));
}
