import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useFileStatus } from '../attachments';
import { useClient } from '../context';
import { messageOf } from '../notices';

export type AttachedFile =
  | { state: 'opening' }
  | { state: 'downloading'; progress: number }
  | { state: 'missing'; reason: string; retry: () => void }
  | { state: 'ready'; uri: string };

const NOT_SYNCED = 'It will arrive with the next sync.';

/** Opens an attachment, fetching it if need be. A missing file is tried again when the connection returns. */
export function useAttachedFile(attachmentId: string | null): AttachedFile {
  const { attachments, sync } = useClient();
  const online = useStore(sync.store, (state) => state.online);
  const { attachment, onDevice, progress = null } = useFileStatus(attachmentId) ?? {};
  const [outcome, setOutcome] = useState<{ id: string; uri?: string; reason?: string } | null>(null);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (!attachment) return;
    const { id } = attachment;
    let wanted = true;
    attachments.open(attachment).then(
      (uri) => wanted && setOutcome({ id, uri }),
      (error: unknown) => wanted && setOutcome({ id, reason: messageOf(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [attachments, attachment, onDevice, online, tries]);

  function retry() {
    // The record that says where the file is may be what is missing.
    void sync.syncNow();
    setOutcome(null);
    setTries(tries + 1);
  }

  const { uri, reason } = outcome?.id === attachmentId ? outcome : {};
  if (uri) return { state: 'ready', uri };
  if (!onDevice && progress !== null) return { state: 'downloading', progress };
  return reason || !attachment
    ? { state: 'missing', reason: reason ?? NOT_SYNCED, retry }
    : { state: 'opening' };
}
