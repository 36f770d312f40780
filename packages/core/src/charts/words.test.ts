import { expect, test } from 'vitest';
import { groupWords, plainText, readChart } from '.';

const group = (text, sureColumns) => groupWords(readChart(text).lines[0], sureColumns);
const units = (text, sureColumns) =>
  group(text, sureColumns).words.map(({ segments }) => plainText({ kind: 'lyric', segments }));

test.each([
  ['between words', '[G]Haul the [C]line', ['[G]Haul ', 'the ', '[C]line']],
  ['never at a chord inside a word', 'an[G]chor[C]age here', ['an[G]chor[C]age ', 'here']],
  ['never between chords that touch', 'go [Dsus4][D]home', ['go ', '[Dsus4][D]home']],
  [
    'after the bare words that a long chord reaches over',
    '[Cmaj7]I am a [G]deckhand',
    ['[Cmaj7]I am a ', '[G]deckhand'],
  ],
  ['before a chord that is typed ahead of its space', 'haul[G] the[C] line', ['haul', '[G] the', '[C] line']],
  ['at chords and punctuation in Japanese', '[C]夜の港、光る[G]海', ['[C]夜の港、', '光る', '[G]海']],
  ['never before a small kana or a long vowel', '[C]ギタ[G]ー', ['[C]ギタ[G]ー']],
  [
    'never inside a phrase that runs against the line',
    'שיר [G]sail away [C]לים',
    ['שיר ', '[G]sail away', ' ', '[C]לים'],
  ],
])('a line breaks %s', (_, text, expected) => {
  expect(units(text)).toEqual(expected);
});

test('words that are sure to fit one row come as one unit', () => {
  expect(units('[G]Haul the [C]line and haul again', 18)).toEqual([
    '[G]Haul the [C]line and ',
    'haul ',
    'again',
  ]);
});

test('a line runs the way of its first letter, whatever its chords', () => {
  expect(group('[Am]1. שיר לים').direction).toBe('rtl');
  expect(group('[Am]Sing שיר').direction).toBe('ltr');
});

test('a line of chords alone has no row of words', () => {
  expect(group('[G] [C]').hasText).toBe(false);
});

test('a paragraph without chords is a single unit', () => {
  expect(units('Good evening, and thank you for coming.')).toHaveLength(1);
});
