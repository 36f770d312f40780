import Papa from 'papaparse';
import { IMPORT_LIMITS, ImportRefusal, TOO_MANY_SONGS } from '../limits';
import type { Work } from '../work';

export interface Row {
  /** The line of the file on which the row starts. */
  line: number;
  /** Without the empty cells at its end. */
  cells: string[];
  /** With them. */
  width: number;
  /** Why the row could not be split into cells. */
  fault?: string;
}

/** Room for a title, headings and totals around the songs. */
const SPARE_ROWS = 100;

const QUOTING = 'Put the whole cell in quotation marks, and double those inside it.';
const ENDLESS_ROW = `This row is over 1 MB, or a quotation mark in it is never closed, so nothing from here on was read. ${QUOTING}`;

const strayQuote = (first: number, last: number) =>
  `A quotation mark is out of place${last > first ? `, so lines ${first} to ${last} were not read` : ''}. ${QUOTING}`;

export const isFilled = (cell: string) => /\S/.test(cell);

function lineBreaksIn(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** The whole rows at the start of a piece of a file, and how far they reach. */
export function parsePiece(piece: string, delimiter: string, firstLine: number, endsFile: boolean) {
  const parsed = { rows: [] as Row[], emptyRows: 0, length: 0, nextLine: firstLine };
  Papa.parse<string[]>(piece, {
    delimiter,
    // Left to guess the line ending, papaparse takes seconds on a phone.
    newline: '\n',
    step: ({ data, errors, meta }) => {
      if (!endsFile && meta.cursor >= piece.length) return;
      const source = piece.slice(parsed.length, meta.cursor);
      const line = parsed.nextLine;
      const cells = data.slice(0, data.findLastIndex(isFilled) + 1);
      if (errors.length > 0)
        parsed.rows.push({
          line,
          cells: [],
          width: 0,
          fault: strayQuote(line, line + lineBreaksIn(source.trimEnd())),
        });
      else if (cells.length > 0) parsed.rows.push({ line, cells, width: data.length });
      else parsed.emptyRows++;
      parsed.nextLine += lineBreaksIn(source);
      parsed.length = meta.cursor;
    },
  });
  return parsed;
}

/** Every row that holds something. The text's line ends are all "\n". */
export function* readRows(text: string, delimiter: string): Work<Row[]> {
  const rows: Row[] = [];
  let emptyRows = 0;
  for (let offset = 0, line = 1; offset < text.length;) {
    const end = offset + IMPORT_LIMITS.rowCharacters;
    const parsed = parsePiece(text.slice(offset, end), delimiter, line, end >= text.length);
    if (parsed.length === 0) return [...rows, { line, cells: [], width: 0, fault: ENDLESS_ROW }];

    for (const row of parsed.rows) rows.push(row);
    emptyRows += parsed.emptyRows;
    if (rows.length > IMPORT_LIMITS.songs + SPARE_ROWS || emptyRows > IMPORT_LIMITS.emptyRows)
      throw new ImportRefusal(TOO_MANY_SONGS);
    offset += parsed.length;
    line = parsed.nextLine;
    yield;
  }
  return rows;
}
