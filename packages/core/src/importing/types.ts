import type { SongFields } from '../records';

/** The fields that a column or a chart's header can fill, in the order that screens list them. */
export const IMPORT_FIELDS = [
  'title',
  'artist',
  'key',
  'tempoBpm',
  'durationSec',
  'lyrics',
  'notes',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const FIELD_LABELS: Record<ImportField, string> = {
  title: 'Title',
  artist: 'Artist',
  key: 'Key',
  tempoBpm: 'Tempo',
  durationSec: 'Duration',
  lyrics: 'Lyrics',
  notes: 'Notes',
};

/** The values that may be unreadable without costing the song. */
export type SongDetails = Pick<SongFields, 'key' | 'tempoBpm' | 'durationSec'>;

/** Only a file that Downstage exported says how a song is viewed. */
export type ViewSettings = Pick<SongFields, 'transpose' | 'pickedKey' | 'capo' | 'zoomScale' | 'scrollSpeed'>;

export type ImportedSong = Pick<SongFields, ImportField> & Partial<ViewSettings>;

/** What one row or one chart turned out to be. */
export type Reading =
  { song: ImportedSong; warnings: string[]; fromExport?: true } | { error: string } | { skipped: string };

export type Draft = Reading & { line: number };

/** Something to tell the user. `line` is where the row or chart starts, or null for a whole file. */
export interface Remark {
  file: string;
  line: number | null;
  message: string;
}
