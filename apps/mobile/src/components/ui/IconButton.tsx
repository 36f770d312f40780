import { CORNERS, TOUCH_TARGET } from '@downstage/core/design';
import { themedStyles, type Tone } from '../../theme';
import { Glyph, type Icon } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: Icon;
  /** What a screen reader says. */
  label: string;
  kind?: 'plain' | 'filled' | 'solid';
  tone?: Tone;
  size?: number;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, kind = 'plain', tone = 'main', size = TOUCH_TARGET, style, ...touchable } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.disc, kind !== 'plain' && styles[kind], { width: size, height: size }, style]}
      {...touchable}
    >
      <Glyph icon={icon} size={Math.round(size * 0.47)} tone={kind === 'solid' ? 'onSolid' : tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.pill },
  filled: { backgroundColor: palette.quietFill },
  solid: { backgroundColor: palette.solid },
}));
