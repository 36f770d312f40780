import { useClient } from '@downstage/client';
import { confirmAndDelete } from '@downstage/client/library';
import { formatCount } from '@downstage/core/text';
import { ListPlus, Trash, X } from 'lucide-react';
import { useState } from 'react';
import { AddToSetlistDialog } from '../../components/setlists/AddToSetlistDialog';
import { Button, IconButton } from '../../components/ui';
import type { Selection } from './useSelection';

export function SelectionBar({ selection: { ids, clear } }: { selection: Selection }) {
  const client = useClient();
  const [isAdding, setAdding] = useState(false);

  async function remove() {
    if (await confirmAndDelete(client, 'songs', ids)) clear();
  }

  return (
    <div role="group" aria-label="Selected songs" className="cluster selection-bar">
      <IconButton icon={X} label="Clear selection" onClick={clear} />
      <strong role="status">{formatCount(ids.length)} selected</strong>
      <Button icon={ListPlus} onClick={() => setAdding(true)}>
        Add to setlist
      </Button>
      <Button destructive icon={Trash} onClick={remove}>
        Delete
      </Button>
      {isAdding && <AddToSetlistDialog songIds={ids} onAdded={clear} onClose={() => setAdding(false)} />}
    </div>
  );
}
