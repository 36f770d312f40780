import { randomUUID } from 'node:crypto';
import { HEAD_BYTES, kindOfFile } from '@downstage/core/attachments';
import { FILE_TOO_LARGE, LIMITS, type AttachmentKind } from '@downstage/core/records';
import { formatCount } from '@downstage/core/text';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { MB } from '../limits';
import type { FileEntry } from '../stores';
import { removeFile } from './sweep';

/** The most that a form's own headers add to the size of its file. */
const FORM_OVERHEAD_BYTES = 16 * 1024;
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG'];

const tooLarge = () => new HttpError(413, FILE_TOO_LARGE);
const totalBytes = (entries: FileEntry[]) => entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** Files that wait to be swept have a second allowance, so that removing one makes room the same day. */
async function checkRoom({ stores, limits }: Context, ownerId: string, comingBytes: number) {
  const entries = await stores.files.ownedBy(ownerId);
  const inUse = entries.filter(({ unusedSince }) => unusedSince === null);
  const limit = limits.accountFileBytes;
  if (totalBytes(inUse) + comingBytes <= limit && totalBytes(entries) + comingBytes <= 2 * limit) return;
  throw new HttpError(
    413,
    `Your account’s ${formatCount(Math.round(limit / MB))} MB of storage is full. Remove some MP3s or PDFs to make room.`,
  );
}

/** The bytes of the form's file. Whatever goes wrong in here is the sender's fault. */
async function* bytesOf(request: FastifyRequest): AsyncGenerator<Buffer> {
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (part?.fieldname !== 'file') throw new HttpError(400, 'Send the file as the multipart field “file”.');
    yield* part.file;
  } catch (error) {
    throw error instanceof HttpError ? error : new HttpError(400, 'The file did not arrive whole.');
  }
}

function kindOf(firstBytes: Buffer): AttachmentKind {
  const kind = kindOfFile(firstBytes);
  if (!kind) throw new HttpError(415, 'Only MP3 and PDF files can be attached.');
  return kind;
}

/** Passes bytes on, and stops as soon as they prove too many or of the wrong type. */
function inspected(source: AsyncIterable<Buffer>) {
  let firstBytes = Buffer.alloc(0);
  let sizeBytes = 0;
  async function* bytes() {
    for await (const chunk of source) {
      sizeBytes += chunk.length;
      if (sizeBytes > LIMITS.fileBytes) throw tooLarge();
      if (firstBytes.length < HEAD_BYTES) {
        firstBytes = Buffer.concat([firstBytes, chunk], Math.min(sizeBytes, HEAD_BYTES));
        if (sizeBytes >= HEAD_BYTES) kindOf(firstBytes);
      }
      yield chunk;
    }
  }
  return { bytes: bytes(), findings: () => ({ kind: kindOf(firstBytes), sizeBytes }) };
}

/** Streams the request's file into the media store and gives its key. A failure leaves nothing behind. */
export async function receiveFile(context: Context, request: FastifyRequest): Promise<string> {
  const { stores, now } = context;
  const ownerId = request.token.accountId;
  const leastBytes = Math.max(0, Number(request.headers['content-length'] ?? 0) - FORM_OVERHEAD_BYTES);
  if (leastBytes > LIMITS.fileBytes) throw tooLarge();
  await checkRoom(context, ownerId, leastBytes);

  const key = randomUUID();
  await stores.files.add({ key, ownerId, kind: null, sizeBytes: 0, startedAt: now(), unusedSince: null });
  try {
    const { bytes, findings } = inspected(bytesOf(request));
    await stores.media.write(key, bytes);
    await stores.files.change([key], findings());
    await checkRoom(context, ownerId, 0);
    return key;
  } catch (error) {
    await removeFile(stores, key);
    if (!DISK_FULL_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    throw new HttpError(507, 'The server has no room for files at the moment.');
  }
}
