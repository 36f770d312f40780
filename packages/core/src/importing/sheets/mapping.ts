import { parseKey } from '../../chords';
import { shorten } from '../../text';
import { EXTRAS_HEADING } from '../ownFormat';
import { oneLine } from '../readSong';
import type { ImportField } from '../types';
import { readLength } from '../values';
import { columnsNamedBy, type Columns } from './headings';
import { isFilled, type Row } from './rows';
import type { Sheet } from './sheet';

export interface ColumnMapping {
  /** Whether the sheet's first row names the columns. If not, it is a song. */
  hasHeadings: boolean;
  columns: Columns;
}

export interface ColumnChoice {
  column: number;
  /** Its heading, or "Column 3". */
  label: string;
  /** Its first values, to know it by. */
  sample: string;
}

const SAMPLE_ROWS = 20;
const SAMPLE_CHARACTERS = 60;

const samplesOf = (rows: Row[], column: number) =>
  rows.map(({ cells }) => shorten(cells[column] ?? '', SAMPLE_CHARACTERS).trim()).filter(isFilled);

/** Tried in this order. Bare numbers could be tempos, lengths or a running order, so the user says which. */
const LOOKS: [ImportField, (cell: string) => boolean][] = [
  ['durationSec', (cell) => /^\d+:\d\d/.test(cell)],
  ['key', (cell) => parseKey(cell) !== null],
  ['lyrics', (cell) => /[\n[]/.test(cell)],
  ['title', (cell) => /\p{L}/u.test(cell)],
  ['artist', (cell) => /\p{L}/u.test(cell)],
];

function columnsByContent(sheet: Sheet): Columns {
  const columns: Columns = {};
  for (let column = 0; column < sheet.width; column++) {
    const samples = samplesOf(sheet.rows.slice(0, SAMPLE_ROWS), column);
    const match = LOOKS.find(
      ([field, fits]) => columns[field] === undefined && samples.filter(fits).length > samples.length / 2,
    );
    if (match) columns[match[0]] = column;
  }
  return columns;
}

/** Seven o'clock, when it is read as a length. */
const EARLIEST_START = 7 * 60;

/** "Time" may say when each song starts: 8:00, 8:04, 8:09. */
function holdsStartTimes(sheet: Sheet, column: number): boolean {
  const times = samplesOf(sheet.rows.slice(1, SAMPLE_ROWS), column).flatMap(
    (cell) => readLength(oneLine(cell), 'seconds') ?? [],
  );
  return times.length > 2 && times.every((time, index) => time >= (times[index - 1] ?? EARLIEST_START));
}

export function guessMapping(sheet: Sheet): ColumnMapping {
  const hasHeadings = sheet.knownHeadings > 0;
  const headings = (sheet.rows[0]?.cells ?? []).map((heading, column) =>
    /^\s*time\s*$/i.test(heading) && holdsStartTimes(sheet, column) ? '' : heading,
  );
  return { hasHeadings, columns: hasHeadings ? columnsNamedBy(headings) : columnsByContent(sheet) };
}

/** Gives a column to a field, taking it from any other. Null leaves the field out. */
export function mapColumn(mapping: ColumnMapping, field: ImportField, column: number | null): ColumnMapping {
  const others = Object.entries(mapping.columns).filter(
    ([name, taken]) => name !== field && taken !== column,
  );
  return { ...mapping, columns: Object.fromEntries(column === null ? others : [...others, [field, column]]) };
}

export function columnChoices(sheet: Sheet, { hasHeadings }: ColumnMapping): ColumnChoice[] {
  const headings = sheet.rows.slice(0, hasHeadings ? 1 : 0);
  const songs = sheet.rows.slice(headings.length, SAMPLE_ROWS);
  return Array.from({ length: sheet.width }, (_, column) => ({
    column,
    label: oneLine(samplesOf(headings, column)[0] ?? `Column ${column + 1}`),
    sample: oneLine(samplesOf(songs, column).slice(0, 3).join(' · ')),
  }));
}

export function unusedColumnsNote(choices: ColumnChoice[], { columns }: ColumnMapping): string | null {
  const unused = choices.filter(
    ({ column, label, sample }) =>
      sample && label !== EXTRAS_HEADING && !Object.values(columns).includes(column),
  );
  return unused.length > 0 ? `Not imported: ${unused.map(({ label }) => label).join(', ')}` : null;
}

/** A mapping's heading names its file only when the import has several. */
export const columnsLabel = (fileName: string, fileCount: number) =>
  fileCount > 1 ? `Columns of ${fileName}` : 'Columns';
