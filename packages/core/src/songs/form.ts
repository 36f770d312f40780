import { z } from 'zod';
import { parseKey } from '../chords';
import {
  LIMITS,
  readForm,
  shownNotes,
  songFieldSchemas,
  type FormReading,
  type Song,
  type SongFields,
} from '../records';
import { formatLength, parseLength } from '../time';

const trimmed = z.string().trim();

/** A field that may be left empty. What cannot be read goes on as typed, for the field's rule to word the error. */
const optional = (read: (text: string) => unknown) =>
  trimmed.transform((text): unknown => (text === '' ? null : (read(text) ?? text)));

const DURATION_HINT = `Use minutes and seconds, such as 3:30, up to ${formatLength(LIMITS.durationSec.max)}.`;

export const typedDuration = optional(parseLength).pipe(
  z.number(DURATION_HINT).max(LIMITS.durationSec.max, DURATION_HINT).nullable(),
);

const formSchema = z.object({
  title: trimmed.pipe(songFieldSchemas.title),
  artist: optional(String).pipe(songFieldSchemas.artist),
  key: optional(parseKey).pipe(songFieldSchemas.key),
  tempoBpm: optional(Number).pipe(songFieldSchemas.tempoBpm),
  durationSec: typedDuration,
  notes: songFieldSchemas.notes,
  lyrics: songFieldSchemas.lyrics,
});

const FIELDS = formSchema.keyof().options;

export type SongFormField = keyof typeof formSchema.shape;
export type SongForm = Record<SongFormField, string>;

export function songToForm(song: Song | null): SongForm {
  return {
    title: song?.title ?? '',
    artist: song?.artist ?? '',
    key: song?.key ?? '',
    tempoBpm: String(song?.tempoBpm ?? ''),
    durationSec: typeof song?.durationSec === 'number' ? formatLength(song.durationSec) : '',
    notes: song ? shownNotes(song) : '',
    lyrics: song?.lyrics ?? '',
  };
}

const changedFields = (before: SongForm, after: SongForm) =>
  FIELDS.filter((field) => before[field] !== after[field]);

export const changedTexts = (before: SongForm, after: SongForm): Partial<SongForm> =>
  Object.fromEntries(changedFields(before, after).map((field) => [field, after[field]]));

/** Checks every field, and gives only those that the user changed. */
export function readSongForm(
  opened: Song | null,
  form: SongForm,
): FormReading<SongFormField, Partial<SongFields>> {
  const reading = readForm(formSchema, form);
  if ('errors' in reading) return reading;
  const touched = changedFields(songToForm(opened), form);
  return {
    value: Object.fromEntries(touched.map((field) => [field, reading.value[field]])),
  };
}
