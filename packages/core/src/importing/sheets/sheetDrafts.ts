import { readExtras, EXTRAS_HEADING, unguardCell, withExtras } from '../ownFormat';
import { quoted, readSong } from '../readSong';
import { asChordPro, hasUnreadableLetters, SAVE_SHEET_AS_UTF8 } from '../text';
import type { Draft, ImportField, Reading } from '../types';
import { lengthUnitOf } from './headings';
import type { ColumnMapping } from './mapping';
import { isFilled } from './rows';
import type { Sheet } from './sheet';

const NO_TITLE = 'This row has no title.';
const TOTAL = /^\s*(grand |sub ?)?(totals?|sum)( time| length| duration)?:?\s*$/i;
const SET =
  /^[\s*=-]*(set ?#?(\d|one|two|three|four|i{1,3})|(1st|2nd|3rd|first|second|third) set)[\s:*=-]*$/i;
const BETWEEN_SETS = /^[\s*=-]*((set )?break|interval|intermission|encores?)[\s:*=-]*$/i;
const FIGURES = /^[\d\s:.,]*$/;
/** What people and other programs write for "none". */
const NO_VALUE = /^\s*([-–—]+|0[0:.,]*)\s*$/;

/** Whether a row holds this label once, and at most figures beside it. */
function isLabelled(cells: string[], label: RegExp): boolean {
  const words = cells.filter((cell) => !FIGURES.test(cell));
  return words.length === 1 && label.test(words[0] ?? '');
}

const isTotal = (cells: string[]) => isLabelled(cells, TOTAL) && FIGURES.test(cells.at(-1) ?? '');

/** Some programs keep a cell on one line by spelling its line breaks out. */
const withLineBreaks = (cell: string) =>
  cell.includes('\n') ? cell : cell.replace(/(\\r)?\\n|<br ?\/?>/g, '\n');

function rowReader(sheet: Sheet, { hasHeadings, columns }: ColumnMapping): (cells: string[]) => Reading {
  const headings = (hasHeadings && sheet.rows[0]?.cells) || [];
  const unit = lengthUnitOf(headings[columns.durationSec ?? -1] ?? '');
  const extrasColumn = headings.indexOf(EXTRAS_HEADING);
  const mappedWidths = Object.values(columns).map((column) => column + 1);
  const namedWidth = Math.max((hasHeadings && sheet.rows[0]?.width) || Infinity, ...mappedWidths);
  // "Encore" and "Intermission" are songs too, unless the sheet is laid out in sets.
  const dividers = sheet.rows.some(({ cells }) => isLabelled(cells, SET)) ? [SET, BETWEEN_SETS] : [];

  return (rowCells) => {
    // A list of titles alone is saved without quotation marks around its commas.
    const cells = namedWidth === 1 ? [rowCells.join(sheet.delimiter)] : rowCells;
    const cell = (field: ImportField) => unguardCell(cells[columns[field] ?? -1] ?? '');
    const extras = readExtras(cells[extrasColumn] ?? '');
    const detail = (field: ImportField) => (extras ? cell(field) : cell(field).replace(NO_VALUE, ''));
    const surplus = cells.slice(namedWidth).join(sheet.delimiter).trim();
    const written = {
      title: cell('title'),
      artist: cell('artist'),
      key: detail('key'),
      tempoBpm: detail('tempoBpm'),
      durationSec: detail('durationSec'),
      lyrics: extras ? cell('lyrics') : asChordPro(withLineBreaks(cell('lyrics'))),
      notes: extras ? cell('notes') : `${cell('notes').trim()}\n${surplus}`.trim(),
    };

    if (cells.some(hasUnreadableLetters)) return { error: SAVE_SHEET_AS_UTF8 };
    if (extras) return withExtras(readSong(written), extras);
    if (isTotal(cells)) return { skipped: 'This row is a total, not a song.' };
    if (dividers.some((label) => isLabelled(cells, label)))
      return { skipped: 'This row marks a set or a break, not a song.' };
    if (cells.length === headings.length && cells.every((text, column) => text === headings[column]))
      return { skipped: 'This row repeats the headings.' };
    if (!isFilled(written.title)) return { error: NO_TITLE };

    const reading = readSong(written, unit);
    return surplus ? withSurplus(reading, surplus, sheet.delimiter) : reading;
  };
}

/** More cells than headings may mean that they all shifted. Details that read well show that they did not. */
function withSurplus(reading: Reading, surplus: string, delimiter: string): Reading {
  if (!('song' in reading)) return reading;
  const { song, warnings } = reading;
  if (warnings.length === 0 && (song.key ?? song.tempoBpm ?? song.durationSec) !== null)
    return {
      song,
      warnings: [`${quoted(surplus)} has no heading. It is kept in the notes of ${quoted(song.title)}.`],
    };
  return {
    error: `This row has more cells than there are headings. Put quotation marks around any cell that contains ${delimiter === '\t' ? 'a tab' : quoted(delimiter)}.`,
  };
}

export function* sheetDrafts(sheet: Sheet, mapping: ColumnMapping): Generator<Draft> {
  const read = rowReader(sheet, mapping);
  for (const { line, cells, fault } of sheet.rows.slice(mapping.hasHeadings ? 1 : 0))
    yield { line, ...(fault ? { error: fault } : read(cells)) };
}
