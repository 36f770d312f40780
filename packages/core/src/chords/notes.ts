/**
 * A spelt note, as its place on the line of fifths: Bb is -2, F is -1, C is 0, G is 1, F# is 6.
 * Moving by an interval is then an addition, and notes 12 apart are two names for one pitch.
 */
export type Note = number;

export type Notation = 'letters' | 'german' | 'solfege';

/** The stretch of the line of fifths that names are taken from. */
export interface Spelling {
  lowest: Note;
  highest: Note;
}

export const SHARPS: Spelling = { lowest: -1, highest: 10 };
export const FLATS: Spelling = { lowest: -6, highest: 5 };
/** Sharps and flats together, short of E#, B#, Cb, Fb and double accidentals. */
export const PLAIN_NAMES: Spelling = { lowest: FLATS.lowest, highest: SHARPS.highest };

export interface Move {
  fifths: number;
  spelling: Spelling;
}

const SHARP = 7;
const LETTERS = ['F', 'C', 'G', 'D', 'A', 'E', 'B'];
const SYLLABLES = ['Fa', 'Do', 'Sol', 'Re', 'La', 'Mi', 'Si'];
const SYLLABLE = /^(?:(f[aá])|(d[oó])|(sol)|(r[eé])|(l[aá])|(mi)|(si))/i;
const B_NATURAL = 5;
const B_FLAT = B_NATURAL - SHARP;

const modulo = (value: number, divisor: number) => ((value % divisor) + divisor) % divisor;

export const withinOctave = (semitones: number) => modulo(semitones, 12);

/** Semitones above C. */
export const pitchOf = (note: Note) => withinOctave(note * SHARP);

export const bySemitones = (semitones: number, spelling: Spelling): Move => ({
  fifths: semitones * SHARP,
  spelling,
});

export function moveNote(note: Note, { fifths, spelling }: Move): Note {
  let moved = note + fifths;
  while (moved > spelling.highest) moved -= 12;
  while (moved < spelling.lowest) moved += 12;
  return moved;
}

function readAccidental(sign: string): number {
  if (sign === '') return 0;
  return sign === '#' || sign === '♯' || sign === 'is' ? SHARP : -SHARP;
}

/** Reads a name that is already known to be a note, such as "F#", "B♭", "H", "Es" or "Sol". */
export function readNote(name: string, notation: Notation = 'letters'): Note {
  const syllable = name.length > 1 && SYLLABLE.exec(name);
  if (syllable) return syllable.indexOf(syllable[0], 1) - 2 + readAccidental(name.slice(syllable[0].length));

  const letter = name.charAt(0).toUpperCase();
  if (notation === 'german' && letter === 'B' && name.length === 1) return B_FLAT;
  return (letter === 'H' ? B_NATURAL : LETTERS.indexOf(letter) - 1) + readAccidental(name.slice(1));
}

function spell(note: Note, names: string[]): string {
  const accidental = note > B_NATURAL ? '#' : note <= B_FLAT ? 'b' : '';
  return `${names[modulo(note + 1, 7)]}${accidental}`;
}

export const noteName = (note: Note) => spell(note, LETTERS);

const CAPITAL_SYLLABLES = SYLLABLES.map((syllable) => syllable.toUpperCase());

/** Moves a written note, and names the result the way the note was written. */
export function moveNoteName(name: string, move: Move, notation: Notation): string {
  const note = moveNote(readNote(name, notation), move);
  const syllable = notation === 'solfege' && SYLLABLE.exec(name)?.[0];
  if (syllable) return spell(note, syllable === syllable.toUpperCase() ? CAPITAL_SYLLABLES : SYLLABLES);
  if (notation === 'german' && note === B_NATURAL) return 'H';
  if (notation === 'german' && note === B_FLAT) return 'B';
  return noteName(note);
}
