import { LIMITS, type Attachment, type AttachmentKind } from '@downstage/core/records';
import { shorten } from '@downstage/core/text';
import { createStore } from 'zustand';
import type { Account } from '../account/openAccount';
import type { Library } from '../library';
import { newRecord } from '../library/editing';
import { messageOf } from '../notices/createNotices';
import type { ClientServices, PickedFile } from '../services';
import { failAsStorageError } from '../storage';
import { coalesce } from '../sync/coalesce';
import { localPathOf, sweepStrayFiles } from './localFiles';
import { download, forgetLostUploads, NOT_UPLOADED, upload, type Move } from './transfers';

export type TransferState = { fraction: number } | { problem: string };

export interface FilesState {
  /** The `localPath` of each file that is on this device. */
  onDevice: ReadonlySet<string>;
  /** Transfers that are under way or have failed, by attachment id. */
  transfers: Readonly<Record<string, TransferState | undefined>>;
}

export type Attachments = Awaited<ReturnType<typeof openAttachments>>;

interface Parts {
  services: ClientServices;
  library: Library;
  account: Account;
  downloadsAhead: boolean;
}

export async function openAttachments({ services, library, account, downloadsAhead }: Parts) {
  const paths = await services.files.list();
  const store = createStore<FilesState>(() => ({ onDevice: new Set(paths), transfers: {} }));
  const underWay = new Map<string, Promise<void>>();

  const live = () => [...library.store.getState().attachments.values()].filter(({ deleted }) => !deleted);
  const isHere = (attachment: Attachment) => store.getState().onDevice.has(localPathOf(attachment));
  const noteArrival = (attachment: Attachment) =>
    store.setState(({ onDevice }) => ({ onDevice: new Set(onDevice).add(localPathOf(attachment)) }));
  const noteTransfer = ({ id }: Attachment, state: TransferState | undefined) =>
    store.setState(({ transfers }) => ({ transfers: { ...transfers, [id]: state } }));

  // Records go only when the library is removed, and its files go with it.
  library.store.subscribe(({ attachments }, before) => {
    if (attachments.size < before.attachments.size) store.setState({ onDevice: new Set(), transfers: {} });
  });
  sweepStrayFiles(services, live()).catch(() => undefined);

  /** Another browser tab may have stored files since this one looked. */
  async function lookAgain() {
    const known = store.getState().onDevice;
    const unknown = (await services.files.list()).filter((path) => !known.has(path));
    if (unknown.length > 0)
      store.setState(({ onDevice }) => ({ onDevice: new Set([...onDevice, ...unknown]) }));
  }

  async function track(attachment: Attachment, move: Move) {
    const { session } = account.store.getState();
    if (!session) throw new Error('Sign in to fetch this file.');
    const report = (bytes: number) =>
      noteTransfer(attachment, { fraction: Math.min(1, bytes / Math.max(1, attachment.sizeBytes)) });
    try {
      report(0);
      await move({ services, library, session }, attachment, report);
      noteArrival(attachment);
      noteTransfer(attachment, undefined);
    } catch (error) {
      noteTransfer(attachment, { problem: messageOf(error) });
      throw error;
    }
  }

  function moveOnce(attachment: Attachment, move: Move) {
    const moving =
      underWay.get(attachment.id) ?? track(attachment, move).finally(() => underWay.delete(attachment.id));
    underWay.set(attachment.id, moving);
    return moving;
  }

  function neededMove(attachment: Attachment): Move | null {
    if (isHere(attachment)) return attachment.remoteKey ? null : upload;
    return attachment.remoteKey && downloadsAhead ? download : null;
  }

  async function transferAll() {
    const { session } = account.store.getState();
    if (!session) return;
    // What fails here is tried again after the next sync, and a failed transfer shows on its file.
    await forgetLostUploads({ services, library, session }, live().filter(isHere)).catch(() => undefined);
    for (const attachment of live()) {
      if (account.store.getState().session !== session) return;
      const move = neededMove(attachment);
      if (move) await moveOnce(attachment, move).catch(() => undefined);
    }
  }

  return {
    store,
    /** Uploads what the server lacks and, on a phone, downloads what the device lacks. It never rejects. */
    transferAll: coalesce(transferAll),

    /** Copies a checked file onto the device. The caller stores the record, in the song's transaction. */
    async keep(file: PickedFile, kind: AttachmentKind, songId: string) {
      const fileName = shorten(file.name, LIMITS.fileNameLength);
      const attachment = newRecord(library, 'attachments', {
        songId,
        kind,
        fileName,
        sizeBytes: file.sizeBytes,
      });
      await services.files.keep(file, localPathOf(attachment)).catch(failAsStorageError);
      noteArrival(attachment);
      return attachment;
    },

    /** An address for the player or the PDF view. A file that is not here yet is fetched first. */
    async open(attachment: Attachment): Promise<string> {
      if (!isHere(attachment)) await lookAgain();
      if (!isHere(attachment)) {
        if (!attachment.remoteKey) throw new Error(NOT_UPLOADED);
        await moveOnce(attachment, download);
      }
      return services.files.uriOf(localPathOf(attachment));
    },
  };
}
