import { useClient } from '@downstage/client';
import { confirmAndDelete } from '@downstage/client/library';
import { copySetlist } from '@downstage/client/setlists';
import type { Setlist } from '@downstage/core/records';
import { setlistAsText } from '@downstage/core/setlists';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import type { MenuAction } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';

interface Outcomes {
  onCopied: (copyId: string) => void;
  onDeleted?: () => void;
}

/** Copy, Share and Delete, as the list and the editor both offer them. */
export function useSetlistMenu({ onCopied, onDeleted }: Outcomes) {
  const client = useClient();
  const { shareSheet } = useDevice();
  const { attempt } = client.notices;
  const isCopying = useRef(false);

  async function copy({ id }: Setlist) {
    if (isCopying.current) return;
    isCopying.current = true;
    await attempt(copySetlist(client, id).then(onCopied));
    isCopying.current = false;
  }

  async function remove({ id }: Setlist) {
    if (await confirmAndDelete(client, 'setlists', [id])) onDeleted?.();
  }

  function share(setlist: Setlist) {
    const text = setlistAsText(setlist, client.library.store.getState().songs);
    return attempt(shareSheet.shareText({ title: setlist.name, text }));
  }

  const actionsFor = (setlist: Setlist): MenuAction[] => [
    { label: 'Copy', icon: Copy, run: () => copy(setlist) },
    { label: 'Share', icon: Share, run: () => share(setlist) },
    { label: 'Delete', icon: Trash, destructive: true, run: () => remove(setlist) },
  ];
  return { copy, actionsFor };
}
