import { useClient, type PickedFile } from '@downstage/client';
import { useRef, useState } from 'react';
import type { CloudEntry, CloudFiles } from '../../device/types';

/** Fetches the picked files. After a failure, trying again fetches only those still missing. */
export function useCloudDownload(cloudFiles: CloudFiles, onDone: (files: PickedFile[]) => void) {
  const { notices } = useClient();
  const [progress, setProgress] = useState<number | null>(null);
  const [fetched] = useState(() => new Map<string, PickedFile>());
  const cancelled = useRef(false);

  async function download(entries: CloudEntry[]) {
    for (const [index, { id, name }] of entries.entries()) {
      if (cancelled.current) return;
      setProgress(index / entries.length);
      try {
        if (!fetched.has(id)) fetched.set(id, await cloudFiles.download(id));
      } catch {
        setProgress(null);
        if (!cancelled.current)
          notices.showError(`Couldn’t fetch ${name}. Check your connection and try again.`);
        return;
      }
    }
    if (!cancelled.current) onDone(entries.flatMap(({ id }) => fetched.get(id) ?? []));
  }

  function cancel() {
    cancelled.current = true;
    onDone([]);
  }

  return { progress, download, cancel };
}
