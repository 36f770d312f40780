import type { Segment } from './types';

const UNUSUAL = /[\r\u2028\u2029\u0085\f\v\u00ad\ufeff]/;
const LINE_END = /\r\n|[\n\r\u2028\u2029\u0085\f\v]/;
const SOFT_HYPHEN_OR_BYTE_ORDER_MARK = /[\u00ad\ufeff]/g;

export function splitLines(text: string): string[] {
  return UNUSUAL.test(text)
    ? text.replace(SOFT_HYPHEN_OR_BYTE_ORDER_MARK, '').split(LINE_END)
    : text.split('\n');
}

/** A line for the file's author alone. "#1" starts a lyric. */
export const isRemark = (line: string) => line.startsWith('#') && !/^#\d/.test(line);

/**
 * Cuts a line at each pair of brackets or braces. Even entries are the text outside, odd ones the text inside.
 * A half with no partner stays in the text outside.
 */
export function splitEnclosed(line: string, opener: string, closer: string): string[] {
  const parts: string[] = [];
  let taken = 0;
  for (let open = line.indexOf(opener); open !== -1; open = line.indexOf(opener, taken)) {
    const close = line.indexOf(closer, open);
    if (close === -1) break;
    const innermost = line.lastIndexOf(opener, close);
    parts.push(line.slice(taken, innermost), line.slice(innermost + 1, close));
    taken = close + 1;
  }
  parts.push(line.slice(taken));
  return parts;
}

export function splitSegments(line: string): Segment[] {
  const parts = splitEnclosed(line, '[', ']');
  const segments: Segment[] = parts[0] ? [{ above: null, isCue: false, text: parts[0] }] : [];
  for (let index = 1; index < parts.length; index += 2)
    segments.push({ above: parts[index]?.trim() || null, isCue: false, text: parts[index + 1] ?? '' });
  return segments;
}

export const wordsOf = (segments: Segment[]) => segments.reduce((words, { text }) => words + text, '').trim();
