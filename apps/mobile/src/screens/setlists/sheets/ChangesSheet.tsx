import { useChangesFromOriginal, type PlannedSetlist } from '@downstage/client/setlists';
import { gigLabel } from '@downstage/core/setlists';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Clock from 'lucide-react-native/icons/clock';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { Group, Row, Sheet } from '../../../components/ui';
import type { SheetControl } from '../useSheet';

const ICONS = { Added: Plus, Dropped: Minus, Moved: ArrowUpDown, 'In another key': Music };

export function ChangesSheet({ planned, ...control }: SheetControl & { planned: PlannedSetlist }) {
  const changes = useChangesFromOriginal(planned);
  if (!changes) return null;
  const { summary, original, timeDifference, times, groups } = changes;
  return (
    <Sheet {...control} title="Changes from the original">
      <Group>
        <Row icon={GitCompare} title={`${summary} from “${original.name}”`} hint={gigLabel(original)} />
        <Row icon={Clock} title={timeDifference} hint={times} />
      </Group>
      {groups.map(({ heading, songs }) => (
        <Group key={heading} label={heading}>
          {songs.map(({ itemId, title, detail }) => (
            <Row key={itemId} icon={ICONS[heading]} title={title} hint={detail} />
          ))}
        </Group>
      ))}
    </Sheet>
  );
}
