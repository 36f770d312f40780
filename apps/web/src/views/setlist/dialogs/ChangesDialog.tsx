import { useChangesFromOriginal } from '@downstage/client/setlists';
import { gigLabel } from '@downstage/core/setlists';
import { dotted } from '@downstage/core/text';
import { ArrowUpDown, Clock, Minus, Music, Plus } from 'lucide-react';
import { Link } from 'react-router';
import { Dialog, Group, Row } from '../../../components/ui';
import { setlistPath } from '../../../paths';
import type { SetlistDialogProps } from './types';

const ICONS = { Added: Plus, Dropped: Minus, Moved: ArrowUpDown, 'In another key': Music };

export function ChangesDialog({ planned, onClose }: SetlistDialogProps) {
  const changes = useChangesFromOriginal(planned);
  if (!changes) return null;
  const { summary, original, timeDifference, times, groups } = changes;
  return (
    <Dialog title="Changes from the original" onClose={onClose}>
      <p className="quiet">
        {summary} from{' '}
        <Link to={setlistPath(original.id)} className="link">
          {dotted(original.name, gigLabel(original))}
        </Link>
      </p>
      <Group label="Length">
        <Row icon={Clock} title={timeDifference} hint={times} />
      </Group>
      {groups.map(({ heading, songs }) => (
        <Group key={heading} label={heading}>
          {songs.map(({ itemId, title, detail }) => (
            <Row key={itemId} icon={ICONS[heading]} title={title} hint={detail} />
          ))}
        </Group>
      ))}
    </Dialog>
  );
}
