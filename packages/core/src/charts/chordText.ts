import { isChord, isWord, moveToken, readTokens, type Move, type Notation, type Token } from '../chords';
import { isSectionName } from './headings';
import { splitEnclosed } from './source';
import type { Segment, Span } from './types';

/** How one chart's chords are read and where they go. */
export interface ChordReading {
  notation: Notation;
  move: Move | null;
}

const moved = (tokens: Token[], { move, notation }: ChordReading) =>
  tokens.reduce((text, token) => text + moveToken(token, move, notation), '');

export function showBracket(typed: string, reading: ChordReading): Omit<Segment, 'text'> {
  if (typed.length > 1 && typed.startsWith('*')) return { above: typed.slice(1).trim(), isCue: true };
  const tokens = readTokens(typed, reading.notation);
  const isCue = tokens.some(isChord) ? tokens.some(isWord) : tokens.some(({ kind }) => kind !== 'sign');
  return { above: moved(tokens, reading), isCue };
}

export function gridSpans(line: string, reading: ChordReading): Span[] {
  // A name that grows or shrinks takes from the spaces after it, so the bar lines stay in their columns.
  let excess = 0;
  return readTokens(line, reading.notation).map((token) => {
    const isSpace = token.text.trim() === '';
    const text = isSpace ? ' '.repeat(Math.max(token.text.length - excess, 1)) : moved([token], reading);
    excess += text.length - token.text.length;
    return { text, isChord: isChord(token) };
  });
}

/** Where a comment's closing run of bare chords starts, as in "Intro: G C D" but not "Tuning: D A D G A D". */
function bareChordsStart(tokens: Token[]): number {
  const lastWord = tokens.findLastIndex(isWord);
  const start = tokens.findIndex((token, index) => index > lastWord && isChord(token));
  if (start === -1) return tokens.length;
  const chords = tokens.slice(start).filter(isChord);
  const lead = tokens.slice(0, start);
  const label = lead.flatMap(({ kind, text }) => (kind === 'sign' ? [] : text)).join(' ');
  const clues = [
    chords.length > 1 || (isSectionName(label) && lead.some(({ text }) => text === ':')),
    chords.some(({ suffix, bass }) => suffix || bass),
    label === '' || isSectionName(label),
  ];
  return clues.filter(Boolean).length >= 2 ? start : tokens.length;
}

function proseSpans(text: string, reading: ChordReading): Span[] {
  const tokens = readTokens(text, reading.notation);
  const run = tokens.slice(bareChordsStart(tokens));
  const runLength = run.reduce((length, token) => length + token.text.length, 0);
  return [
    { text: text.slice(0, text.length - runLength), isChord: false },
    { text: moved(run, reading), isChord: true },
  ];
}

function bracketSpan(typed: string, reading: ChordReading): Span {
  if (typed.startsWith('*')) return { text: typed.slice(1), isChord: false };
  const tokens = readTokens(typed, reading.notation);
  return tokens.some(isChord)
    ? { text: moved(tokens, reading), isChord: true }
    : { text: `[${typed}]`, isChord: false };
}

export function commentSpans(comment: string, reading: ChordReading): Span[] {
  // Most comments have no bracket and end in a word, and then the rest need not be read.
  const ending = readTokens(comment.slice(comment.lastIndexOf(' ') + 1), reading.notation);
  if (!comment.includes('[') && ending.some(isWord)) return [{ text: comment, isChord: false }];
  return splitEnclosed(comment, '[', ']')
    .flatMap((part, index) => (index % 2 === 0 ? proseSpans(part, reading) : bracketSpan(part, reading)))
    .filter(({ text }) => text !== '')
    .map(keptApart);
}

/** Without its brackets, a chord needs a space between it and a word or chord that it touched. */
function keptApart(span: Span, index: number, spans: Span[]): Span {
  const next = spans[index + 1];
  const touches =
    next && (span.isChord || next.isChord) && /[^\s(|-][^\s),.:;|-]/.test(span.text.slice(-1) + next.text[0]);
  return touches ? { ...span, text: `${span.text} ` } : span;
}
