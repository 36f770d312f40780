import { detectNotation, guessKey, isChord, parseKey, readTokens, type Notation } from '../chords';
import { LIMITS } from '../records/limits';
import { splitSegments } from './source';
import type { Segment, WrittenChart } from './types';

/** Every bracket and grid line, in order. */
function chordTexts({ lines }: WrittenChart): string[] {
  const texts: string[] = [];
  const collect = ({ above }: Segment) => above !== null && !above.startsWith('*') && texts.push(above);
  lines.forEach((line) => {
    if (line.kind === 'lyric') line.segments.forEach(collect);
    else if (line.kind === 'comment') splitSegments(line.text).forEach(collect);
    else if (line.kind === 'grid') texts.push(line.text);
  });
  return texts;
}

export function notationOf(chart: WrittenChart): Notation {
  return detectNotation([...new Set(chordTexts(chart))]);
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

export function keyFromChords(chart: WrittenChart): string | null {
  const notation = notationOf(chart);
  const chords = chordTexts(chart).flatMap((text) => readTokens(text, notation).filter(isChord));
  return guessKey(chords, notation, writtenCapo(chart) ?? 0);
}
