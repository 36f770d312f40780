import { DIMINISHED, MINOR } from './grammar';
import { keyName, usualKey, type Key } from './keys';
import { pitchOf, readNote, type Notation } from './notes';
import type { Chord } from './tokens';

const MINOR_THIRD = new RegExp(`^(?:${MINOR}(?!aj|a\\d)|-)`);
const NO_HOME_CHORD = new RegExp(`^${DIMINISHED}|[b♭-]5`);

/** How strongly a chord speaks for a key, by its semitones above the tonic, with "m" for a minor chord. */
const EVIDENCE: Record<'major' | 'minor', Record<string, number>> = {
  major: { '0': 3, '5': 2.5, '7': 2.5, '9m': 2, '2m': 2, '4m': 1.5, '10': 0.5, '2': 0.5, '4': 0, '5m': 0 },
  minor: { '0m': 3, '7': 2.5, '5m': 2.5, '3': 2, '8': 2, '10': 2, '7m': 2, '5': 0.5, '2m': 0 },
};
const FOREIGN_CHORD = -2;
const OPENS_AT_HOME = 0.4;
const ENDS_AT_HOME = 0.35;

const degreeIn = (key: Key, triad: Key) => `${pitchOf(triad.tonic - key.tonic)}${triad.isMinor ? 'm' : ''}`;

/** The key that chords most likely sound in when played behind a capo. It is always one of their own triads. */
export function guessKey(chords: Chord[], notation: Notation, capo: number): string | null {
  const triads = chords
    .filter(({ root, suffix }) => root !== '' && !NO_HOME_CHORD.test(suffix))
    .map(({ root, suffix }): Key => ({ tonic: readNote(root, notation), isMinor: MINOR_THIRD.test(suffix) }));

  function score(key: Key): number {
    const evidence = EVIDENCE[key.isMinor ? 'minor' : 'major'];
    const isHome = (triad?: Key) => triad !== undefined && degreeIn(key, triad) === degreeIn(key, key);
    const fit = triads.reduce((sum, triad) => sum + (evidence[degreeIn(key, triad)] ?? FOREIGN_CHORD), 0);
    return (
      fit / triads.length +
      (isHome(triads[0]) ? OPENS_AT_HOME : 0) +
      (isHome(triads.at(-1)) ? ENDS_AT_HOME : 0)
    );
  }

  const candidates = new Map(triads.map((triad) => [keyName(triad), triad]));
  const [best] = [...candidates.values()]
    .map((key) => ({ key, score: score(key) }))
    .sort((one, other) => other.score - one.score);
  if (!best) return null;
  return keyName(capo === 0 ? best.key : usualKey(best.key, capo));
}
