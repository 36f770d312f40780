import {
  useInstantTransposition,
  type SaveTransposition,
  type Transposing,
} from '@downstage/client/transposing';
import { betterSpelling, pickKey, type TranspositionChange } from '@downstage/core/chords';
import { GAPS } from '@downstage/core/design';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Sheet } from '../ui';
import { CapoButton } from './CapoButton';
import { CapoPicker } from './CapoPicker';
import { KeyPicker } from './KeyPicker';
import { KeyStepper } from './KeyStepper';

interface TransposeControlProps extends Transposing {
  onChange: SaveTransposition;
  /** Says what is being changed, such as "This setlist only". */
  caption?: string;
  /** For use inside a sheet: the pickers unfold in place and open no sheet of their own. */
  inline?: boolean;
  /** For use at the foot of a screen: "Spell as" appears above, so that − and + never move. */
  growsUp?: boolean;
}

type Picker = 'key' | 'capo';

export function TransposeControl(props: TransposeControlProps) {
  const { suggestedKey, onNameKey, caption, inline, growsUp } = props;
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

  const spellingOffer = spelling !== null && (
    <Chip
      icon={SpellCheck}
      label={`Spell as ${spelling}`}
      onPress={() => change(pickKey(value, spelling))}
      style={styles.offer}
    />
  );

  return (
    <View>
      {growsUp && spellingOffer}
      <View style={styles.row}>
        <KeyStepper value={value} caption={caption} onChange={change} onPressKey={() => toggle('key')} />
        <CapoButton value={value} onPress={() => toggle('capo')} />
      </View>
      {!growsUp && spellingOffer}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.tight },
  offer: { alignSelf: 'flex-start' },
  unfolded: { gap: GAPS.large, paddingTop: GAPS.small },
});
