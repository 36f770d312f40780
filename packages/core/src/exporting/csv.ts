import { EXTRAS_HEADING, guardCell } from '../importing/ownFormat';
import { FIELD_LABELS, IMPORT_FIELDS } from '../importing/types';
import { shownNotes, type Song } from '../records';
import { formatTotal } from '../time';
import { changedViewSettings } from './viewSettings';

// Semicolons and tabs too, since a spreadsheet program may split at either.
const NEEDS_QUOTES = /[",;\t\r\n]|^\s|\s$/;

const cell = (text: string) => (NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text);
const row = (texts: string[]) => `${texts.map(guardCell).map(cell).join(',')}\r\n`;

/** Without the byte-order mark, Excel reads UTF-8 as a local encoding. */
export const CSV_HEADINGS = `\ufeff${row([...IMPORT_FIELDS.map((field) => FIELD_LABELS[field]), EXTRAS_HEADING])}`;

export function songAsCsv(song: Song): string {
  const values = {
    ...song,
    notes: shownNotes(song),
    // A spreadsheet would save 0:45 back as 45 minutes, but leaves 0:00:45 alone.
    durationSec: song.durationSec === null ? null : formatTotal(song.durationSec),
  };
  return row([
    ...IMPORT_FIELDS.map((field) => String(values[field] ?? '')),
    JSON.stringify(changedViewSettings(song)),
  ]);
}
