import { describe, expect, test } from 'vitest';
import {
  betterSpelling,
  capoChoices,
  capoLabel,
  keyChoices,
  pickKey,
  resolveTransposition,
  soundingKey,
  stepTransposition,
  suggestCapos,
  transpositionLabel,
} from '.';

const song = (key, transpose = 0, pickedKey = null, capo = null) => ({ key, transpose, pickedKey, capo });

test.each`
  key     | offset | picked  | capo | label              | spellAs  | shapes
  ${'G'}  | ${0}   | ${null} | ${0} | ${'Key of G'}      | ${null}  | ${null}
  ${'G'}  | ${2}   | ${null} | ${0} | ${'G → A (+2)'}    | ${null}  | ${null}
  ${'G'}  | ${3}   | ${null} | ${0} | ${'G → A# (+3)'}   | ${'Bb'}  | ${null}
  ${'G'}  | ${3}   | ${'Bb'} | ${3} | ${'G → Bb (+3)'}   | ${null}  | ${'Capo 3, G shapes'}
  ${'G'}  | ${2}   | ${'Bb'} | ${0} | ${'G → A (+2)'}    | ${null}  | ${null}
  ${'D'}  | ${3}   | ${null} | ${0} | ${'D → F (+3)'}    | ${'F'}   | ${null}
  ${'D'}  | ${3}   | ${null} | ${1} | ${'D → F (+3)'}    | ${null}  | ${'Capo 1, E shapes'}
  ${'D'}  | ${-1}  | ${null} | ${0} | ${'D → C# (−1)'}   | ${'Db'}  | ${null}
  ${'C'}  | ${2}   | ${null} | ${0} | ${'C → D (+2)'}    | ${'D'}   | ${null}
  ${'C'}  | ${6}   | ${null} | ${0} | ${'C → Gb (+6)'}   | ${null}  | ${null}
  ${'Am'} | ${-3}  | ${null} | ${2} | ${'Am → Gbm (−3)'} | ${'F#m'} | ${'Capo 2, Em shapes'}
  ${'Em'} | ${1}   | ${'F'}  | ${0} | ${'Em → Fm (+1)'}  | ${'Fm'}  | ${null}
  ${null} | ${2}   | ${'A'}  | ${2} | ${'No key (+2)'}   | ${null}  | ${'Capo 2'}
`(
  '$key by $offset, picked $picked, capo $capo reads $label',
  ({ key, offset, picked, capo, ...expected }) => {
    const value = song(key, offset, picked, capo);
    expect({
      label: transpositionLabel(value),
      spellAs: betterSpelling(value),
      shapes: capoLabel(value),
    }).toEqual(expected);
  },
);

describe('stepping', () => {
  function keysPassed(start, step) {
    let value = start;
    return Array.from({ length: 12 }, () => {
      value = { ...value, ...stepTransposition(value, step) };
      return soundingKey(value);
    }).join(' ');
  }

  test('comes round to 0 past ±11', () => {
    expect(stepTransposition(song('G', 11), 1).transpose).toBe(0);
    expect(stepTransposition(song(null, -11), -1).transpose).toBe(0);
  });

  test("spells by the song's own key until one is picked", () => {
    expect(keysPassed(song('D'), 1)).toBe('D# E F F# G G# A A# B C C# D');
  });

  test('takes the usual names once a key is picked', () => {
    expect(keysPassed(song('D', 3, 'F'), 1)).toBe('F# G Ab A Bb B C Db D Eb E F');
    expect(keysPassed(song('Am', 0, 'Am'), -1)).toBe('G#m Gm F#m Fm Em Ebm Dm C#m Cm Bm Bbm Am');
  });
});

describe('picking a key', () => {
  test('goes the shorter way round', () => {
    expect(pickKey(song('C'), 'G')).toEqual({ transpose: -5, pickedKey: 'G' });
    expect(pickKey(song('G'), 'Bb')).toEqual({ transpose: 3, pickedKey: 'Bb' });
  });

  test('keeps the offset when only the spelling changes', () => {
    expect(pickKey(song('D', 8), 'Bb')).toEqual({ transpose: 8, pickedKey: 'Bb' });
  });

  test('keeps a minor song minor', () => {
    expect(pickKey(song('Em'), 'G').pickedKey).toBe('Gm');
  });

  test('offers the names that players use, and marks the one that sounds', () => {
    const choices = keyChoices(song('G', 2));
    expect(choices.map(({ name }) => name).join(' ')).toBe('C Db D Eb E F F# Gb G Ab A Bb B');
    expect(choices.filter(({ isCurrent }) => isCurrent)).toMatchObject([{ name: 'A', hint: '+2' }]);
  });
});

describe('a capo', () => {
  test('is suggested where it gives open shapes', () => {
    const labels = (value) => suggestCapos(value).map(({ label }) => label);
    expect(labels(song('Bb'))).toEqual([
      'Bb: capo 3, G shapes',
      'Bb: capo 1, A shapes',
      'Bb: capo 6, E shapes',
    ]);
    expect(labels(song('Am', 3))).toEqual(['Cm: capo 3, Am shapes']);
    expect(labels(song(null))).toEqual([]);
  });

  test('can be taken off, even when the text has one', () => {
    expect(capoChoices(song('F', 0, null, 3))[0]).toMatchObject({ name: 'None', change: { capo: 0 } });
  });
});

test('a setlist item follows its song in whatever it does not set', () => {
  const own = song('G', 3, 'Bb', 3);
  expect(resolveTransposition(own, { transpose: null, pickedKey: null, capo: null })).toEqual(own);
  expect(resolveTransposition(own, { transpose: null, pickedKey: null, capo: 0 })).toEqual({
    ...own,
    capo: 0,
  });
  expect(soundingKey(resolveTransposition(own, { transpose: 0, pickedKey: null, capo: null }))).toBe('G');
});
