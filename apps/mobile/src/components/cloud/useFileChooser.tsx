import { useClient, type PickedFile } from '@downstage/client';
import { messageOf } from '@downstage/client/notices';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { afterOverlaysClose } from '../ui';
import type { Wanted } from './cloudEntries';
import { DropboxBrowser } from './DropboxBrowser';
import { useDropboxLink } from './useDropboxLink';

interface Visit {
  number: number;
  wanted: Wanted;
  finish: (files: PickedFile[]) => void;
}

/** `pick` gives no files when the user backs out or it fails, which it explains itself. Render `browser` once. */
export function useFileChooser() {
  const { notices, questions } = useClient();
  const { filePicker, openSystemSettings } = useDevice();
  const { cloudFiles, linked, connect } = useDropboxLink();
  const [visit, setVisit] = useState<Visit | null>(null);

  async function fromDevice(wanted: Wanted) {
    await afterOverlaysClose();
    const result = await filePicker.pick(wanted);
    if (result.outcome === 'denied') await pointToSettings();
    return result.outcome === 'picked' ? result.files : [];
  }

  async function pointToSettings() {
    const agreed = await questions.ask({
      title: 'No access to your files',
      message: 'Allow Downstage to open files in this device’s Settings, then try again.',
      answers: [{ label: 'Open Settings', value: true }],
      cancelLabel: 'Not now',
    });
    if (agreed) await openSystemSettings();
  }

  async function offerToConnect() {
    const agreed = await questions.ask({
      title: 'Connect your Dropbox?',
      message: 'Downstage lists your folders and copies only the files that you pick.',
      answers: [{ label: 'Connect', value: true }],
    });
    return agreed && connect();
  }

  async function fromDropbox(wanted: Wanted) {
    if (!linked && !(await offerToConnect())) return [];
    return new Promise<PickedFile[]>((finish) =>
      setVisit((last) => ({ number: (last?.number ?? 0) + 1, wanted, finish })),
    );
  }

  return {
    pick: ({ from, ...wanted }: Wanted & { from: 'device' | 'dropbox' }): Promise<PickedFile[]> =>
      (from === 'dropbox' && cloudFiles ? fromDropbox(wanted) : fromDevice(wanted)).catch(
        (error: unknown) => {
          notices.showError(messageOf(error));
          return [];
        },
      ),
    browser: cloudFiles && visit && (
      <DropboxBrowser
        key={visit.number}
        cloudFiles={cloudFiles}
        wanted={visit.wanted}
        onDone={visit.finish}
      />
    ),
  };
}
