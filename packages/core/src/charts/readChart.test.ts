import { describe, expect, test } from 'vitest';
import { pickKey } from '../chords';
import reading from './cases/reading.json';
import transposing from './cases/transposing.json';
import {
  chartCaption,
  chartContents,
  convertChordsAbove,
  lineText,
  outlineChart,
  plainText,
  readChart,
} from '.';

/**
 * A case is an `input`, what to do with it (`convert`, `key`, `transpose`, `to`, `pickedKey`, `capo`, `showChords`),
 * and what must come out: the exact `chords`, or the exact `lines`. In those, "> " marks a chorus.
 */
function run({ input, convert, to, ...options }) {
  const lyrics = (convert && convertChordsAbove(input)) || input;
  const picked =
    to && pickKey({ key: outlineChart(lyrics).key, transpose: 0, pickedKey: null, capo: null }, to);
  return readChart(lyrics, { ...options, ...picked });
}

function sketch(line) {
  const kind = line.kind === 'lyric' || line.kind === 'blank' ? '' : `${line.kind}: `;
  return `${line.inChorus ? '> ' : ''}${kind}${plainText(line)}`;
}

describe.each([
  ['reading', reading],
  ['transposing', transposing],
])('%s', (_, cases) => {
  test.each(cases.map(({ name, ...rest }) => [name, rest]))('%s', (_, { chords, lines, ...given }) => {
    const chart = run(given);
    expect(lines ? chart.lines.map(sketch) : chartContents(chart).chords).toEqual(lines ?? chords);
  });
});

describe('the header', () => {
  const lyrics =
    '{t: Slack Water}\n{st: An old air}\n{artist: The Dredgers}\n{tempo: 72}\n{time: 3/4}\n{key: Bb}\n{capo: 3}\n[G]Row';

  test('adds only what the screen does not show already', () => {
    expect(
      chartCaption(readChart(lyrics), { title: 'Slack water', artist: 'The Dredgers', tempoBpm: 72 }),
    ).toBe('An old air · 3/4 · Capo 3, G shapes');
  });

  test('is shown once, in the sounding key', () => {
    expect(chartContents(readChart(lyrics, { transpose: 2 })).text).toBe(
      'Slack Water · An old air · The Dredgers · 72 BPM · 3/4 · Capo 3, A shapes · Key of C\nRow',
    );
  });
});

test('a chorus that is recalled thousands of times cannot make the chart endless', () => {
  const { lines } = readChart(`{soc}\n${'la\n'.repeat(15_000)}{eoc}\n${'{chorus}\n'.repeat(6000)}`);
  expect(lines.length).toBeLessThan(250_000);
  expect(lineText(lines.at(-1))).toBe('Chorus');
});

test('credits above the song are small print, and comments are not', () => {
  const { lines } = readChart('{music:Old air}\n{c: Softly}\nRow\n{feel: lazy}');
  expect(lines.filter(({ isSmallPrint }) => isSmallPrint).map(lineText)).toEqual(['music: Old air']);
});
