import {
  capoChoices,
  capoHint,
  suggestCapos,
  type Transposition,
  type TranspositionChange,
} from '@downstage/core/chords';
import Guitar from 'lucide-react-native/icons/guitar';
import { Group, Label, Row } from '../ui';
import { ChoiceGrid } from './ChoiceGrid';

interface CapoPickerProps {
  value: Transposition;
  onPick: (change: TranspositionChange) => void;
}

export function CapoPicker({ value, onPick }: CapoPickerProps) {
  const suggestions = suggestCapos(value);
  return (
    <>
      <Label tone="second">{capoHint(value)}</Label>
      {suggestions.length > 0 && (
        <Group label="Open shapes">
          {suggestions.map(({ capo, label }) => (
            <Row key={capo} icon={Guitar} title={label} onPress={() => onPick({ capo })} />
          ))}
        </Group>
      )}
      <ChoiceGrid
        label="Fret"
        columns={4}
        choices={capoChoices(value)}
        onChoose={({ change }) => onPick(change)}
      />
    </>
  );
}
