import { CORNERS, GAPS } from '@downstage/core/design';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { themedStyles, usePalette } from '../../theme';
import { Card } from './Card';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';

interface StateCardProps {
  icon: Icon;
  title: string;
  message: string;
  isError?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty or failed state. */
export function StateCard({ icon, title, message, isError, children }: StateCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.centred} role={isError ? 'alert' : undefined}>
      <View style={[styles.disc, isError && styles.redDisc]}>
        <Glyph icon={icon} size={26} tone={isError ? 'red' : 'green'} />
      </View>
      <Label variant="lead" style={styles.words}>
        {title}
      </Label>
      <Label tone="second" style={styles.words}>
        {message}
      </Label>
      {!!children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

export function Loading({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.centred}>
      <ActivityIndicator color={usePalette().accent} aria-label={label} />
      <Label variant="hint" tone="second">
        {label}
      </Label>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  centred: {
    alignItems: 'center',
    gap: GAPS.small,
    paddingHorizontal: GAPS.page,
    paddingVertical: GAPS.wide,
  },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: GAPS.tight,
    borderRadius: CORNERS.pill,
    backgroundColor: palette.greenWash,
  },
  redDisc: { backgroundColor: palette.redWash },
  words: { width: '100%', maxWidth: 380, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAPS.small,
    marginTop: GAPS.medium,
  },
}));
