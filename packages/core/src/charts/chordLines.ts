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
const LABEL = /^\s*(?:\[([^\]]{1,30})\]:?|\(([^)]{1,30})\):?|([^:[]{1,30}):)/;
/** These parts have no words, so their names need no colon before a run of chords. */
const BARE_LABEL =
  /^\s*(?:intro|outro|solo|interlude|instrumental|ending|turnaround)(?: [-–])?(?= +\S+ +\S)/i;
/** A chord or a sign, or else an aside that stays in one piece, such as "(let ring)" or "x 2". */
const MARK = /(?:\([^\s()[\]{}]+(?: [^\s()[\]{}]+)*\)|[x×] \d+)(?!\S)|\S+/g;
const ASIDE = /^\([^[\]{}]*\)$|^\[(?:[x×]\d+|\d+[x×])\]$/i;
const MISTYPED_CHORD = /^[A-G](?:[a-z]{0,3}[\d#]|b?m[A-G])[\w#/]*$/;
// Turns most lyrics away before they are read token by token.
const OPENS_LIKE_CHORDS = /^[\s|:(/]*[A-HLMNRS]/;
const ALSO_WORDS = /^(?:Am?|Em?|[AE]s)$/;

function expandTabs(line: string): string {
  return line
    .split('\t')
    .reduce((done, next) => done + ' '.repeat(TAB_STOP - (done.length % TAB_STOP)) + next);
}

function labelOf(line: string): string {
  const labelled = LABEL.exec(line);
  if (labelled && isSectionName(labelled.slice(1).join('').trim())) return labelled[0];
  return BARE_LABEL.exec(line)?.[0] ?? '';
}

/** An aside or a slip such as "Dsu4" must not turn the chords around it into words. */
const withoutStrays = (text: string) =>
  text.replace(MARK, (mark) =>
    (ASIDE.test(mark) || MISTYPED_CHORD.test(mark)) && !readWordless(mark) ? '' : mark,
  );

export function readChordLine(typed: string): ChordLine | null {
  const line = typed.trimEnd();
  if (line.length > LONGEST_LINE) return null;
  const label = labelOf(line);
  if (!OPENS_LIKE_CHORDS.test(line.slice(label.length))) return null;
  const text = expandTabs(line.slice(label.length));
  const chords = readWordless(withoutStrays(text))?.filter(isChord);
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
  const marks = [...text.matchAll(MARK)].map(({ 0: mark, index }) => ({
    column: index,
    text: mark.replace(/[[\]]/g, ''),
  }));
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
