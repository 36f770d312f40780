import {
  isTransposed,
  NO_TRANSPOSITION,
  stepTransposition,
  transpositionLabel,
  type Transposition,
  type TranspositionChange,
} from '@downstage/core/chords';
import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { AccessibilityInfo, View } from 'react-native';
import { themedStyles } from '../../theme';
import { Glyph, IconButton, Label, Touchable } from '../ui';

interface KeyStepperProps {
  value: Transposition;
  caption?: string;
  onChange: (change: TranspositionChange) => void;
  onPressKey: () => void;
}

export function KeyStepper({ value, caption, onChange, onPressKey }: KeyStepperProps) {
  const styles = useStyles();
  const label = transpositionLabel(value);

  function changeAloud(change: TranspositionChange) {
    onChange(change);
    AccessibilityInfo.announceForAccessibility(transpositionLabel({ ...value, ...change }));
  }

  return (
    <>
      <View style={[styles.row, styles.pill]}>
        <IconButton
          icon={Minus}
          label="Transpose down"
          onPress={() => changeAloud(stepTransposition(value, -1))}
        />
        <Touchable
          aria-label={[`Pick a key: ${label}`, caption].filter(Boolean).join(', ')}
          onPress={onPressKey}
          style={styles.key}
        >
          <View style={[styles.row, styles.name]}>
            <Label variant="strong" tone={isTransposed(value) ? 'green' : 'main'} style={styles.centred}>
              {label}
            </Label>
            {!isTransposed(value) && <Glyph icon={ChevronDown} size={14} tone="second" />}
          </View>
          {!!caption && (
            <Label variant="small" tone="second" style={styles.centred}>
              {caption}
            </Label>
          )}
        </Touchable>
        <IconButton
          icon={Plus}
          label="Transpose up"
          onPress={() => changeAloud(stepTransposition(value, 1))}
        />
      </View>
      <IconButton
        icon={RotateCcw}
        kind="filled"
        label="Reset transposing"
        disabled={!isTransposed(value)}
        onPress={() => changeAloud(NO_TRANSPOSITION)}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: { flex: 1, borderRadius: CORNERS.pill, backgroundColor: palette.quietFill },
  key: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  name: { justifyContent: 'center', gap: GAPS.tight },
  centred: { flexShrink: 1, textAlign: 'center' },
}));
