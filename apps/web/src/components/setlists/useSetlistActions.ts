import { useClient } from '@downstage/client';
import { confirmAndDelete } from '@downstage/client/library';
import { copySetlist } from '@downstage/client/setlists';
import { Copy, Trash } from 'lucide-react';
import { useNavigate } from 'react-router';
import { setlistPath } from '../../paths';
import type { MenuAction } from '../ui';

/** Copy, which opens the copy, and Delete, which ends on the list of setlists. */
export function useSetlistActions(setlistId: string): Record<'copy' | 'remove', MenuAction> {
  const client = useClient();
  const navigate = useNavigate();

  const copy = () =>
    client.notices.attempt(copySetlist(client, setlistId).then((id) => navigate(setlistPath(id))));

  async function remove() {
    const isDeleted = await confirmAndDelete(client, 'setlists', [setlistId]);
    if (isDeleted) await navigate('/setlists', { replace: true, preventScrollReset: true });
  }

  return {
    copy: { label: 'Copy', icon: Copy, run: copy },
    remove: { label: 'Delete', icon: Trash, destructive: true, run: remove },
  };
}
