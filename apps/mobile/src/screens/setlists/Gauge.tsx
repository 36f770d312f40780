import { CORNERS, GAPS } from '@downstage/core/design';
import type { SetGauge } from '@downstage/core/setlists';
import { View } from 'react-native';
import { Label } from '../../components/ui';
import { themedStyles } from '../../theme';

const TONES = { under: 'amber', exact: 'green', over: 'red' } as const;

/** A set against its target. The time beyond it is red. */
export function Gauge({ state, miss, reading, within, beyond }: SetGauge) {
  const styles = useStyles();
  return (
    <View accessible style={styles.gauge}>
      <View style={styles.track}>
        <View style={[styles.within, { width: `${within * 100}%` }]} />
        {beyond > 0 && <View style={[styles.beyond, { width: `${beyond * 100}%` }]} />}
      </View>
      <View style={styles.figures}>
        <Label variant="small" tone="second" figures>
          {reading}
        </Label>
        <Label variant="label" tone={TONES[state]} figures testID="set-miss">
          {miss}
        </Label>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  gauge: { flexGrow: 1, flexShrink: 1, gap: 6 },
  track: {
    height: 8,
    flexDirection: 'row',
    gap: GAPS.hair,
    overflow: 'hidden',
    borderRadius: CORNERS.pill,
    backgroundColor: palette.strongFill,
  },
  within: { flexShrink: 1, backgroundColor: palette.accent },
  beyond: { minWidth: GAPS.tight, backgroundColor: palette.redText },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAPS.small,
  },
}));
