import { capoLabel, NO_CAPO, type Transposition } from '@downstage/core/chords';
import { CORNERS, TOUCH_TARGET } from '@downstage/core/design';
import { themedStyles } from '../../theme';
import { Label, Touchable } from '../ui';

/** Any larger, and it would take the key's room. The chart's caption says the same at full size. */
const MOST_FONT_SCALE = 1.2;

export function CapoButton({ value, onPress }: { value: Transposition; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={capoLabel(value) ?? NO_CAPO} onPress={onPress} style={styles.button}>
      <Label variant="small" tone="second" maxFontSizeMultiplier={MOST_FONT_SCALE}>
        Capo
      </Label>
      <Label variant="label" tone={value.capo ? 'green' : 'main'} maxFontSizeMultiplier={MOST_FONT_SCALE}>
        {value.capo || 'off'}
      </Label>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.card,
    backgroundColor: palette.quietFill,
  },
}));
