import { GAPS } from '@downstage/core/design';
import type { SetOutline } from '@downstage/core/setlists';
import { StyleSheet, View } from 'react-native';
import { Button, Label } from '../../../components/ui';
import { Gauge } from '../Gauge';

export function SetHeading({ set, onFit }: { set: SetOutline; onFit: (setNumber: number) => void }) {
  const { number, name, subtotal, hours, gauge } = set;
  return (
    <View style={styles.heading} testID="set-heading">
      <View style={styles.titles}>
        <Label variant="lead" role="heading">
          {name}
        </Label>
        <Label variant="small" tone="second" figures style={styles.subtotal}>
          {subtotal}
        </Label>
        {hours && (
          <Label variant="small" tone="second" figures>
            {hours}
          </Label>
        )}
      </View>
      {gauge && (
        <View style={styles.fit}>
          <Gauge {...gauge} />
          {gauge.state !== 'exact' && (
            <Button label="Fit" aria-label={`Fit ${name}`} onPress={() => onFit(number)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: GAPS.tight,
    paddingHorizontal: GAPS.page,
    paddingTop: GAPS.medium,
    paddingBottom: GAPS.tight,
  },
  titles: { flexDirection: 'row', alignItems: 'baseline', gap: GAPS.small },
  subtotal: { flex: 1 },
  fit: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: GAPS.medium },
});
