import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../theme';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: Icon;
  /** Given, the chip is one of several choices. Left out, it is an action. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...touchable }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'onSolid' : 'second';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.target, style]}
      {...touchable}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Glyph icon={icon} size={15} tone={tone} />}
        <Label variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Label>
      </View>
    </Touchable>
  );
}

/** A scrolling row of chips. `inset` is the space before the first and after the last. */
export function ChipStrip({ children, inset = GAPS.page }: { children: ReactNode; inset?: number }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={[styles.stripContent, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: CORNERS.pill,
    backgroundColor: palette.quietFill,
  },
  selected: { backgroundColor: palette.solid },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { alignItems: 'center', gap: GAPS.small },
}));
