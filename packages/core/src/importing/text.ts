import { convertChordsAbove } from '../charts';
import { LIMITS } from '../records';

const UNREADABLE = 'Some letters here cannot be read.';
export const SAVE_SHEET_AS_UTF8 = `${UNREADABLE} In your spreadsheet program, choose Save As, pick “CSV UTF-8”, and import that file.`;
export const SAVE_CHART_AS_UTF8 = `${UNREADABLE} In a text editor, choose Save As, set the encoding to UTF-8, and import that file.`;

/** An older encoding decodes to U+FFFD, and UTF-16 without its mark to NULs. */
export const hasUnreadableLetters = (text: string) => text.includes('\ufffd') || text.includes('\0');

/** Lyrics as ChordPro, without blank space around them. Those past the limit are left to be refused. */
export function asChordPro(typed: string): string {
  // Planning Center writes these directives without their braces.
  const text = typed.includes('_BREAK') ? typed.replace(/^(?:COLUMN|PAGE)_BREAK\b/gm, '{$&}') : typed;
  const isWorthReading = text !== '' && text.length <= LIMITS.lyricsBytes;
  return ((isWorthReading && convertChordsAbove(text)) || text).trim();
}
