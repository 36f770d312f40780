import { RIGHT_TO_LEFT } from '../text';
import { wordsOf } from './source';
import type { LyricLine, Segment } from './types';

export type Direction = 'ltr' | 'rtl';

/** Segments that stay on one row, unless together they are wider than the page. */
export interface ChartWord {
  /** Differs from the line's for a phrase in another script. */
  direction: Direction;
  segments: Segment[];
}

export interface GroupedLine {
  direction: Direction;
  /** False for a line of chords alone, which needs no row for words. */
  hasText: boolean;
  words: ChartWord[];
}

const LETTER = /\p{L}/u;
// Thai, Lao, Tibetan, Burmese, Khmer, Chinese and Japanese.
const UNSPACED = /[\u0e01-\u109f\u1780-\u17ff\u2e80-\u9fff\uf900-\ufaff\uff01-\uff9f]/;
const NEVER_STARTS_ROW = /[\p{M}、。，．！？）」』ーぁぃぅぇぉっゃゅょァィゥェォッャュョ々]/u;
const NEVER_ENDS_ROW = /[（「『เแโใไ]/;
/** A word with the spaces around it, or an unspaced phrase up to its punctuation. */
const CHUNK = /\s*(?:[^\s、。，！？]+[、。，！？）」』]*|[、。，！？]+)\s*|\s+/g;
const DOUBLE_WIDTH = /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\uff01-\uff60]/g;

/** The room that text takes in a monospaced font. */
export const columnsOf = (text: string) => text.length + (text.match(DOUBLE_WIDTH)?.length ?? 0);

/** The direction of a text's first letter. */
export function directionOf(text: string): Direction {
  return RIGHT_TO_LEFT.test(text) && RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

function canBreakBetween(before: string, after: string): boolean {
  const last = before.slice(-1);
  const first = after.charAt(0);
  if (/\s/.test(last)) return true;
  if (last === '' || after.trim() === '') return false;
  if (/\s/.test(first)) return true;
  return UNSPACED.test(last + first) && !NEVER_STARTS_ROW.test(first) && !NEVER_ENDS_ROW.test(last);
}

/** Cuts a line wherever a row may end. */
function splitWords(segments: Segment[]): Segment[][] {
  const words: Segment[][] = [];
  let before = ' ';
  for (const segment of segments) {
    (segment.text.replace(/\t/g, ' ').match(CHUNK) ?? ['']).forEach((text, index) => {
      if (canBreakBetween(before, text)) words.push([]);
      words.at(-1)?.push(index === 0 ? { ...segment, text } : { above: null, isCue: false, text });
      before = text;
    });
  }
  return words;
}

const overhang = ({ above, text }: Segment) =>
  above === null ? 0 : Math.max(above.length + 1 - text.length, 0);

/** The space after a phrase that runs against the line belongs on the line's side of it, so it stands alone. */
function withSpaceAfter(word: ChartWord, direction: Direction): ChartWord[] {
  const last = word.segments.at(-1);
  if (word.direction === direction || !last?.text.endsWith(' ')) return [word];
  last.text = last.text.slice(0, -1);
  return [word, { direction, segments: [{ above: null, isCue: false, text: ' ' }] }];
}

/**
 * Groups a line into the units that wrap. A chord stays with its syllable, and a word is never cut at a chord.
 * Words within the first `sureColumns` characters are known to fit one row, so they come as one unit, which
 * takes fewer views to draw.
 */
export function groupWords({ segments }: LyricLine, sureColumns = 0): GroupedLine {
  const lineWords = wordsOf(segments);
  const direction = directionOf(lineWords);
  // With nothing above it, a line or a whole paragraph is one text that wraps by itself.
  if (segments.length === 1 && segments[0]?.above === null)
    return { direction, hasText: true, words: [{ direction, segments }] };

  const isMixed = RIGHT_TO_LEFT.test(lineWords);
  const words: ChartWord[] = [];
  let columns = 0;

  for (const pieces of splitWords(segments)) {
    const text = wordsOf(pieces);
    const own = isMixed && LETTER.test(text) ? directionOf(text) : direction;
    columns += pieces.reduce((sum, piece) => sum + columnsOf(piece.text) + overhang(piece), 0);

    const previous = words.at(-1);
    const tail = previous?.segments.at(-1);
    // A long chord reaches over the bare words after it, rather than pushing them away.
    const isUnderChord = tail && overhang(tail) > 0 && pieces.every(({ above }) => above === null);
    // Words that run against the line keep their order only if they stay together.
    const joins =
      previous?.direction === own && (columns <= sureColumns || isUnderChord || own !== direction);
    if (!joins || !tail) words.push({ direction: own, segments: pieces });
    else
      pieces.forEach((piece, index) => {
        if (index === 0 && piece.above === null) tail.text += piece.text;
        else previous.segments.push(piece);
      });
  }
  return {
    direction,
    hasText: lineWords !== '',
    words: words.flatMap((word) => withSpaceAfter(word, direction)),
  };
}
