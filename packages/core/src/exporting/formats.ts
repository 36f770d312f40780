import type { Work } from '../importing';
import type { Song } from '../records';
import { countOf } from '../text';
import { songAsChordPro } from './chordPro';
import { CSV_HEADINGS, songAsCsv } from './csv';

export type ExportFormat = 'csv' | 'chordpro';

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}

export const EXPORT_CHOICES: { format: ExportFormat; title: string; hint: string }[] = [
  { format: 'csv', title: 'Export as CSV', hint: 'One row a song, for any spreadsheet' },
  { format: 'chordpro', title: 'Export as ChordPro', hint: 'One file of charts, for other song apps' },
];

export const exportNote = (songCount: number) =>
  songCount === 0
    ? 'Once you have songs, you can take them out from here.'
    : `Either file holds your ${countOf(songCount, 'song')} and imports back the same. Setlists, PDFs and MP3s are not in it.`;

const FORMATS = {
  csv: { extension: 'csv', mimeType: 'text/csv', opening: CSV_HEADINGS, between: '', write: songAsCsv },
  chordpro: {
    extension: 'cho',
    mimeType: 'text/plain',
    opening: '',
    between: '\n{new_song}\n',
    write: songAsChordPro,
  },
};

/** `day` is today, as YYYY-MM-DD. */
export function* writeExport(format: ExportFormat, songs: readonly Song[], day: string): Work<ExportFile> {
  const { extension, mimeType, opening, between, write } = FORMATS[format];
  const written = [];
  for (const song of songs) {
    written.push(write(song));
    yield;
  }
  return { name: `downstage-songs-${day}.${extension}`, mimeType, text: opening + written.join(between) };
}
