import { CORNERS } from '@downstage/core/design';
import { View } from 'react-native';
import { themedStyles, useToneColor, type Tone } from '../../theme';

export function ProgressBar({
  fraction,
  label,
  tone = 'green',
}: {
  fraction: number;
  label: string;
  tone?: Tone;
}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: useToneColor(tone) }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, alignSelf: 'stretch', borderRadius: CORNERS.pill, backgroundColor: palette.strongFill },
  fill: { height: '100%', borderRadius: CORNERS.pill },
}));
