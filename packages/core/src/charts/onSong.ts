import { parseKey } from '../chords';
import { headerField, type Directive } from './directives';
import type { HeaderField } from './types';

const TAGGED_LINE = /^([a-z][a-z ()]{2,24}):(.+)/i;
const SMALL_PRINT = /^(?:flow|original key|copyright|book|number|topics?|scripture.*|tuning|difficulty)$/;
const OTHER_NAMES = new Map([
  ['author', 'artist'],
  ['bpm', 'tempo'],
]);

/** "Time: it waits for no one" is a lyric, so a value has to look the part. */
const LOOKS_RIGHT: Partial<Record<HeaderField, (value: string) => boolean>> = {
  key: (value) => parseKey(value) !== null,
  capo: (value) => /^(?:\d{1,2}(?:st|nd|rd|th)?(?: fret)?|none|no capo)$/i.test(value),
  tempo: (value) => /^\d{1,3}(?:\.\d+)?(?: ?bpm)?$/i.test(value),
  time: (value) => /^\d{1,2}\/\d{1,2}$/.test(value),
  duration: (value) => /^\d[\d:]*$/.test(value),
};

/** Reads a line from the top of an OnSong file, such as "Title: Low Tide" or "Key: [G]". */
export function readOnSongLine(line: string): Directive | null {
  const match = TAGGED_LINE.exec(line);
  if (!match) return null;
  const name = match[1]?.trimEnd().toLowerCase() ?? '';
  if (name === 'ccli' || name === 'keywords') return { kind: 'hidden' };
  if (SMALL_PRINT.test(name)) return { kind: 'otherField', text: line };
  const field = headerField(OTHER_NAMES.get(name) ?? name);
  const value = match[2]?.trim() ?? '';
  return field && (LOOKS_RIGHT[field]?.(value) ?? true) ? { kind: 'field', field, value } : null;
}

/** Tags that have no meaning here may stand among those of a header. */
export const isTagged = (line: string) => /^[\w ()]{1,25}: /.test(line);

const LONGEST_HEADER = 12;
const PLAIN_WORDS = /^[^#[{:\s][^[{:]*$/;

function leadingTags(lines: string[]): Directive[] {
  const tags = [];
  for (const line of lines) {
    const tag = readOnSongLine(line);
    if (!tag && !isTagged(line) && line.trim() !== '') break;
    if (tag && tag.kind !== 'otherField') tags.push(tag);
  }
  return tags;
}

/** An OnSong file may open with a bare title and artist, above its tagged lines. One field a line. */
export function untaggedHeader(lines: string[]): Directive[] {
  const count = lines.slice(0, 3).findIndex((line) => !PLAIN_WORDS.test(line));
  if (count < 1) return [];
  const tags = leadingTags(lines.slice(count, LONGEST_HEADER));
  if (tags.length === 0 || tags.some((tag) => tag.kind === 'field' && tag.field === 'title')) return [];
  return lines
    .slice(0, count)
    .map((line, index) => ({ kind: 'field', field: index === 0 ? 'title' : 'artist', value: line.trim() }));
}
