import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { finish, planFiles, songsOf } from '../../../../test/support/importPlans';
import { SONG_KEYS } from '../chords';
import { createRecord } from '../records';
import { writeExport } from './formats';

const songOf = (fields) => createRecord('songs', 'id', fields, { writer: 'me', now: 1 });
const exported = (format, songs) => finish(writeExport(format, songs.map(songOf), '2027-01-08'));
const imported = ({ name, text }) => planFiles({ [name]: text });

const AWKWARD = [
  ...`aé雨🎸 ,;|"'=+-@\\{}[]#:`,
  'Title',
  'Total',
  '12',
  '{new_song}',
  '{x_ns}',
  '```',
  '$1',
  ', "a',
];
const CHART_LINES = [
  '{t: Other}',
  '{key: H}',
  '{key: ?}',
  '{tempo: 80}',
  'Key: G',
  'Am   C7',
  '{x_downstage:}',
  '{x_downstage_end}',
  '{sot}',
];
const textOf = (parts) =>
  fc.array(fc.constantFrom(...parts), { maxLength: 14 }).map((chosen) => chosen.join(''));
const name = textOf(AWKWARD)
  .map((text) => text.trim())
  .filter(Boolean);
const longText = textOf([
  ...AWKWARD,
  '\n',
  '\t',
  ...CHART_LINES,
  ...CHART_LINES.map((line) => `\n${line}\n`),
]);
const key = fc.option(fc.constantFrom(...SONG_KEYS.major, ...SONG_KEYS.minor));
const anySong = fc.record({
  title: name,
  artist: fc.option(name),
  key,
  tempoBpm: fc.option(fc.integer({ min: 20, max: 300 })),
  durationSec: fc.option(fc.integer({ min: 0, max: 3600 })),
  lyrics: longText,
  notes: longText,
  transpose: fc.integer({ min: -11, max: 11 }),
  pickedKey: key,
  capo: fc.option(fc.integer({ min: 0, max: 11 })),
  zoomScale: fc.constantFrom(0.5, 1, 1.2, 3),
  scrollSpeed: fc.constantFrom(null, 0.1, 2),
});

describe.each(['csv', 'chordpro'])('a %s export', (format) => {
  it('imports back the same', () => {
    fc.assert(
      fc.property(fc.array(anySong, { minLength: 1, maxLength: 4 }), (songs) => {
        const plan = imported(exported(format, songs));
        expect(plan).toMatchObject({ errors: [], warnings: [], skipped: [] });
        expect(songsOf(plan).map(songOf)).toEqual(songs.map(songOf));
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  it('brings back two arrangements that share a name', () => {
    const songs = [
      { title: 'Tin Roof', key: 'G' },
      { title: 'Tin Roof', key: 'A' },
    ];
    expect(songsOf(imported(exported(format, songs)))).toMatchObject(songs);
  });

  it('can be edited before it is imported', () => {
    const file = exported(format, [{ title: 'Tin Roof', lyrics: '[G]rain', capo: 2 }]);
    const text = file.text.replace('Tin Roof', 'Slate Roof').replace('rain', 'snow');
    expect(songsOf(imported({ ...file, text }))).toMatchObject([
      { title: 'Slate Roof', lyrics: '[G]snow', capo: 2 },
    ]);
  });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1', ' =1', '\t1'])(
  '%j stays text in a spreadsheet',
  (text) => {
    const [, cells] = Papa.parse(
      exported('csv', [{ title: text, artist: text, lyrics: text, notes: text }]).text,
    ).data;
    expect(cells.filter((cell) => cell === `'${text}`)).toHaveLength(4);
  },
);

it('writes a short length so that a spreadsheet cannot take it for minutes', () => {
  expect(exported('csv', [{ title: 'Sting', durationSec: 45 }]).text).toContain(',0:00:45,');
});

it('writes standard directives for other programs, each once', () => {
  const { name, text } = exported('chordpro', [
    { title: 'Tin Roof', key: 'G', durationSec: 185, lyrics: '{title: Tin Roof}\n[G]rain' },
  ]);
  expect(name).toBe('downstage-songs-2027-01-08.cho');
  expect(text).toBe(
    '{key: G}\n{duration: 3:05}\n{x_downstage:}\n{title: Tin Roof}\n[G]rain\n{x_downstage_end}\n',
  );
});
