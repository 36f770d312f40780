import { expect, test } from 'vitest';
import { keyRank, parseKey } from '.';

test.each([
  ['G', 'G'],
  [' g ', 'G'],
  ['bb', 'Bb'],
  ['bbm', 'Bbm'],
  ['Cmin', 'Cm'],
  ['F♯ minor', 'F#m'],
  ['E flat major', 'Eb'],
  ['C-sharp minor', 'C#m'],
  ['Ami', 'Am'],
  ['CM', 'C'],
  ['[G]', 'G'],
  ['H', 'B'],
  ['B-Dur', 'Bb'],
  ['fis-moll', 'F#m'],
  ['Es', 'Eb'],
  ['Sol', 'G'],
  ['Sib', 'Bb'],
  ['Lam', 'Am'],
  ['', null],
  ['G7', null],
  ['high', null],
])('%j is the key %s', (typed, key) => {
  expect(parseKey(typed)).toBe(key);
});

test('keys sort by pitch from C, with no key last', () => {
  const sorted = ['C', 'Cm', 'C#', 'Db', 'C#m', 'E', 'G', 'A', 'Am', 'Bb', 'B', 'Bm', null];
  expect(sorted.toReversed().sort((one, other) => keyRank(one) - keyRank(other))).toEqual(sorted);
});
