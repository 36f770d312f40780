import { readHeader } from '../charts';
import { writeExportedBody } from '../importing/ownFormat';
import { shownNotes, type Song } from '../records';
import { formatLength } from '../time';
import { changedViewSettings } from './viewSettings';

/** The song's fields that a chart's header does not state as they are. */
function unstatedIn(chart: string, song: Song) {
  const header = readHeader(chart);
  const values = [
    { field: 'title', directive: 'title', text: song.title },
    { field: 'artist', directive: 'artist', text: song.artist ?? '' },
    { field: 'key', directive: 'key', text: song.key ?? '' },
    { field: 'tempoBpm', directive: 'tempo', text: String(song.tempoBpm ?? '') },
    {
      field: 'durationSec',
      directive: 'duration',
      text: song.durationSec === null ? '' : formatLength(song.durationSec),
    },
  ] as const;
  return values.filter(({ directive, text }) => (header[directive] ?? '') !== text);
}

/** Standard directives serve every program. Whatever they cannot say exactly goes into a private one. */
export function songAsChordPro(song: Song): string {
  const directives = unstatedIn(song.lyrics, song)
    .filter(({ text }) => text !== '')
    .map(({ directive, text }) => `{${directive}: ${text.replace(/[{}\s\u0085]/g, ' ')}}\n`)
    .join('');
  const notes = shownNotes(song);
  const unstated = unstatedIn(directives + writeExportedBody({}, song.lyrics), song);
  const extras = {
    ...Object.fromEntries(unstated.map(({ field }) => [field, song[field]])),
    ...(notes && { notes }),
    ...changedViewSettings(song),
  };
  return `${directives}${writeExportedBody(extras, song.lyrics)}\n`;
}
