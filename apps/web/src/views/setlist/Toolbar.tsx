import type { PlannedSetlist } from '@downstage/client/setlists';
import { breakPlaces } from '@downstage/core/setlists';
import { Clock, Coffee, Pencil, Plus, Printer, Share2 } from 'lucide-react';
import { useSetlistActions } from '../../components/setlists/useSetlistActions';
import { Button, IconButton, LinkButton, Menu } from '../../components/ui';
import { floorSheetPath } from '../../paths';
import type { Subject } from './dialogs/EditorDialog';

interface ToolbarProps {
  planned: PlannedSetlist;
  onOpen: (subject: Subject) => void;
  /** Absent while the library is on the page. */
  onAddSongs?: () => void;
}

export function Toolbar({ planned: { setlist, plan }, onOpen, onAddSongs }: ToolbarProps) {
  const { copy, remove } = useSetlistActions(setlist.id);
  return (
    <div className="setlist-tools">
      <div className="cluster">
        <LinkButton to={floorSheetPath(setlist.id)} kind="solid" icon={Printer}>
          Print
        </LinkButton>
        <Button icon={Share2} onClick={() => onOpen({ type: 'share' })}>
          Share
        </Button>
        <IconButton icon={Pencil} label="Edit details" onClick={() => onOpen({ type: 'details' })} />
        <Menu label="More" actions={setlist.deleted ? [copy] : [copy, remove]} />
      </div>
      <div className="cluster order-tools">
        {onAddSongs && (
          <Button kind="plain" icon={Plus} onClick={onAddSongs}>
            Add songs
          </Button>
        )}
        <Button kind="plain" icon={Clock} onClick={() => onOpen({ type: 'timing' })}>
          Timing
        </Button>
        <Button
          kind="plain"
          icon={Coffee}
          disabled={breakPlaces(plan).length === 0}
          onClick={() => onOpen({ type: 'newBreak' })}
        >
          Insert break
        </Button>
      </div>
    </div>
  );
}
