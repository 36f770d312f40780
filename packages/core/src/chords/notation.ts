import type { Notation } from './notes';
import { isChord, isWord, readTokens, type Chord, type Token } from './tokens';

const NOTATIONS: Notation[] = ['letters', 'german', 'solfege'];
const SYLLABLE = /D[oóO]|R[eéEÉ]|M[iI]|F[aáA]|S[oOiI]|L[aáA]/;

export const isSolfege = (chord: Chord) => SYLLABLE.test(chord.root);

function chordsAlone(text: string, notation: Notation): Chord[] {
  const tokens = readTokens(text, notation);
  return tokens.some(isWord) ? [] : tokens.filter(isChord);
}

const isGerman = (text: string) =>
  text.includes('H') && chordsAlone(text, 'german').some((chord) => chord.text.includes('H'));

/** The notation of a chart, from its distinct brackets. A stray [La] among letters stays a word. */
export function detectNotation(brackets: string[]): Notation {
  if (brackets.some((text) => SYLLABLE.test(text))) {
    const chords = brackets.flatMap((text) => chordsAlone(text, 'solfege'));
    if (chords.filter(isSolfege).length * 2 > chords.length) return 'solfege';
  }
  return brackets.some(isGerman) ? 'german' : 'letters';
}

/** The tokens of a text that holds no words, in whichever notation reads it so. Null if none does. */
export function readWordless(text: string): Token[] | null {
  for (const notation of NOTATIONS) {
    const tokens = readTokens(text, notation);
    if (!tokens.some(isWord)) return tokens;
  }
  return null;
}
