import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseKey, SONG_KEYS } from '../chords';
import {
  chartContents,
  convertChordsAbove,
  convertPaste,
  groupWords,
  lineText,
  outlineChart,
  readChart,
  splitSongs,
  suggestKey,
} from '.';

const SEEDED = { seed: 2027, numRuns: 500 };

const options = fc.record({
  key: fc.option(fc.constantFrom(...SONG_KEYS.major, ...SONG_KEYS.minor)),
  transpose: fc.integer({ min: -11, max: 11 }),
  pickedKey: fc.option(fc.constantFrom(...SONG_KEYS.major)),
  capo: fc.option(fc.integer({ min: 0, max: 11 })),
  showChords: fc.boolean(),
});

const MARKUP = [
  ...['[', ']', '{', '}', ' ', '  ', '\t', '\n', '\r', '\r\n', '\n\n', ':', '*', '|', '(', ')', '/', '-'],
  ...[
    '[G]',
    '[F#m7/A]',
    '[H]',
    '[Sol]',
    '[]',
    '[*]',
    '[N.C.]',
    '\nG   C\n',
    '\nChorus:\n',
    '\ne|--0--2--|\n',
  ],
  ...[
    '{soc}',
    '{eoc}',
    '{sot}',
    '{eot}',
    '{sog}',
    '{eog}',
    '{chorus}',
    '{new_song}',
    '{key: B}',
    '{capo: 3}',
  ],
  ...['夜の港、', 'שלום', '🎸', '\ud83c', 'e\u0301'],
];
const pieces = (...more) => fc.array(fc.oneof(fc.constantFrom(...MARKUP), ...more), { size: 'medium' });
const anyText = pieces(fc.string(), fc.string({ unit: 'binary' })).map((parts) => parts.join(''));

function readEveryWay(text, given = { transpose: 3, capo: 2 }) {
  const chart = readChart(text, given);
  return {
    chart,
    grouped: chart.lines.filter(({ kind }) => kind === 'lyric').map((line) => groupWords(line, 20)),
    others: [
      outlineChart(text),
      suggestKey(text),
      parseKey(text),
      ...splitSongs(text),
      convertPaste('', text),
    ],
  };
}

test('any text can be read, and has as many lines in every key', () => {
  fc.assert(
    fc.property(anyText, options, (text, given) => {
      const unmoved = readChart(text, { showChords: given.showChords });
      expect(readEveryWay(text, given).chart.lines).toHaveLength(unmoved.lines.length);
    }),
    SEEDED,
  );
});

test('no sung word is dropped, whatever markup stands around it', () => {
  fc.assert(
    fc.property(pieces(fc.constant(null)), options, (parts, given) => {
      const text = parts.map((part, index) => part ?? ` word${index}w `).join('');
      const converted = (convertChordsAbove(text) ?? text).replace(/\[[GC]\]/g, '');
      const { chords, text: shown } = chartContents(readChart(text, given));
      for (const word of text.match(/word\d+w/g) ?? []) {
        expect(`${shown} ${chords}`).toContain(word);
        expect(converted).toContain(word);
      }
    }),
    SEEDED,
  );
});

test('grouping a line keeps its words and its chords in order', () => {
  const flat = (segments) =>
    segments.map(({ above, text }) => (above ? `[${above}]` : '') + text.replaceAll('\t', ' ')).join('');
  fc.assert(
    fc.property(anyText, fc.nat(60), (text, columns) => {
      for (const line of readChart(text).lines.filter(({ kind }) => kind === 'lyric')) {
        const { words } = groupWords(line, columns);
        expect(flat(words.flatMap(({ segments }) => segments))).toBe(flat(line.segments));
      }
    }),
    SEEDED,
  );
});

// At this size, a reader that is quadratic in its input runs into the test's time limit.
describe('a quarter of a megabyte of', () => {
  const SIZE = 256 * 1024;
  test.each([
    ['open brackets', '', '[', ']'],
    ['open braces', '', '{', '}'],
    ['chords in one word', '', '[G]a', ''],
    ['chords in one bracket', '[', 'G-', ']'],
    ['one suffix', '[G', '(7)', 'q]'],
    ['spaces', 'a', ' ', 'b'],
    ['spaces in a directive', '{key', ' ', 'b}'],
    ['spaces after a brace', '{', ' ', 'b'],
    ['chords in a comment', '{c: ', 'Am ', '}'],
    ['unclosed tabs', '', '{sot}\n\n', ''],
    ['blank lines in a tab', '{sot}', '\n', '{eot}'],
    ['chord lines', '', 'G  C\nla la\n', ''],
    ['brackets under chords', 'G  C\n', '[a', ''],
    ['tab stops under chords', 'G  C\n', 'a\t', ''],
    ['English in a Hebrew line', 'שלום ', 'la ', ''],
    ['song breaks', '', '{ns ', ''],
  ])('%s is read to the end', (_, opening, repeated, closing) => {
    const text = `${opening}${repeated.repeat(SIZE / repeated.length)}${closing}\n\nthe end`;
    expect(lineText(readEveryWay(text).chart.lines.at(-1))).toBe('the end');
  });
});
