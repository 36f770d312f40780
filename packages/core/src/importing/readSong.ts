import { parseKey } from '../chords';
import { LIMITS, problemWith, songFieldSchemas } from '../records';
import { countOf, shorten } from '../text';
import { formatLength } from '../time';
import { FIELD_LABELS, type ImportField, type Reading, type SongDetails } from './types';
import { readLength, readTempo, type LengthUnit } from './values';

/** A song's values as a file spells them. */
export type WrittenSong = Record<ImportField, string>;

const LONGEST_DETAIL = 40;
/** A bare number is seconds, but one this small was probably meant as minutes. */
const FEW_SECONDS = /^\s*(?:[1-9]|1[0-5])\s*$/;

const EXPECTED: Record<keyof SongDetails, string> = {
  key: 'a key such as G, Bb or F#m',
  tempoBpm: `a tempo from ${LIMITS.tempoBpm.min} to ${LIMITS.tempoBpm.max} BPM`,
  durationSec: `a length such as 3:30, up to ${formatLength(LIMITS.durationSec.max)}`,
};

export const oneLine = (text: string) => text.replace(/[\s\u200b]+/g, ' ').trim();

const nameIn = (text: string) => text.replace(/[\n\t\u200b]+/g, ' ').trim();

/** Users' text inside a message. */
export const quoted = (text: string) => `“${text.length > 60 ? `${shorten(text, 60)}…` : text}”`;

/** An unreadable key, tempo or length costs only itself: it gives a warning and moves to the notes. */
export function readSong(written: WrittenSong, unit: LengthUnit = 'seconds'): Reading {
  const title = nameIn(written.title);
  const warnings: string[] = [];
  const notes = written.notes ? [written.notes] : [];

  function detail<Value>(field: keyof SongDetails, read: (text: string) => Value | null): Value | null {
    const text = oneLine(written[field]);
    if (!text) return null;
    const value = text.length > LONGEST_DETAIL ? null : read(text.normalize('NFKC'));
    if (value !== null && !problemWith(songFieldSchemas[field], value)) return value;
    warnings.push(`${quoted(text)} is not ${EXPECTED[field]}. It is kept in the notes of ${quoted(title)}.`);
    notes.push(`${FIELD_LABELS[field]}: ${text}`);
    return null;
  }

  const song = {
    title,
    artist: nameIn(written.artist) || null,
    key: detail('key', parseKey),
    tempoBpm: detail('tempoBpm', readTempo),
    durationSec: detail('durationSec', (text) => readLength(text, unit)),
    lyrics: written.lyrics,
    notes: notes.join('\n'),
  };
  if (unit === 'seconds' && FEW_SECONDS.test(written.durationSec))
    warnings.push(
      `${quoted(title)} is read as ${countOf(song.durationSec ?? 0, 'second')} long. For minutes, write ${song.durationSec}:00.`,
    );
  const error =
    problemWith(songFieldSchemas.title, song.title) ??
    problemWith(songFieldSchemas.artist, song.artist) ??
    problemWith(songFieldSchemas.lyrics, song.lyrics);
  return error ? { error } : { song, warnings };
}
