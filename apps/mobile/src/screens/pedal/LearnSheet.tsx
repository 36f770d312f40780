import { useSetting } from '@downstage/client/settings';
import { GAPS } from '@downstage/core/design';
import {
  PEDAL_ACTION_LABELS,
  PEDAL_KEY_NAMES,
  PEDAL_KEYS,
  type PedalAction,
  type PedalKey,
} from '@downstage/core/pedal';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Label, Sheet } from '../../components/ui';
import { useLastValue } from '../../hooks/useLastValue';
import { HeardKey } from './HeardKey';

interface LearnSheetProps {
  /** Null closes the sheet. */
  action: PedalAction | null;
  heard: PedalKey | null;
  onAssign: (key: PedalKey, action: PedalAction | null) => void;
  onClose: () => void;
}

export function LearnSheet({ heard, onAssign, onClose, ...props }: LearnSheetProps) {
  const pedalMap = useSetting('pedalMap');
  const action = useLastValue(props.action);
  if (!action) return null;
  const { name, hint } = PEDAL_ACTION_LABELS[action];
  return (
    <Sheet
      visible={props.action !== null}
      title={name}
      onClose={onClose}
      footer={<Button kind="solid" label="Done" onPress={onClose} />}
    >
      <Label tone="second">{hint}</Label>
      <HeardKey heard={heard} prompt="Press the pedal now" hint="Its key will be given this action." />
      <View>
        <Label variant="kicker" tone="third">
          Or choose its keys
        </Label>
        <View style={styles.keys}>
          {PEDAL_KEYS.map((key) => (
            <Chip
              key={key}
              role="checkbox"
              label={PEDAL_KEY_NAMES[key]}
              selected={pedalMap[key] === action}
              onPress={() => onAssign(key, pedalMap[key] === action ? null : action)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAPS.small } });
