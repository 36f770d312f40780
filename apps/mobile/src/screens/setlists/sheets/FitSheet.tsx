import { useFit, type PlannedSetlist } from '@downstage/client/setlists';
import { gaugeOf, setName, type PlannedSet } from '@downstage/core/setlists';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Banner, Group, Label, Row, Sheet } from '../../../components/ui';
import { Gauge } from '../editor/Gauge';
import type { SheetControl } from '../useSheet';

const ICONS = { drop: Minus, add: Plus, swap: ArrowLeftRight };

export function FitSheet({
  planned,
  set,
  ...control
}: SheetControl & { planned: PlannedSetlist; set: PlannedSet }) {
  const { suggestions, caution } = useFit(planned, set, control.onClose);
  const gauge = gaugeOf(set);
  return (
    <Sheet {...control} title={`Fit ${setName(set.number)}`}>
      {gauge && <Gauge {...gauge} />}
      {caution && <Banner tone="amber" text={caution} />}
      {suggestions.length === 0 ? (
        <Label tone="second">
          No change of one or two songs gets closer. Fit chooses from songs that have a length and are not in
          this setlist yet.
        </Label>
      ) : (
        <Group label="Closest first">
          {suggestions.map(({ kind, offer, outcome, apply }, rank) => (
            <Row
              key={rank}
              icon={ICONS[kind]}
              title={offer}
              hint={outcome}
              hintTone="second"
              onPress={apply}
            />
          ))}
        </Group>
      )}
    </Sheet>
  );
}
