import { keyName, keyOf, usualKey } from './keys';
import { pitchOf } from './notes';
import { soundingKey, type Transposition } from './transposing';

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
