import { parseChart } from './parse';
import { wordsOf } from './source';
import type { ChartHeader } from './types';
import { keyFromChords, writtenCapo, writtenKey } from './written';

export interface ChartOutline {
  /** The text's `{key}` in the stored form, such as "Bb" or "F#m". */
  key: string | null;
  capo: number | null;
  /** The words of each sung line, without chords or directives. */
  lines: string[];
}

/** What search and lists need of a chart. It reads no chords, so it is quick enough for a whole library. */
export function outlineChart(lyrics: string): ChartOutline {
  const chart = parseChart(lyrics);
  const lines = chart.lines
    .map((line) => (line.kind === 'lyric' ? wordsOf(line.segments) : ''))
    .filter(Boolean);
  return { key: writtenKey(chart), capo: writtenCapo(chart), lines };
}

/** The header's values, from directives and OnSong lines. A key that can be read comes in the stored form. */
export function readHeader(lyrics: string): ChartHeader {
  const chart = parseChart(lyrics);
  const key = writtenKey(chart);
  return key === null ? chart.header : { ...chart.header, key };
}

/** The key that a chart's chords suggest, or null if it has none. */
export const suggestKey = (lyrics: string) => keyFromChords(parseChart(lyrics));
