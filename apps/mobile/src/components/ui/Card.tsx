import { CORNERS, GAPS } from '@downstage/core/design';
import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../theme';
import { Label } from './Label';

export function Card({ style, ...view }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...view} />;
}

/** A labelled card of rows, with a hairline between each two. */
export function Group({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!label && (
        <Label variant="kicker" tone="third" role="heading" style={styles.label}>
          {label}
        </Label>
      )}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: CORNERS.card,
    backgroundColor: palette.card,
  },
  padded: { gap: GAPS.medium, padding: GAPS.large },
  group: { gap: GAPS.small },
  label: { paddingHorizontal: GAPS.tight },
  divided: { borderTopWidth: 1, borderTopColor: palette.line },
}));
