import { useFit, type PlannedSetlist } from '@downstage/client/setlists';
import { GAPS } from '@downstage/core/design';
import { gaugeOf, setName, type PlannedSet } from '@downstage/core/setlists';
import { HINTS } from '@downstage/core/wording';
import { StyleSheet, View } from 'react-native';
import { Banner, Group, Label, Sheet, Touchable } from '../../../components/ui';
import { Gauge } from '../Gauge';
import type { SheetControl } from '../useSheet';

function Suggestion({ offer, steps, outcome, apply }: ReturnType<typeof useFit>['suggestions'][number]) {
  return (
    <Touchable aria-label={`${offer}, ${outcome}`} style={styles.suggestion} onPress={apply}>
      {steps.map(({ verb, title, length }, index) => (
        <View key={index} style={styles.line}>
          <Label variant="label" tone={verb === 'Drop' ? 'red' : 'green'} style={styles.verb}>
            {verb}
          </Label>
          <Label variant="strong" numberOfLines={1} style={styles.fill}>
            {title}
          </Label>
          <Label variant="hint" tone="third" figures>
            {length}
          </Label>
        </View>
      ))}
      <Label variant="hint" tone="second" figures>
        {outcome}
      </Label>
    </Touchable>
  );
}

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
        <Label tone="second">{HINTS.noFit}</Label>
      ) : (
        <Group label="Tap one to apply it">
          {suggestions.map((suggestion, rank) => (
            <Suggestion key={rank} {...suggestion} />
          ))}
        </Group>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestion: { gap: GAPS.hair, padding: GAPS.medium },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: GAPS.small },
  verb: { minWidth: GAPS.wide },
  fill: { flex: 1 },
});
