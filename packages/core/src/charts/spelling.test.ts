import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pickKey, SONG_KEYS } from '../chords';
import { chartContents, readChart } from '.';

const SHARP_NAMES = 'C C# D D# E F F# G G# A A# B'.split(' ');
const FLAT_NAMES = 'C Db D Eb E F Gb G Ab A Bb B'.split(' ');
const OFFSETS = Array.from({ length: 23 }, (_, index) => index - 11);
const KEYS = [null, ...SONG_KEYS.major, ...SONG_KEYS.minor];

const pitch = (name) => Math.max(SHARP_NAMES.indexOf(name), FLAT_NAMES.indexOf(name));
const chartOf = (chords) => chords.map((chord) => `[${chord}]la`).join(' ');
const shown = (chords, options) => chartContents(readChart(chartOf(chords), options)).chords;

test.each(KEYS)('− and + spell every note and name the key at every offset from %s', (key) => {
  const takesSharps =
    key === null || key.includes('#') || ['G', 'D', 'A', 'E', 'B', 'Em', 'Bm'].includes(key);
  for (const transpose of OFFSETS) {
    const move = (name) =>
      transpose === 0 ? name : (takesSharps ? SHARP_NAMES : FLAT_NAMES)[(pitch(name) + transpose + 12) % 12];
    expect(shown(SONG_KEYS.major, { key, transpose })).toEqual(SONG_KEYS.major.map(move));
    expect(readChart('', { key, transpose }).soundingKey).toBe(key && key.replace(/^[A-G][#b]?/, move));
  }
});

// E# shows as F, and Cb as B.
const MAJOR_SCALES = {
  C: 'C D E F G A B',
  Db: 'Db Eb F Gb Ab Bb C',
  D: 'D E F# G A B C#',
  Eb: 'Eb F G Ab Bb C D',
  E: 'E F# G# A B C# D#',
  F: 'F G A Bb C D E',
  'F#': 'F# G# A# B C# D# E#',
  Gb: 'Gb Ab Bb Cb Db Eb F',
  G: 'G A B C D E F#',
  Ab: 'Ab Bb C Db Eb F G',
  A: 'A B C# D E F# G#',
  Bb: 'Bb C D Eb F G A',
  B: 'B C# D# E F# G# A#',
};
const written = (key) => MAJOR_SCALES[key].split(' ');
const plainly = (key) => written(key).map((note) => ({ 'E#': 'F', Cb: 'B' })[note] ?? note);

describe.each(Object.keys(MAJOR_SCALES))('the scale of %s', (key) => {
  const others = Object.keys(MAJOR_SCALES).filter((other) => other !== key);
  const relativeMinor = (major) => `${written(major)[5]}m`;
  const picking = (own, name) => ({ key: own, ...pickKey({ key: own, transpose: 0 }, name) });

  test('becomes the scale of any picked key, major or minor', () => {
    for (const target of others) {
      expect(shown(written(key), picking(key, target))).toEqual(plainly(target));
      expect(shown(written(key), picking(relativeMinor(key), relativeMinor(target)))).toEqual(
        plainly(target),
      );
    }
  });

  test('becomes the scale of the shapes at every offset and capo', () => {
    for (const transpose of OFFSETS) {
      for (let capo = 1; capo <= 11; capo++) {
        const lowered = (pitch(key) + transpose - capo + 24) % 12;
        const shapes = Object.keys(MAJOR_SCALES).find((name) => pitch(name) === lowered);
        expect(shown(written(key), { key, transpose, capo })).toEqual(
          shapes === key ? written(key) : plainly(shapes),
        );
      }
    }
  });
});

describe('any chord', () => {
  const SUFFIXES = [
    ...[
      '',
      'm',
      '7',
      'm7',
      'maj7',
      'mi7',
      'M7',
      'mMaj7',
      '^7',
      '2',
      '5',
      '6/9',
      '69',
      'sus',
      '7sus4',
      'add#4',
    ],
    ...[
      '(add9)',
      '2(no3)',
      'm7-5',
      'm7(b5)',
      '7+5',
      'm(maj7)',
      '+',
      '-',
      '°',
      'ø',
      'Δ',
      'dim7',
      'aug',
      'm7b5',
    ],
    ...[
      '13',
      '7#9',
      '7(b9,#11)',
      'madd9',
      'sus2sus4',
      'min9',
      '-7',
      '7alt',
      'm/maj7',
      '7/4',
      'maj13#11',
      '7M',
    ],
  ];
  const note = fc.constantFrom(...SONG_KEYS.major);
  const given = fc.record({
    root: note,
    suffix: fc.constantFrom(...SUFFIXES),
    bass: fc.option(note, { freq: 2 }),
    key: fc.constantFrom(...KEYS),
    transpose: fc.constantFrom(...OFFSETS),
  });
  const SEEDED = { seed: 2027, numRuns: 3000 };
  const nameOf = ({ root, suffix, bass }) => root + suffix + (bass ? `/${bass}` : '');
  const sound = (chord) => chord.replace(/(?<=^|\/)[A-G][#b]?/g, (name) => `<${pitch(name)}>`);

  test('moves its root and bass, and keeps its suffix to the letter', () => {
    fc.assert(
      fc.property(given, ({ root, suffix, bass, ...options }) => {
        const [movedRoot, movedBass] = shown(bass ? [root, bass] : [root], options);
        expect(shown([nameOf({ root, suffix, bass })], options)).toEqual([
          nameOf({ root: movedRoot, suffix, bass: movedBass }),
        ]);
      }),
      SEEDED,
    );
  });

  test('has the same pitches after going up and coming down', () => {
    fc.assert(
      fc.property(given, ({ key, transpose, ...chord }) => {
        const [back] = shown(shown([nameOf(chord)], { key, transpose }), { key, transpose: -transpose });
        expect(sound(back)).toBe(sound(nameOf(chord)));
      }),
      SEEDED,
    );
  });
});
