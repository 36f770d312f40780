import { foldText } from '../../text';
import { IMPORT_LIMITS } from '../limits';
import { IMPORT_FIELDS, type ImportField } from '../types';
import type { LengthUnit } from '../values';
import { isFilled, type Row } from './rows';

/** Which column, counted from 0, fills each field. */
export type Columns = Partial<Record<ImportField, number>>;

/** Folded and without spaces, the surest first: beside "Title", a "Track" column holds numbers. */
const NAMES: Record<ImportField, string> = {
  title: `title songtitle songname tracktitle trackname nameofsong titles titel titre titulo titolo tytul nazev song songs
    tune tunename hymn piece lied chanson cancion canzone name track`,
  artist: `artist artistname artists artistnames originalartist artistband bandartist band bandname performer
    performedby singer interpret kunstler artiste artista artiest interprete author authors composer writer by`,
  key: `key songkey ourkey musicalkey keysignature chordchartkey defaultkey originalkey origkey keys tonart
    tonalite tonalidad tonalita toonsoort tono`,
  tempoBpm: 'bpm tempobpm beatsperminute tempo songtempo',
  durationSec: `duration length songlength songduration tracklength trackduration runningtime runtime playtime
    approxlength totaltime dauer lange duree duracion duracao durata duur time seconds minutes mins`,
  lyrics: `lyrics lyric songlyrics chordpro lyricschords chordslyrics lyricsandchords chordsandlyrics words
    songtext liedtext paroles letra testo chordchart chart text chords`,
  notes: 'notes note songnotes comments comment remarks remark memo notizen bemerkungen notas remarques',
};

const KNOWN = new Map(
  IMPORT_FIELDS.flatMap((field) => NAMES[field].split(/\s+/).map((name, rank) => [name, { field, rank }])),
);

const LONGEST_HEADING = 60;
const ROWS_SEARCHED = 50;
const UNIT = / (in )?(s|secs?|seconds|ms|milliseconds|mins?|minutes|m+ ss)$/;

const wordsOf = (heading: string) => foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2'));

function meaningOf(heading: string) {
  // "Song #" numbers the songs.
  if (heading.length > LONGEST_HEADING || heading.trimEnd().endsWith('#')) return undefined;
  // Planning Center lists a song's details under its first arrangement.
  const words = wordsOf(heading.replace(/[([].*/s, '')).replace(/^arrangement (1 )?/, '');
  return KNOWN.get(words.replaceAll(' ', '')) ?? KNOWN.get(words.replace(UNIT, '').replaceAll(' ', ''));
}

export function columnsNamedBy(headings: string[]): Columns {
  const columns: Columns = {};
  const ranks: Columns = {};
  headings.slice(0, IMPORT_LIMITS.columns).forEach((heading, column) => {
    const meaning = meaningOf(heading);
    if (!meaning || meaning.rank >= (ranks[meaning.field] ?? Infinity)) return;
    columns[meaning.field] = column;
    ranks[meaning.field] = meaning.rank;
  });
  return columns;
}

export function lengthUnitOf(heading: string): LengthUnit {
  const words = wordsOf(heading.slice(0, LONGEST_HEADING));
  if (/\b(ms|milliseconds)\b/.test(words)) return 'milliseconds';
  return /\b(mins?|minutes)$/.test(words) ? 'minutes' : 'seconds';
}

/** A few known words prove little further down, since "Name", "Time" and "Words" are songs too. */
function couldBeHeadings(row: Row, above: Row[], columns: Columns): boolean {
  const fieldCount = Object.keys(columns).length;
  const previous = above.at(-1);
  const opensTable =
    !previous ||
    (above.every(({ cells }) => cells.filter(isFilled).length === 1) &&
      (row.cells.length > 1 || row.line > previous.line + 1 || /title/i.test(row.cells.join())));
  if ('title' in columns) return opensTable || fieldCount > 1;
  return fieldCount > (opensTable ? 1 : 2);
}

/** The row that names the title and the most other fields. A page title or facts about the gig may stand above. */
export function findHeadings(rows: Row[]): { index: number; fieldCount: number; namesTitle: boolean } | null {
  const candidates = rows.slice(0, ROWS_SEARCHED).flatMap((row, index) => {
    const columns = columnsNamedBy(row.cells);
    if (!couldBeHeadings(row, rows.slice(0, index), columns)) return [];
    return { index, fieldCount: Object.keys(columns).length, namesTitle: 'title' in columns };
  });
  candidates.sort(
    (one, other) => Number(other.namesTitle) - Number(one.namesTitle) || other.fieldCount - one.fieldCount,
  );
  return candidates[0] ?? null;
}
