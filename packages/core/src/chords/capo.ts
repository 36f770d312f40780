import { LIMITS } from '../records/limits';
import { keyName, keyOf, usualKey } from './keys';
import { pitchOf } from './notes';
import { soundingKey, type Transposition, type TranspositionChoice } from './transposing';

/** The keys whose chords ring on a guitar's open strings, the most loved first. */
const OPEN_SHAPES = { major: ['G', 'C', 'D', 'A', 'E'], minor: ['Em', 'Am', 'Dm'] };
const HIGHEST_COMFORTABLE_FRET = 7;

/** The key of the shapes under the player's fingers. */
export function shapesKey(value: Transposition): string | null {
  const sounding = soundingKey(value);
  return sounding !== null && value.capo ? keyName(usualKey(keyOf(sounding), -value.capo)) : sounding;
}

/** "Capo 3, G shapes", "Capo 3" for a song with no key, or null without a capo. */
export function capoLabel(value: Transposition): string | null {
  if (!value.capo) return null;
  const shapes = shapesKey(value);
  return shapes === null ? `Capo ${value.capo}` : `Capo ${value.capo}, ${shapes} shapes`;
}

export const NO_CAPO = 'No capo';

export function capoHint(value: Transposition): string {
  const sounding = soundingKey(value);
  return `The chart shows the shapes to play. The song still sounds ${sounding ? `in ${sounding}` : 'the same'}.`;
}

/** Every fret, with the shapes that it leads to. */
export function capoChoices(value: Transposition): TranspositionChoice[] {
  return Array.from({ length: LIMITS.capo.max + 1 }, (_, capo) => {
    const shapes = shapesKey({ ...value, capo });
    return {
      name: capo === 0 ? 'None' : String(capo),
      hint: shapes && `${shapes} shapes`,
      isCurrent: capo === (value.capo ?? 0),
      change: { capo },
    };
  });
}

export interface CapoSuggestion {
  capo: number;
  /** "Bb: capo 3, G shapes" */
  label: string;
}

/** Where a capo gives open shapes in the sounding key. */
export function suggestCapos(value: Transposition): CapoSuggestion[] {
  const sounding = soundingKey(value);
  if (sounding === null) return [];
  const { tonic, isMinor } = keyOf(sounding);
  return OPEN_SHAPES[isMinor ? 'minor' : 'major']
    .map((shapes) => {
      const capo = pitchOf(tonic - keyOf(shapes).tonic);
      return { capo, label: `${sounding}: capo ${capo}, ${shapes} shapes` };
    })
    .filter(({ capo }) => capo > 0 && capo <= HIGHEST_COMFORTABLE_FRET);
}
