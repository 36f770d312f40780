import { useChangesFromOriginal, type PlannedSetlist } from '@downstage/client/setlists';
import { gigLabel } from '@downstage/core/setlists';
import { dotted } from '@downstage/core/text';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { Group, Label, Row, Sheet } from '../../../components/ui';
import type { SheetControl } from '../useSheet';

const ICONS = { Added: Plus, Dropped: Minus, Moved: ArrowUpDown, 'In another key': Music };

export function ChangesSheet({ planned, ...control }: SheetControl & { planned: PlannedSetlist }) {
  const changes = useChangesFromOriginal(planned);
  if (!changes) return null;
  const { summary, original, timeDifference, times, groups } = changes;
  return (
    <Sheet {...control} title="Changes from the original">
      <Label variant="hint" tone="second">
        {dotted(`${summary} from “${original.name}”`, gigLabel(original))}
      </Label>
      <Group>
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
