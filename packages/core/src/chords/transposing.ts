import { isInUse, keyName, keyOf, signatureOf, SONG_KEYS, usualKey } from './keys';
import { bySemitones, FLATS, moveNote, pitchOf, SHARPS, withinOctave, type Spelling } from './notes';

/** How a song is to be played. A song's summary is one. */
export interface Transposition {
  /** The song's own key: its key field, else the text's `{key}`. */
  key: string | null;
  transpose: number;
  pickedKey: string | null;
  capo: number | null;
}

/** The fields to save, on a song or on a setlist item. */
export type TranspositionChange = Partial<Omit<Transposition, 'key'>>;

/** A setlist item's own values. Null follows the song. */
export type TranspositionOverride = {
  [Field in 'transpose' | 'pickedKey' | 'capo']: Transposition[Field] | null;
};

export function resolveTransposition(
  song: Transposition,
  item?: TranspositionOverride | null,
): Transposition {
  return {
    key: song.key,
    transpose: item?.transpose ?? song.transpose,
    pickedKey: item?.pickedKey ?? song.pickedKey,
    capo: item?.capo ?? song.capo,
  };
}

/** How − and + spell chords until a key is picked by name. */
export function steppedSpelling(key: string | null): Spelling {
  return key === null || signatureOf(keyOf(key)) > 0 ? SHARPS : FLATS;
}

/** The picked key, unless sync has merged it with an offset or a key that it does not belong to. */
export function validPickedKey({ key, transpose, pickedKey }: Transposition): string | null {
  if (key === null || pickedKey === null) return null;
  const own = keyOf(key);
  const picked = keyOf(pickedKey);
  const fits =
    own.isMinor === picked.isMinor && pitchOf(picked.tonic - own.tonic) === withinOctave(transpose);
  return fits ? pickedKey : null;
}

/** The one name of the key that is heard, for charts, rows, shared text and print. */
export function soundingKey(value: Transposition): string | null {
  const { key, transpose } = value;
  const picked = validPickedKey(value);
  if (picked !== null || key === null || transpose === 0) return picked ?? key;
  const { tonic, isMinor } = keyOf(key);
  return keyName({ tonic: moveNote(tonic, bySemitones(transpose, steppedSpelling(key))), isMinor });
}

/** "+2", "−3" or "0" */
const offsetLabel = (offset: number) => (offset > 0 ? `+${offset}` : offset < 0 ? `−${-offset}` : '0');

export const isTransposed = (value: Transposition) =>
  value.transpose !== 0 || soundingKey(value) !== value.key;

/** "G → A (+2)", "Key of G", "No key" or "No key (−1)" */
export function transpositionLabel(value: Transposition): string {
  if (!isTransposed(value)) return value.key === null ? 'No key' : `Key of ${value.key}`;
  const keys = value.key === null ? 'No key' : `${value.key} → ${soundingKey(value)}`;
  return `${keys} (${offsetLabel(value.transpose)})`;
}

export const NO_TRANSPOSITION = { transpose: 0, pickedKey: null } satisfies TranspositionChange;

type KeyChange = Pick<Transposition, 'transpose' | 'pickedKey'>;

/** One press of − or +. Past ±11 it comes round to 0. */
export function stepTransposition(value: Transposition, step: 1 | -1): KeyChange {
  const next = value.transpose + step;
  const transpose = Math.abs(next) < 12 ? next : 0;
  if (value.key === null || validPickedKey(value) === null) return { transpose, pickedKey: null };
  return {
    transpose,
    pickedKey: transpose === 0 ? value.key : keyName(usualKey(keyOf(value.key), transpose)),
  };
}

/** Moves to a key by name, the shorter way round. The song stays major or minor. With no key, nothing changes. */
export function pickKey({ key, transpose }: Transposition, name: string): KeyChange {
  if (key === null) return { transpose, pickedKey: null };
  const own = keyOf(key);
  const { tonic } = keyOf(name);
  const up = pitchOf(tonic - own.tonic);
  const nearest = up > 6 ? up - 12 : up;
  return {
    transpose: withinOctave(transpose) === up ? transpose : nearest,
    pickedKey: keyName({ tonic, isMinor: own.isMinor }),
  };
}

/** The key to offer as "Spell as F", where − and + have spelt against the new key's signature. */
export function betterSpelling(value: Transposition): string | null {
  const name = soundingKey(value);
  if (name === null || value.transpose === 0 || validPickedKey(value) !== null) return null;
  const sounding = keyOf(name);
  if (!isInUse(sounding)) return keyName(usualKey(sounding, 0));
  const signature = signatureOf(sounding);
  const disagrees = steppedSpelling(value.key) === SHARPS ? signature < 0 : signature > 0;
  // Capo shapes are spelt in their own key already.
  return disagrees && !value.capo ? name : null;
}

/** One tile of the key or capo picker. */
export interface TranspositionChoice {
  name: string;
  hint: string | null;
  isCurrent: boolean;
  change: TranspositionChange;
}

/** The keys that a song can be moved to by name, rising from C. */
export function keyChoices(value: Transposition): TranspositionChoice[] {
  if (value.key === null) return [];
  const sounding = soundingKey(value);
  return SONG_KEYS[keyOf(value.key).isMinor ? 'minor' : 'major']
    .filter((name) => name === value.key || isInUse(keyOf(name)))
    .map((name) => {
      const change = pickKey(value, name);
      const hint = name === value.key ? 'original' : offsetLabel(change.transpose);
      return { name, hint, isCurrent: name === sounding, change };
    });
}

/** What the key picker says to a song that has no key. */
export function missingKeyHint(suggestedKey: string | null): string {
  const question = 'Which key is this song written in?';
  return suggestedKey === null ? question : `${question} Its chords suggest ${suggestedKey}.`;
}
