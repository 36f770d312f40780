import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { ActivityIndicator } from 'react-native';
import { themedStyles, useToneColor } from '../../theme';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: Icon;
  /** A screen has one solid button. */
  kind?: 'solid' | 'outlined' | 'plain';
  destructive?: boolean;
  large?: boolean;
  busy?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, icon, kind = 'outlined', destructive, large, busy, disabled, style, ...touchable } = props;
  const styles = useStyles();
  const tone = kind === 'solid' ? 'onSolid' : destructive ? 'red' : 'green';
  const color = useToneColor(tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.pill,
        styles[kind],
        kind === 'solid' && destructive && styles.danger,
        large && styles.large,
        style,
      ]}
      {...touchable}
    >
      {busy ? <ActivityIndicator color={color} /> : icon && <Glyph icon={icon} size={18} tone={tone} />}
      <Label variant="strong" tone={tone} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAPS.small,
    paddingHorizontal: GAPS.large,
    paddingVertical: GAPS.tight,
    borderRadius: CORNERS.pill,
  },
  solid: { backgroundColor: palette.solid },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  plain: { paddingHorizontal: GAPS.medium },
  danger: { backgroundColor: palette.solidRed },
  large: { minHeight: 52 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
