import { shapesKey } from './capo';
import { keyOf, usualKey } from './keys';
import { bySemitones, PLAIN_NAMES, withinOctave, type Move } from './notes';
import { steppedSpelling, validPickedKey, type Transposition } from './transposing';

/** From the written chords, which are the shapes for `writtenCapo`, to those shown. Null keeps them as written. */
export function chordMove(value: Transposition, writtenCapo: number): Move | null {
  const capo = value.capo ?? 0;
  const semitones = withinOctave(value.transpose + writtenCapo - capo);
  const shown = shapesKey(value);
  const isStepped = capo === 0 && value.transpose !== 0 && validPickedKey(value) === null;
  if (value.key === null || shown === null || isStepped)
    return semitones === 0 ? null : bySemitones(semitones, steppedSpelling(value.key));

  const written = writtenCapo === 0 ? keyOf(value.key) : usualKey(keyOf(value.key), -writtenCapo);
  const fifths = keyOf(shown).tonic - written.tonic;
  return fifths === 0 ? null : { fifths, spelling: PLAIN_NAMES };
}
