import {
  useInstantTransposition,
  type SaveTransposition,
  type Transposing,
} from '@downstage/client/transposing';
import {
  betterSpelling,
  capoLabel,
  isTransposed,
  NO_CAPO,
  NO_TRANSPOSITION,
  pickKey,
  stepTransposition,
  transpositionLabel,
  type TranspositionChange,
} from '@downstage/core/chords';
import { clsx } from 'clsx';
import { ChevronDown, Guitar, Minus, Plus, RotateCcw, SpellCheck } from 'lucide-react';
import { IconButton, Popover } from '../ui';
import { CapoPicker, KeyPicker } from './Pickers';

export function TransposeControl({
  onChange,
  ...transposing
}: Transposing & { onChange: SaveTransposition }) {
  const [value, change] = useInstantTransposition(transposing.value, onChange);
  const label = transpositionLabel(value);
  const spelling = betterSpelling(value);

  const pickAnd = (close: () => void) => (picked: TranspositionChange) => {
    change(picked);
    close();
  };

  return (
    <div role="group" aria-label="Key and capo" className="cluster">
      <div className="stepper">
        <IconButton
          icon={Minus}
          label="Transpose down"
          data-repeats
          onClick={() => change(stepTransposition(value, -1))}
        />
        <Popover
          label="Key"
          className="picker"
          opener={(opens) => (
            <button
              type="button"
              aria-label={`Pick a key: ${label}`}
              className={clsx('chip', isTransposed(value) && 'green')}
              {...opens}
            >
              <span aria-live="polite">{label}</span>
              <ChevronDown />
            </button>
          )}
        >
          {(close) => <KeyPicker {...transposing} value={value} onPick={pickAnd(close)} />}
        </Popover>
        <IconButton
          icon={Plus}
          label="Transpose up"
          data-repeats
          onClick={() => change(stepTransposition(value, 1))}
        />
      </div>
      <Popover
        label="Capo"
        className="picker"
        opener={(opens) => (
          <button type="button" className="chip" {...opens}>
            <Guitar />
            {capoLabel(value) ?? NO_CAPO}
          </button>
        )}
      >
        {(close) => (
          <CapoPicker
            value={{ ...value, key: value.key ?? transposing.suggestedKey }}
            onPick={pickAnd(close)}
          />
        )}
      </Popover>
      <IconButton
        icon={RotateCcw}
        label="Reset transposing"
        disabled={!isTransposed(value)}
        onClick={() => change(NO_TRANSPOSITION)}
      />
      {spelling && (
        <button type="button" className="chip" onClick={() => change(pickKey(value, spelling))}>
          <SpellCheck />
          Spell as {spelling}
        </button>
      )}
    </div>
  );
}
