import { useAddToSetlist, useAgenda } from '@downstage/client/setlists';
import { gigLabel } from '@downstage/core/setlists';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { setlistPath } from '../../paths';
import { DateTile } from '../Tiles';
import { Button, Dialog, Words } from '../ui';
import { NewSetlistDialog } from './DetailsDialogs';

interface AddToSetlistDialogProps {
  songIds: readonly string[];
  onAdded: () => void;
  onClose: () => void;
}

export function AddToSetlistDialog({ songIds, onAdded, onClose }: AddToSetlistDialogProps) {
  const navigate = useNavigate();
  const agenda = useAgenda();
  const { markFor, addTo } = useAddToSetlist(songIds, onAdded);
  const [isCreating, setCreating] = useState(agenda.length === 0);

  if (isCreating)
    return (
      <NewSetlistDialog songIds={songIds} onCreated={(id) => navigate(setlistPath(id))} onClose={onClose} />
    );
  return (
    <Dialog title="Add to setlist" onClose={onClose}>
      <div className="dialog-list">
        {agenda.map(({ title, setlists }) => (
          <fieldset key={title}>
            <legend className="kicker">{title}</legend>
            {setlists.map((setlist) => {
              const mark = markFor(setlist);
              return (
                <button key={setlist.id} type="button" className="list-choice" onClick={() => addTo(setlist)}>
                  <DateTile day={setlist.gigDate} isPast={title === 'Past'} />
                  <Words
                    oneLine
                    title={setlist.name}
                    hint={mark ? <span className="amber">{mark}</span> : gigLabel(setlist)}
                  />
                </button>
              );
            })}
          </fieldset>
        ))}
      </div>
      <Button icon={Plus} onClick={() => setCreating(true)}>
        New setlist
      </Button>
    </Dialog>
  );
}
