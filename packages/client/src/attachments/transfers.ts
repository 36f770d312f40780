import { uploadAnswerSchema } from '@downstage/core/api';
import { HEAD_BYTES, kindOfFile, MIME_TYPES } from '@downstage/core/attachments';
import type { Attachment } from '@downstage/core/records';
import { requireSession } from '../account/session';
import { authorization, hasStatus, request, ServerError, unlessStalled, UnreachableError } from '../api';
import { editedRecords } from '../library/editing';
import type { Preferences, Transfer } from '../services';
import type { Exchange } from '../sync/exchange';
import { localPathOf } from './localFiles';

export const NOT_UPLOADED = 'This file is still on the device that added it.';

export type Move = (
  exchange: Exchange,
  attachment: Attachment,
  report: (bytes: number) => void,
) => Promise<void>;

const pathOf = ({ remoteKey }: Attachment) => `/files/${encodeURIComponent(remoteKey ?? '')}`;

function transfer<Result>(
  { session }: Exchange,
  { path, attachment, report }: { path: string; attachment: Attachment; report: (bytes: number) => void },
  run: (transfer: Transfer) => Promise<Result>,
) {
  return unlessStalled((signal, progressed) =>
    run({
      url: session.serverUrl + path,
      headers: authorization(session),
      localPath: localPathOf(attachment),
      signal,
      onProgress(bytes) {
        progressed();
        report(bytes);
      },
    }),
  );
}

function setRemoteKey({ library, session }: Exchange, { id }: Attachment, remoteKey: string | null) {
  return library.commit({
    read: { attachments: [id] },
    decide(found, link) {
      requireSession(link, session);
      return {
        attachments: editedRecords(library, 'attachments', found.attachments.values(), () => ({ remoteKey })),
      };
    },
  });
}

export const upload: Move = async (exchange, attachment, report) => {
  const { status, body } = await transfer(exchange, { path: '/files', attachment, report }, (details) =>
    exchange.services.files.upload({ ...details, mimeType: MIME_TYPES[attachment.kind] }),
  );
  if (status !== 201) throw new ServerError(status, body);
  await setRemoteKey(exchange, attachment, uploadAnswerSchema.parse(JSON.parse(body)).remoteKey);
};

export const download: Move = async (exchange, attachment, report) => {
  const { files } = exchange.services;
  const path = pathOf(attachment);
  const { status } = await transfer(exchange, { path, attachment, report }, files.download);
  if (status === 404) throw new Error(NOT_UPLOADED);
  if (status !== 200) throw new ServerError(status);

  // A venue's Wi-Fi login page comes with a 200 too, and must not pass for the file.
  const isGenuine = kindOfFile(await files.readStart(localPathOf(attachment), HEAD_BYTES)) !== null;
  const { attachments } = await exchange.library.settled();
  if (isGenuine && attachments.has(attachment.id)) return;
  await files.remove(localPathOf(attachment));
  if (!isGenuine) throw new UnreachableError('Something else answered');
  throw new Error('The library was removed while this file was on its way.');
};

const CHECKED_KEY = 'filesChecked';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** The sign-in for which `forgetLostUploads` last ran to its end. */
export async function readCheckedSignIn(preferences: Preferences): Promise<string | null> {
  const occasion = await preferences.get(CHECKED_KEY).catch(() => null);
  return occasion?.split(' ')[0] ?? null;
}

/** At each sign-in and then weekly, queues again the files that the server does not have. */
export async function forgetLostUploads(exchange: Exchange, onDevice: Attachment[]) {
  const { services, session } = exchange;
  const occasion = `${session.signInId} ${Math.floor(services.now() / WEEK_MS)}`;
  if ((await services.preferences.get(CHECKED_KEY)) === occasion) return;
  for (const attachment of onDevice.filter(({ remoteKey }) => remoteKey)) {
    await request(services, session, 'HEAD', pathOf(attachment)).catch((error: unknown) => {
      if (!hasStatus(error, 404)) throw error;
      return setRemoteKey(exchange, attachment, null);
    });
  }
  await services.preferences.set(CHECKED_KEY, occasion);
}
