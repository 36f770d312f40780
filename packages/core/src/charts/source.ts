import type { Segment } from './types';

const UNUSUAL = [...'\r\u2028\u2029\u0085\f\v\u00ad\ufeff'];
const LINE_END = /\r\n|[\n\r\u2028\u2029\u0085\f\v]/;
const SOFT_HYPHEN_OR_BYTE_ORDER_MARK = /[\u00ad\ufeff]/g;

export function splitLines(text: string): string[] {
  return UNUSUAL.some((character) => text.includes(character))
    ? text.replace(SOFT_HYPHEN_OR_BYTE_ORDER_MARK, '').split(LINE_END)
    : text.split('\n');
}

/** A line for the file's author alone. "#1" starts a lyric. */
export const isRemark = (line: string) => line[0] === '#' && !/^#\d/.test(line);

/** Where the next pair of brackets or braces opens, or -1. A half with no partner is passed over. */
function nextPair(line: string, from: number, opener: string, closer: string): number {
  const openerCode = opener.charCodeAt(0);
  const closerCode = closer.charCodeAt(0);
  let open = line.indexOf(opener, from);
  for (let index = open + 1; open !== -1 && index < line.length; index++) {
    const code = line.charCodeAt(index);
    if (code === closerCode) return open;
    if (code === openerCode) open = index;
  }
  return -1;
}

/** Cuts a line at each pair. Even entries are the text outside, odd ones the text inside. */
export function splitEnclosed(line: string, opener: string, closer: string): string[] {
  const parts: string[] = [];
  let taken = 0;
  for (let open; (open = nextPair(line, taken, opener, closer)) !== -1;) {
    const close = line.indexOf(closer, open);
    parts.push(line.slice(taken, open), line.slice(open + 1, close));
    taken = close + 1;
  }
  parts.push(line.slice(taken));
  return parts;
}

export function splitSegments(line: string): Segment[] {
  let open = nextPair(line, 0, '[', ']');
  const lead = open === -1 ? line : line.slice(0, open);
  const segments: Segment[] = lead === '' ? [] : [{ above: null, isCue: false, text: lead }];
  while (open !== -1) {
    const close = line.indexOf(']', open);
    const above = line.slice(open + 1, close).trim() || null;
    open = nextPair(line, close, '[', ']');
    segments.push({ above, isCue: false, text: line.slice(close + 1, open === -1 ? line.length : open) });
  }
  return segments;
}

export const wordsOf = (segments: Segment[]) => segments.reduce((words, { text }) => words + text, '').trim();
