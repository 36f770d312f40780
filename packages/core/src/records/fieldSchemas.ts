import { z } from 'zod';
import { utf8Length } from '../text';
import { FILE_TOO_LARGE, LIMITS } from './limits';

/** Each value's rule and message, declared once for the forms, the importers and the server. */

export const plainText = (label: string) =>
  z
    .string(`${label} must be text.`)
    .refine((value) => !value.includes('\0'), `${label} contains a NUL character, which cannot be stored.`);

const shortText = (label: string, longest: number) =>
  plainText(label).max(longest, `${label} can have up to ${longest} characters.`);

const requiredText = (label: string, longest: number) =>
  shortText(label, longest).regex(/\S/, `${label} is required.`);

function numberIn(label: string, { min, max }: { min: number; max: number }, unit = '') {
  const message = `${label} must be from ${min} to ${max}${unit}.`;
  return z.number(message).min(min, message).max(max, message);
}

const wholeIn = (label: string, range: { min: number; max: number }, unit = '') =>
  numberIn(label, range, unit).int(`${label} must be a whole number.`);

export const idSchema = z.guid('An id must be a UUID.');

const keyName = z.string().regex(/^[A-G][#b]?m?$/, 'Key must be a note such as G, Bb or F#m.');

export const songFieldSchemas = {
  title: requiredText('Title', LIMITS.titleLength),
  artist: shortText('Artist', LIMITS.artistLength).nullable(),
  key: keyName.nullable(),
  tempoBpm: wholeIn('Tempo', LIMITS.tempoBpm, ' BPM').nullable(),
  durationSec: wholeIn('Duration', LIMITS.durationSec, ' seconds').nullable(),
  lyrics: plainText('Lyrics').refine(
    (lyrics) => utf8Length(lyrics) <= LIMITS.lyricsBytes,
    `Lyrics can be up to ${LIMITS.lyricsBytes / 1024} KB.`,
  ),
  notes: plainText('Notes'),
  transpose: wholeIn('Transpose', LIMITS.transpose),
  pickedKey: keyName.nullable(),
  capo: wholeIn('Capo', LIMITS.capo).nullable(),
  zoomScale: numberIn('Zoom', LIMITS.zoomScale),
  scrollSpeed: numberIn('Scroll speed', LIMITS.scrollSpeed, ' lines a second').nullable(),
  audioId: idSchema.nullable(),
  pdfId: idSchema.nullable(),
  deleted: z.boolean(),
};

export const setlistFieldSchemas = {
  name: requiredText('Name', LIMITS.setlistNameLength),
  gigDate: z.iso.date('Date must be a real day, as YYYY-MM-DD.').nullable(),
  venue: shortText('Venue', LIMITS.venueLength).nullable(),
  notes: plainText('Notes'),
  copiedFromId: idSchema.nullable(),
  startTime: z.iso
    .time({ precision: -1, error: 'Start time must be a time of day, such as 20:30.' })
    .nullable(),
  gapSec: wholeIn('Gap', LIMITS.gapSec, ' seconds').nullable(),
  setTargetSec: wholeIn('Set length', LIMITS.slotSec, ' seconds').nullable(),
  deleted: z.boolean(),
};

export const itemFieldSchemas = {
  songId: idSchema.nullable(),
  songTitle: shortText('Song title', LIMITS.titleLength),
  transpose: songFieldSchemas.transpose.nullable(),
  pickedKey: songFieldSchemas.pickedKey,
  capo: songFieldSchemas.capo,
  note: shortText('Note', LIMITS.itemNoteLength).nullable(),
  breakLabel: shortText('Label', LIMITS.breakLabelLength).nullable(),
  breakSec: wholeIn('Break length', LIMITS.slotSec, ' seconds').nullable(),
  setTargetSec: setlistFieldSchemas.setTargetSec,
};

export const attachmentFieldSchemas = {
  songId: idSchema,
  kind: z.enum(['mp3', 'pdf'], 'An attachment must be an MP3 or a PDF.'),
  fileName: requiredText('File name', LIMITS.fileNameLength),
  sizeBytes: z.int().min(0).max(LIMITS.fileBytes, FILE_TOO_LARGE),
  remoteKey: shortText('File key', 100).nullable(),
  deleted: z.boolean(),
};

/** The first thing wrong with a value, worded for the musician, or null. */
export function problemWith(schema: z.ZodType, value: unknown): string | null {
  return schema.safeParse(value).error?.issues[0]?.message ?? null;
}
