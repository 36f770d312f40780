import {
  useInstantTransposition,
  type SaveTransposition,
  type Transposing,
} from '@downstage/client/transposing';
import {
  betterSpelling,
  capoLabel,
  NO_CAPO,
  pickKey,
  type TranspositionChange,
} from '@downstage/core/chords';
import { GAPS } from '@downstage/core/design';
import Guitar from 'lucide-react-native/icons/guitar';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Sheet } from '../ui';
import { CapoPicker } from './CapoPicker';
import { KeyPicker } from './KeyPicker';
import { KeyStepper } from './KeyStepper';

interface TransposeControlProps extends Transposing {
  onChange: SaveTransposition;
  /** Says what is being changed, such as "This setlist only". */
  caption?: string;
  /** For use inside a sheet: the pickers unfold in place and open no sheet of their own. */
  inline?: boolean;
}

type Picker = 'key' | 'capo';

export function TransposeControl(props: TransposeControlProps) {
  const { suggestedKey, onNameKey, caption, inline } = props;
  const [value, change] = useInstantTransposition(props.value, props.onChange);
  const [open, setOpen] = useState<Picker | null>(null);
  const toggle = (picker: Picker) => setOpen(open === picker ? null : picker);
  const close = () => setOpen(null);
  const spelling = betterSpelling(value);

  function pick(picked: TranspositionChange) {
    change(picked);
    close();
  }

  const pickers = {
    key: <KeyPicker value={value} suggestedKey={suggestedKey} onNameKey={onNameKey} onPick={pick} />,
    capo: <CapoPicker value={{ ...value, key: value.key ?? suggestedKey }} onPick={pick} />,
  };

  return (
    <View>
      <View style={styles.wrapping}>
        <KeyStepper
          value={value}
          caption={caption}
          onChange={change}
          onPressKey={() => toggle('key')}
          style={styles.half}
        />
        <View style={[styles.wrapping, styles.half]}>
          <Chip icon={Guitar} label={capoLabel(value) ?? NO_CAPO} onPress={() => toggle('capo')} />
          {spelling !== null && (
            <Chip
              icon={SpellCheck}
              label={`Spell as ${spelling}`}
              onPress={() => change(pickKey(value, spelling))}
            />
          )}
        </View>
      </View>
      {inline ? (
        open && <View style={styles.unfolded}>{pickers[open]}</View>
      ) : (
        <>
          <Sheet visible={open === 'key'} title="Key" onClose={close}>
            {pickers.key}
          </Sheet>
          <Sheet visible={open === 'capo'} title="Capo" onClose={close}>
            {pickers.capo}
          </Sheet>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAPS.small },
  // Side by side where there is room. Neither half's size depends on its text, so − and + never move.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 290 },
  unfolded: { gap: GAPS.large, paddingTop: GAPS.small },
});
