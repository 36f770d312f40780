import { parseKey } from '../chords';
import { headerField, type Directive } from './directives';
import type { HeaderField } from './types';

const TAGGED_LINE = /^([a-z]{3,8}) ?:(.+)/i;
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
  const name = match[1]?.toLowerCase() ?? '';
  if (name === 'ccli' || name === 'keywords') return { kind: 'hidden' };
  const field = headerField(OTHER_NAMES.get(name) ?? name);
  const value = match[2]?.trim() ?? '';
  return field && (LOOKS_RIGHT[field]?.(value) ?? true) ? { kind: 'field', field, value } : null;
}

const PLAIN_WORDS = /^[^#[{:\s][^[{:]*$/;

/** An OnSong file may open with a bare title and artist, right above its tagged lines. One field a line. */
export function untaggedHeader(lines: string[]): Directive[] {
  const count = lines.slice(0, 3).findIndex((line) => !PLAIN_WORDS.test(line));
  const firstTag = count > 0 ? readOnSongLine(lines[count] ?? '') : null;
  if (!firstTag || (firstTag.kind === 'field' && firstTag.field === 'title')) return [];
  return lines
    .slice(0, count)
    .map((line, index) => ({ kind: 'field', field: index === 0 ? 'title' : 'artist', value: line.trim() }));
}
