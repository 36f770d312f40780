import { isInUse, isNamedBySong } from '@downstage/core/attachments';
import { LIMITS, type Attachment, type AttachmentKind } from '@downstage/core/records';
import { shorten } from '@downstage/core/text';
import type { Account } from '../account/openAccount';
import type { SignedIn } from '../account/session';
import type { Library } from '../library';
import { changeRecords, newRecord } from '../library/editing';
import { messageOf } from '../notices/messageOf';
import { coalesce } from '../pacing';
import type { ClientServices, PickedFile } from '../services';
import { failAsStorageError } from '../storage';
import { openFilesState } from './filesState';
import { localPathOf, sweepStrayFiles } from './localFiles';
import { createRetries } from './retries';
import { download, forgetLostUploads, NOT_UPLOADED, upload, type Move } from './transfers';

export type Attachments = Awaited<ReturnType<typeof openAttachments>>;

interface Parts {
  services: ClientServices;
  library: Library;
  account: Account;
  downloadsAhead: boolean;
}

export async function openAttachments({ services, library, account, downloadsAhead }: Parts) {
  const { store, isHere, noteArrival, noteRemoval, noteTransfer, lookAgain } = await openFilesState(services);
  const underWay = new Map<string, Promise<void>>();
  const retries = createRetries(services.now);

  const songs = () => library.store.getState().songs;
  const inUse = () =>
    [...library.store.getState().attachments.values()].filter((one) => isInUse(one, songs()));

  // Records go only when the library is removed, and its files go with it.
  library.store.subscribe(({ attachments }, before) => {
    if (attachments.size < before.attachments.size) store.setState({ onDevice: new Set(), transfers: {} });
  });
  library
    .settled()
    .then(({ complete }) => (complete ? sweepStrayFiles(services, inUse(), noteRemoval) : undefined))
    .catch(() => undefined);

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
      retries.noteFailure(attachment.id);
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
    return attachment.remoteKey && downloadsAhead && isNamedBySong(attachment, songs()) ? download : null;
  }

  /** Brings the records of this device's files up to date, so that they say which ones must go up. */
  async function reviewOwnFiles(session: SignedIn) {
    if (inUse().some((one) => !one.remoteKey && !isHere(one))) await lookAgain();
    // When two devices replace one file, neither has deleted the replacement that loses.
    const loserIds = inUse()
      .filter((one) => isHere(one) && songs().has(one.songId) && !isNamedBySong(one, songs()))
      .map(({ id }) => id);
    if (loserIds.length > 0) await changeRecords(library, 'attachments', loserIds, { deleted: true });
    await forgetLostUploads({ services, library, session }, inUse().filter(isHere));
    store.setState({ checkedSignIn: session.signInId });
  }

  const transferDue = coalesce(async () => {
    await library.settled();
    const { session } = account.store.getState();
    if (!session) return;
    // What fails here is tried again after a later sync, and a failed transfer shows on its file.
    await reviewOwnFiles(session).catch(() => undefined);
    for (const attachment of inUse()) {
      if (account.store.getState().session !== session) return;
      const move = retries.isDue(attachment.id) && neededMove(attachment);
      if (move) await moveOnce(attachment, move).catch(() => undefined);
    }
  });

  return {
    store,
    /** Uploads what the server lacks and, on a phone, downloads what the device lacks. It never rejects. */
    transferDue,
    /** Lets files that have failed go with the next transfer, however long they had left to wait. */
    makeAllDue: retries.makeAllDue,
    transferAll() {
      retries.makeAllDue();
      return transferDue();
    },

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
