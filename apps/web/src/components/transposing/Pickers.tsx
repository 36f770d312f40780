import type { Transposing } from '@downstage/client/transposing';
import {
  capoChoices,
  capoHint,
  keyChoices,
  missingKeyHint,
  SONG_KEYS,
  suggestCapos,
  type Transposition,
  type TranspositionChange,
} from '@downstage/core/chords';
import { Guitar } from 'lucide-react';
import { Button } from '../ui';

interface Choice {
  name: string;
  hint?: string | null;
  isCurrent?: boolean;
}

function ChoiceGrid<Item extends Choice>(props: {
  label: string;
  choices: Item[];
  onChoose: (choice: Item) => void;
}) {
  return (
    <fieldset className="choice-grid">
      <legend className="kicker">{props.label}</legend>
      {props.choices.map((choice) => (
        <button
          key={choice.name}
          type="button"
          aria-pressed={choice.isCurrent}
          onClick={() => props.onChoose(choice)}
        >
          <strong>{choice.name}</strong> {choice.hint && <small>{choice.hint}</small>}
        </button>
      ))}
    </fieldset>
  );
}

interface Picking {
  onPick: (change: TranspositionChange) => void;
}

/** A song with no key is first asked which one it is written in. */
export function KeyPicker({ value, suggestedKey, onNameKey, onPick }: Transposing & Picking) {
  if (value.key !== null) {
    return (
      <ChoiceGrid label="Play in" choices={keyChoices(value)} onChoose={({ change }) => onPick(change)} />
    );
  }
  return (
    <div className="stack">
      <p className="quiet">{missingKeyHint(suggestedKey)}</p>
      {suggestedKey && (
        <Button kind="solid" onClick={() => onNameKey(suggestedKey)}>
          Use {suggestedKey}
        </Button>
      )}
      {Object.entries(SONG_KEYS).map(([mode, names]) => (
        <ChoiceGrid
          key={mode}
          label={mode}
          choices={names.map((name) => ({ name }))}
          onChoose={({ name }) => onNameKey(name)}
        />
      ))}
    </div>
  );
}

export function CapoPicker({ value, onPick }: { value: Transposition } & Picking) {
  const suggestions = suggestCapos(value);
  return (
    <div className="stack">
      <p className="quiet">{capoHint(value)}</p>
      {suggestions.length > 0 && (
        <fieldset className="cluster">
          <legend className="kicker">Open shapes</legend>
          {suggestions.map(({ capo, label }) => (
            <Button key={capo} icon={Guitar} onClick={() => onPick({ capo })}>
              {label}
            </Button>
          ))}
        </fieldset>
      )}
      <ChoiceGrid label="Fret" choices={capoChoices(value)} onChoose={({ change }) => onPick(change)} />
    </div>
  );
}
