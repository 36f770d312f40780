import type { Transposing } from '@downstage/client/transposing';
import { keyChoices, missingKeyHint, SONG_KEYS, type TranspositionChange } from '@downstage/core/chords';
import { Button, Label } from '../ui';
import { ChoiceGrid } from './ChoiceGrid';

interface KeyPickerProps extends Transposing {
  onPick: (change: TranspositionChange) => void;
}

/** Moves a song to a key by name. A song with no key is first asked which one it is written in. */
export function KeyPicker({ value, suggestedKey, onNameKey, onPick }: KeyPickerProps) {
  if (value.key !== null)
    return (
      <ChoiceGrid
        label="Play in"
        columns={5}
        choices={keyChoices(value)}
        onChoose={({ change }) => onPick(change)}
      />
    );

  const ownKeys = (label: string, names: string[]) => (
    <ChoiceGrid
      label={label}
      columns={6}
      choices={names.map((name) => ({ name }))}
      onChoose={({ name }) => onNameKey(name)}
    />
  );
  return (
    <>
      <Label tone="second">{missingKeyHint(suggestedKey)}</Label>
      {suggestedKey !== null && (
        <Button kind="solid" label={`Use ${suggestedKey}`} onPress={() => onNameKey(suggestedKey)} />
      )}
      {ownKeys('Major', SONG_KEYS.major)}
      {ownKeys('Minor', SONG_KEYS.minor)}
    </>
  );
}
