import { isChord, isSolfege, readWordless } from '../chords';
import { isSectionName } from './headings';
import { columnsOf } from './words';

/** A line of a plain-text chart that holds chords and no words. */
export interface ChordLine {
  /** What stands before the chords, such as "Intro: ". */
  label: string;
  marks: { column: number; text: string }[];
  /** "sure" has a suffix, a bar line or wide gaps. "doubtful" also reads as words, as a lone "A" does. */
  confidence: 'sure' | 'likely' | 'doubtful';
}

const LONGEST_LINE = 400;
const TAB_STOP = 8;
const LABEL = /^\s*(?:\[([^\]]{1,30})\]:?|([^:[]{1,30}):)/;
// Turns most lyrics away before they are read token by token.
const OPENS_LIKE_CHORDS = /^[\s|:(/]*[A-HLMNRS]/;
const ALSO_WORDS = /^(?:Am?|Em?|[AE]s)$/;

function expandTabs(line: string): string {
  return line
    .split('\t')
    .reduce((done, next) => done + ' '.repeat(TAB_STOP - (done.length % TAB_STOP)) + next);
}

export function readChordLine(typed: string): ChordLine | null {
  const line = typed.trimEnd();
  if (line.length > LONGEST_LINE) return null;
  const labelled = LABEL.exec(line);
  const label = labelled && isSectionName((labelled[1] ?? labelled[2] ?? '').trim()) ? labelled[0] : '';
  if (!OPENS_LIKE_CHORDS.test(line.slice(label.length))) return null;
  const text = expandTabs(line.slice(label.length));
  const chords = readWordless(text)?.filter(isChord);
  if (!chords || (chords.length === 0 && !/N\.C/.test(text))) return null;

  const isSpread = label !== '' || /\S {2,}\S|\|/.test(text);
  const isBare = chords.every((chord) => /^[^#♯♭]+$/.test(chord.text) && chord.text === chord.root);
  // "La La La" and "Do Re Mi" are sung.
  if (!isSpread && isBare && chords.length > 1 && chords.every(isSolfege)) return null;
  if (isBare && /[!?]/.test(text)) return null;

  const readsAsWords = chords.every((chord) => ALSO_WORDS.test(chord.text) || (isBare && isSolfege(chord)));
  const confidence = isSpread
    ? 'sure'
    : readsAsWords && chords.length < 2
      ? 'doubtful'
      : isBare
        ? 'likely'
        : 'sure';
  const marks = [...text.matchAll(/\S+/g)].map((match) => ({ column: match.index, text: match[0] }));
  return { label, marks, confidence };
}

export const bracketChords = ({ label, marks }: ChordLine) =>
  [label.trim(), ...marks.map(({ text }) => `[${text}]`)].filter(Boolean).join(' ');

/** A character with its accents, or a bracket or directive, which a chord must not be put inside. */
const UNIT = /\[[^[\]]*\]|\{[^{}]*\}|(\P{M})\p{M}*|\p{M}+/gu;

/** Puts each chord before the character that it stood above. */
export function mergeChords({ marks }: ChordLine, words: string): string {
  const waiting = [...marks];
  let merged = '';
  let column = 0;
  for (const [unit, character] of expandTabs(words.trimEnd()).matchAll(UNIT)) {
    column += columnsOf(character ?? unit);
    while (waiting[0] && waiting[0].column < column) merged += `[${waiting.shift()?.text}]`;
    merged += unit;
  }
  return merged + waiting.map(({ text }) => ` [${text}]`).join('');
}
