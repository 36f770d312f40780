import type { Notation } from './notes';

const anyOf = (...patterns: string[]) => `(?:${patterns.join('|')})`;

const ACCIDENTAL = '[#b♯♭]';
const DEGREE = '(?:1[013]|[2-9])';
const MAJOR = anyOf('[Mm]aj', 'MAJ', '(?:ma|MA|j)(?=\\d)', '[MΔ∆△^]');
export const MINOR = anyOf('[Mm]in', 'MIN', 'moll', 'mi', 'm');
export const DIMINISHED = anyOf('[Dd]im', 'DIM', '[°º˚øØ]', 'o(?=7)', `(?<=${ACCIDENTAL})o`);

/** What may follow the third, in any order. */
const EXTENSION = anyOf(
  `/?${ACCIDENTAL}?${DEGREE}`,
  `/?(?:[Aa]dd|ADD|no|omit)${ACCIDENTAL}?${DEGREE}(?:rd|th)?`,
  `/?${MAJOR}`,
  `/[+-]${DEGREE}`,
  DIMINISHED,
  '[Ss]us|SUS|[Aa]ug|AUG|alt|dom(?=\\d)|dur',
  '[+-]',
  `(?<=\\d)${ACCIDENTAL}(?!\\d)`,
);

// Every repeat is bounded, so no input makes a match slow.
const SUFFIX = `${MINOR}?${anyOf(EXTENSION, `\\((?:${EXTENSION}(?:, ?| )?){1,4}\\)`)}{0,6}`;

const LETTER = `[A-G]${ACCIDENTAL}?`;
const ROOTS: Record<Notation, string> = {
  letters: LETTER,
  german: anyOf('[ACDFG]is', '[DG]es', '[AE]s', `[A-H]${ACCIDENTAL}?`),
  solfege: anyOf(`(?:D[oóO]|R[eéEÉ]|M[iI]|F[aáA]|Sol|SOL|L[aáA]|S[iI])${ACCIDENTAL}?`, LETTER),
};

/** What can stand between two chords, or decorate one. */
export const SEPARATORS = '\\s|()*,:;!?~…<>→↓↑';

function chordPattern(root: string): RegExp {
  const bass = anyOf(root, `[a-h]${ACCIDENTAL}?`);
  const anotherChord = `${root}${SUFFIX}(?![a-z])`;
  const end = anyOf('$', `[${SEPARATORS}]`, '\\.\\.', `[-–/'](?:$|[-/${SEPARATORS}]|${anotherChord})`);
  return new RegExp(`(?:(${root})(${SUFFIX})(?:/(${bass}))?|/(${root}))(?=${end})`, 'y');
}

/** Matches a whole chord at `lastIndex`. Its groups are the root, the suffix, the bass, and a bass that stands alone. */
export const CHORD_PATTERNS: Record<Notation, RegExp> = {
  letters: chordPattern(ROOTS.letters),
  german: chordPattern(ROOTS.german),
  solfege: chordPattern(ROOTS.solfege),
};
