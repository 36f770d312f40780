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

export type Bracket = Omit<Segment, 'text'>;

export function showBracket(typed: string, reading: ChordReading): Bracket {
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

export function commentSpans(comment: string, reading: ChordReading): Span[] {
  const spans = splitEnclosed(comment, '[', ']').flatMap((part, index): Span | Span[] => {
    if (index % 2 === 1 && part.startsWith('*')) return { text: part.slice(1), isChord: false };
    const tokens = readTokens(part, reading.notation);
    if (index % 2 === 1)
      return tokens.some(isChord)
        ? { text: moved(tokens, reading), isChord: true }
        : { text: `[${part}]`, isChord: false };
    const start = bareChordsStart(tokens);
    return [
      { text: moved(tokens.slice(0, start), { ...reading, move: null }), isChord: false },
      { text: moved(tokens.slice(start), reading), isChord: true },
    ];
  });
  return spans.filter(({ text }) => text !== '').map(keptApart);
}

/** Without its brackets, a chord needs a space between it and a word or chord that it touched. */
function keptApart(span: Span, index: number, spans: Span[]): Span {
  const next = spans[index + 1];
  const touches =
    next && (span.isChord || next.isChord) && /[^\s(|-][^\s),.:;|-]/.test(span.text.slice(-1) + next.text[0]);
  return touches ? { ...span, text: `${span.text} ` } : span;
}
