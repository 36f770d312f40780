import type { Attachment } from '@downstage/core/records';
import { createStore } from 'zustand';
import type { ClientServices } from '../services';
import { localPathOf } from './localFiles';
import { readCheckedSignIn } from './transfers';

type TransferState = { fraction: number } | { problem: string };

interface FilesState {
  /** The `localPath` of each file that is on this device. */
  onDevice: ReadonlySet<string>;
  /** Transfers that are under way or have failed, by attachment id. */
  transfers: Readonly<Record<string, TransferState | undefined>>;
  /** The sign-in whose server was asked about these files. For any other, a `remoteKey` proves no backup. */
  checkedSignIn: string | null;
}

/** The files on this device that the server of a new sign-in has not been asked about yet, or null. */
export const uncheckedFiles = (
  { onDevice, checkedSignIn }: FilesState,
  signInId: string | null | undefined,
) => (signInId && signInId !== checkedSignIn ? onDevice : null);

/** What screens know about the files on this device. */
export async function openFilesState({ files, preferences }: ClientServices) {
  const [paths, checkedSignIn] = await Promise.all([files.list(), readCheckedSignIn(preferences)]);
  const store = createStore<FilesState>(() => ({ onDevice: new Set(paths), transfers: {}, checkedSignIn }));
  const isKnown = (path: string) => store.getState().onDevice.has(path);

  function notePresent(present: string[]) {
    if (!present.every(isKnown))
      store.setState(({ onDevice }) => ({ onDevice: new Set([...onDevice, ...present]) }));
  }

  return {
    store,
    isHere: (attachment: Attachment) => isKnown(localPathOf(attachment)),
    noteArrival: (attachment: Attachment) => notePresent([localPathOf(attachment)]),
    noteRemoval: (removed: string) =>
      store.setState(({ onDevice }) => ({
        onDevice: new Set([...onDevice].filter((path) => path !== removed)),
      })),
    noteTransfer: ({ id }: Attachment, state: TransferState | undefined) =>
      store.setState(({ transfers: { [id]: ended, ...others } }) => ({
        transfers: state ? { ...others, [id]: state } : others,
      })),
    /** Another browser tab may have stored files since this one looked. */
    lookAgain: () => files.list().then(notePresent),
  };
}
