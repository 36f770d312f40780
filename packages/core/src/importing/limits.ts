import { formatCount } from '../text';

const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  songs: 50_000,
  /** Spreadsheets and charts together. PDFs and MP3s are copied, never held in memory. */
  textBytes: 100 * MB,
  rowCharacters: MB,
  /** A spreadsheet program can save all of its 1,048,576 rows, empty or not. */
  emptyRows: 1_100_000,
  columns: 200,
} as const;

const IN_PARTS = 'Import it in smaller parts.';

export const TOO_MANY_SONGS = `One import takes up to ${formatCount(IMPORT_LIMITS.songs)} songs or files. ${IN_PARTS}`;
export const TOO_MUCH_TEXT = `One import takes up to ${IMPORT_LIMITS.textBytes / MB} MB of spreadsheets and charts. ${IN_PARTS}`;

/** Stops a whole import. Its message is worded for the musician. */
export class ImportRefusal extends Error {}
