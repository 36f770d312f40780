import { detectNotation, guessKey, isChord, parseKey, readTokens, type Notation } from '../chords';
import { LIMITS } from '../records/limits';
import { splitSegments } from './source';
import type { WrittenChart, WrittenLine } from './types';

const isNotCue = (bracket: string) => !bracket.startsWith('*');

/** The parts of a line that may hold chords. */
function chordTexts(line: WrittenLine): string[] {
  if (line.kind === 'grid') return [line.text];
  const segments =
    line.kind === 'lyric' ? line.segments : line.kind === 'comment' ? splitSegments(line.text) : [];
  return segments.flatMap(({ above }) => above ?? []);
}

/** Sung lines decide. Only a chart with no chords in those is judged by its grids and comments. */
export function notationOf({ brackets, lines }: WrittenChart): Notation {
  const texts =
    brackets.size > 0
      ? [...brackets.keys()]
      : lines.filter(({ kind }) => kind === 'grid' || kind === 'comment').flatMap(chordTexts);
  return detectNotation(texts.filter(isNotCue));
}

export function writtenKey(chart: WrittenChart): string | null {
  const typed = chart.header.key ?? '';
  const key = parseKey(typed);
  // B is the one name that depends on the notation.
  return key === 'B' || key === 'Bm' ? parseKey(typed, notationOf(chart)) : key;
}

export function writtenCapo({ header }: WrittenChart): number | null {
  const fret = Number(/-?\d+/.exec(header.capo ?? '')?.[0]);
  return fret >= LIMITS.capo.min && fret <= LIMITS.capo.max ? fret : null;
}

/** Enough to tell a key by, however long the chart. */
const LINES_TO_JUDGE = 200;

export function keyFromChords(chart: WrittenChart): string | null {
  const notation = notationOf(chart);
  const chords = chart.lines
    .slice(0, LINES_TO_JUDGE)
    .flatMap(chordTexts)
    .filter(isNotCue)
    .flatMap((text) => readTokens(text, notation).filter(isChord));
  return guessKey(chords, notation, writtenCapo(chart) ?? 0);
}
