import { IMPORT_LIMITS } from '../limits';
import type { Work } from '../work';
import { findHeadings } from './headings';
import { parsePiece, readRows, type Row } from './rows';

export interface Sheet {
  /** From the headings down, or every row when no headings were recognised. */
  rows: Row[];
  /** How many fields the first row names. */
  knownHeadings: number;
  width: number;
  delimiter: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16 * 1024;

/** How well a delimiter splits the top of the file: into known headings, else into rows of one width. */
function trial(text: string, delimiter: string) {
  const { rows } = parsePiece(text.slice(0, SAMPLE_LENGTH), delimiter, 1, true);
  const width = rows[0]?.cells.length ?? 1;
  const evenness = rows.filter(({ cells }) => cells.length > 1 && cells.length <= width).length * width;
  return { delimiter, fieldCount: findHeadings(rows)?.fieldCount ?? 0, evenness };
}

function chooseDelimiter(text: string): string {
  const trials = DELIMITERS.map((delimiter) => trial(text, delimiter));
  trials.sort((one, other) => other.fieldCount - one.fieldCount || other.evenness - one.evenness);
  return trials[0]?.delimiter ?? ',';
}

/** People type a space before a quoted cell, and cells such as `"Slow" Version` that only begin with a quotation. */
function mendTypedQuotes(text: string, delimiter: string): string {
  const cellStart = `(^|[${delimiter}])`;
  const halfQuoted = `"[^"\\n${delimiter}]+" +[^"\\s${delimiter}][^"\\n${delimiter}]*(?=$|[${delimiter}])`;
  if (!new RegExp(`${cellStart}( +"[^"]|${halfQuoted})`, 'm').test(text)) return text;
  // Quoted cells are matched whole, so that nothing inside one is touched.
  return text.replace(
    new RegExp(`${cellStart} *(?:(${halfQuoted})|("[^"]*(?:""[^"]*){0,2000}"))`, 'gm'),
    (_, start: string, half = '', whole?: string) => start + (whole ?? `"${half.replaceAll('"', '""')}"`),
  );
}

export function* readSheet(fileText: string): Work<Sheet> {
  // Excel's hint at the delimiter, and the fence around a table that was copied from a chat.
  const text = fileText.replace(/^("?sep=|```).*/i, '').replace(/\n```\n*$/, '\n');
  const delimiter = chooseDelimiter(text);
  const allRows = yield* readRows(mendTypedQuotes(text, delimiter), delimiter);
  const headings = findHeadings(allRows);
  const rows = allRows.slice(headings?.index);
  const widest = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  return {
    rows,
    knownHeadings: headings?.fieldCount ?? 0,
    width: Math.min(widest, IMPORT_LIMITS.columns),
    delimiter,
  };
}

/** Spreadsheet programs and music players save tab-separated tables as .txt. */
export function startsWithHeadings(text: string): boolean {
  const [firstLine = ''] = text.slice(0, SAMPLE_LENGTH).trimStart().split('\n', 1);
  return DELIMITERS.some((delimiter) => {
    const headings = findHeadings(parsePiece(firstLine, delimiter, 1, true).rows);
    return headings?.namesTitle && headings.fieldCount > 1;
  });
}
