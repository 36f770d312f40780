import { describe, expect, test } from 'vitest';
import { outlineChart, readHeader, splitSongs, suggestKey } from '.';

test('an outline has the sung words alone, with the key and the capo', () => {
  expect(
    outlineChart('{key: f♯ minor}\n{capo: 2}\n{c: Softly}\nChorus:\n[G] [C]\nAn[G]chor [*Coda]down'),
  ).toEqual({
    key: 'F#m',
    capo: 2,
    lines: ['Anchor down'],
  });
});

test('a key or a capo that makes no sense is absent', () => {
  expect(outlineChart('{key: high}\n{capo: 14}')).toMatchObject({ key: null, capo: null });
});

test('the key B is B flat in German notation', () => {
  expect(outlineChart('{key: B}\n[B]Ebbe [G/H]Flut').key).toBe('Bb');
  expect(outlineChart('{key: B}\n[B]ebb [E]flow').key).toBe('B');
});

describe('the header', () => {
  test('comes from directives, the first of each', () => {
    expect(
      readHeader('{T: Slack Water}\n{title: Other}\n{Key: Cmin}\n{meta: tempo 72}\n{duration 3:10}'),
    ).toEqual({
      title: 'Slack Water',
      key: 'Cm',
      tempo: '72',
      duration: '3:10',
    });
  });

  test.each([
    'Title: Slack Water\nArtist: The Dredgers\nFlow: V1 C\nKey: [G]\n\n[G]Row',
    'Slack Water\nThe Dredgers\nKey: G\n\n[G]Row',
  ])('comes from the top of an OnSong file: %j', (text) => {
    expect(readHeader(text)).toEqual({ title: 'Slack Water', artist: 'The Dredgers', key: 'G' });
  });
});

test('a file splits into songs that know their first line', () => {
  expect([
    ...splitSongs(
      '# a book\r\n{new_song}\r\n{t: Ebb}\r\none\r\n\r\n{NS}\r\n\r\n{t: Flow}{ns}{t: Slack}\r\n{ns}',
    ),
  ]).toEqual([
    { line: 3, text: '{t: Ebb}\none' },
    { line: 8, text: '{t: Flow}' },
    { line: 8, text: '{t: Slack}' },
  ]);
});

test.each([
  ['G C D G', 'G'],
  ['C G D Em C G D', 'G'],
  ['Am Dm E7 Am', 'Am'],
  ['Em C G D Em', 'Em'],
  ['Dm7 G7 Cmaj7', 'C'],
  ['A7 D7 A7 E7 D7 A7', 'A'],
  ['Bb Eb F/A Bb', 'Bb'],
  ['Hm Em F# Hm', 'Bm'],
  ['Sol Do Re7 Sol', 'G'],
  ['N.C. x2', null],
])('the chords %s suggest %s', (chords, key) => {
  expect(suggestKey(chords.replace(/\S+/g, '[$&]la'))).toBe(key);
});

test('the suggested key allows for a written capo', () => {
  expect(suggestKey('{capo: 3}\n[G]ebb [C]and [D]flow [G]')).toBe('Bb');
});
