import { z } from 'zod';
import { songFieldSchemas } from '../records';
import type { ImportedSong, Reading } from './types';

/**
 * What an export adds to plain CSV and ChordPro so that it imports back the same.
 * A song that carries extras, even empty ones, is taken to the letter.
 */
export type Extras = Partial<ImportedSong>;

export const EXTRAS_HEADING = 'Downstage';

const extrasSchema = z.object(songFieldSchemas).omit({ audioId: true, pdfId: true, deleted: true }).partial();

export function readExtras(json: string): Extras | null {
  if (!json) return null;
  try {
    return extrasSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function withExtras(reading: Reading, extras: Extras): Reading {
  return 'song' in reading ? { ...reading, song: { ...reading.song, ...extras }, fromExport: true } : reading;
}

// Apostrophes count, so that a title which begins with the guard keeps it.
const FORMULA = /^['\s]*[=+\-@＝＋－＠\t]/;

/** An apostrophe stops a spreadsheet from running the cell as a formula. */
export const guardCell = (text: string) => (FORMULA.test(text) ? `'${text}` : text);
export const unguardCell = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

const EXTRAS_LINE = /^\{x_downstage:(.*)\}\n/m;
const LYRICS_END = '\n{x_downstage_end}';
const BREAKS_A_DIRECTIVE = /[{}[\]\u0085\u2028\u2029]/g;
const NEW_SONG = /(\{\s*)((?:x_)*(?:new_song|ns)\b)/gi;
const HIDDEN_NEW_SONG = /(\{\s*)x_((?:x_)*(?:new_song|ns)\b)/gi;

const jsonEscape = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** The lyrics between two private directives, with any {new_song} of their own kept from splitting them. */
export function writeExportedBody(extras: Extras, lyrics: string): string {
  const members = JSON.stringify(extras).slice(1, -1).replace(BREAKS_A_DIRECTIVE, jsonEscape);
  return `{x_downstage:${members}}\n${lyrics.replace(NEW_SONG, '$1x_$2')}${LYRICS_END}`;
}

/** Null for any other chart, and for an exported one whose private lines were since disturbed. */
export function readExportedBody(chart: string): { extras: Extras; lyrics: string } | null {
  const found = chart.endsWith(LYRICS_END) && EXTRAS_LINE.exec(chart);
  const extras = found && readExtras(`{${found[1]}}`);
  if (!extras) return null;
  const lyrics = chart.slice(found.index + found[0].length, -LYRICS_END.length);
  return { extras, lyrics: lyrics.replace(HIDDEN_NEW_SONG, '$1$2') };
}
