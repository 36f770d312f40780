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

/** "Total" with only figures beside it. */
function isTotal(cells: string[]): boolean {
  const [label = '', ...figures] = cells.filter(isFilled);
  return TOTAL.test(label) && figures.length > 0 && figures.every((cell) => /^[\d\s:.,]+$/.test(cell));
}

function rowReader(sheet: Sheet, { hasHeadings, columns }: ColumnMapping): (cells: string[]) => Reading {
  const headings = (hasHeadings && sheet.rows[0]?.cells) || [];
  const unit = lengthUnitOf(headings[columns.durationSec ?? -1] ?? '');
  const extrasColumn = headings.indexOf(EXTRAS_HEADING);
  const mappedWidths = Object.values(columns).map((column) => column + 1);
  const namedWidth = Math.max((hasHeadings && sheet.rows[0]?.width) || Infinity, ...mappedWidths);

  return (rowCells) => {
    // A list of titles alone is saved without quotation marks around its commas.
    const cells = namedWidth === 1 ? [rowCells.join(sheet.delimiter)] : rowCells;
    const cell = (field: ImportField) => unguardCell(cells[columns[field] ?? -1] ?? '');
    const extras = readExtras(cells[extrasColumn] ?? '');
    const surplus = cells.slice(namedWidth).join(sheet.delimiter).trim();
    const written = {
      title: cell('title'),
      artist: cell('artist'),
      key: cell('key'),
      tempoBpm: cell('tempoBpm'),
      durationSec: cell('durationSec'),
      lyrics: extras ? cell('lyrics') : asChordPro(cell('lyrics')),
      notes: extras ? cell('notes') : `${cell('notes').trim()}\n${surplus}`.trim(),
    };

    if (cells.some(hasUnreadableLetters)) return { error: SAVE_SHEET_AS_UTF8 };
    if (extras) return withExtras(readSong(written), extras);
    if (isTotal(cells)) return { skipped: 'This row is a total, not a song.' };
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
