import { bySemitones, moveNote, noteName, pitchOf, readNote, type Notation, type Note } from './notes';

export interface Key {
  tonic: Note;
  isMinor: boolean;
}

const TONICS = 'C C# Db D D# Eb E F F# Gb G G# Ab A A# Bb B'.split(' ');

/** Every name offered for a song's own key, rising from C. */
export const SONG_KEYS = { major: TONICS, minor: TONICS.map((tonic) => `${tonic}m`) };

/** Reads a name in the stored form, such as "Bb" or "F#m". */
export function keyOf(name: string): Key {
  const isMinor = name.endsWith('m');
  return { tonic: readNote(isMinor ? name.slice(0, -1) : name), isMinor };
}

export const keyName = ({ tonic, isMinor }: Key) => noteName(tonic) + (isMinor ? 'm' : '');

/** The number of sharps in a key's signature, or of flats if negative. */
export const signatureOf = ({ tonic, isMinor }: Key) => (isMinor ? tonic - 3 : tonic);

/** Whether players use this name: D# major, with nine sharps, is always called Eb. */
export const isInUse = (key: Key) => Math.abs(signatureOf(key)) <= 6;

const USUAL_MAJORS = { lowest: readNote('Db'), highest: readNote('F#') };
const USUAL_MINORS = { lowest: readNote('Eb'), highest: readNote('G#') };

/** The key some semitones away, under the name that players give it most. */
export function usualKey({ tonic, isMinor }: Key, semitones: number): Key {
  return { tonic: moveNote(tonic, bySemitones(semitones, isMinor ? USUAL_MINORS : USUAL_MAJORS)), isMinor };
}

const STORED_KEY = /^[A-G][#b]?m?$/;
const TYPED_KEY =
  /^(d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si|[a-h])[ -]?(?:([#♯]|sharp|is)|([b♭]|flat|es|(?<=[ae])s))?[ -]?(?:(m|mi|min|minor|moll|menor|mineur|minore|-)|maj|major|dur|mayor|maior|majeur|maggiore)?\.?$/i;
const LONGEST_TYPED_KEY = 40;

/** A key as people type it ("Cmin", "F♯ minor", "bb", "[G]", "H-Dur", "Sol") in the stored form, or null. */
export function parseKey(text: string, notation: Notation = 'letters'): string | null {
  if (notation !== 'german' && STORED_KEY.test(text)) return text;
  const typed = text.trim();
  if (typed.length > LONGEST_TYPED_KEY) return null;
  const match = TYPED_KEY.exec(typed.replace(/^\[\s*|\s*\]$|^key of /gi, '').replace(/\s+/g, ' '));
  if (!match) return null;
  const [name, letter, sharp, flat, minor] = match;
  const accidental = sharp ? '#' : flat ? 'b' : '';
  return keyName({
    tonic: readNote(`${letter}${accidental}`, /dur|moll/i.test(name) ? 'german' : notation),
    // As in a chord's name, a capital M alone means major.
    isMinor: minor !== undefined && minor !== 'M',
  });
}

/** Sorts keys by pitch from C, each major before its minor and sharps before flats. No key comes last. */
export function keyRank(name: string | null): number {
  if (name === null) return 12 * 4;
  const { tonic, isMinor } = keyOf(name);
  return pitchOf(tonic) * 4 + (isMinor ? 2 : 0) + (name[1] === 'b' ? 1 : 0);
}
