import { describe, expect, it } from 'vitest';
import { readSong } from './readSong';

const BLANK = {
  title: 'Tin Roof',
  artist: '',
  key: '',
  tempoBpm: '',
  durationSec: '',
  lyrics: '',
  notes: '',
};
const read = (written, unit) => readSong({ ...BLANK, ...written }, unit);

describe('a length', () => {
  it.each([
    ...[
      '3:30',
      '03:30',
      '210',
      '210.0',
      '209,6',
      '0:03:30',
      '3:30:00',
      '03:30:00 AM',
      '3:30 am',
      '12:03:30 AM',
    ],
    ...[
      '3:30:00\u202fa.m.',
      '1899-12-30 03:30:00',
      '3:29.8',
      '3:30 min',
      '3m30s',
      '3 min 30 sec',
      `3'30"`,
      '3′30″',
    ],
    ...['0h 3m 30s', '3m 30s 0ms', '3h 30m', '210 s', ' ３：３０ '],
  ])('reads %s as three and a half minutes', (durationSec) => {
    expect(read({ durationSec })).toMatchObject({ song: { durationSec: 210 }, warnings: [] });
  });

  it.each([
    ['1:00:00', 3600],
    ['1:01:00', 61],
    ['0:45:00', 2700],
    ['25:30:00', 1530],
    ['60:00', 3600],
    ['1:15:00 PM', 795],
    ['12:30:00 PM', 750],
    ['1,250', 1250],
    ['1 250', 1250],
    ['4 min', 240],
    ['0', 0],
    ['', null],
  ])('reads "%s" as %s seconds', (durationSec, seconds) => {
    expect(read({ durationSec })).toMatchObject({ song: { durationSec: seconds }, warnings: [] });
  });

  it.each([
    ['4', 'minutes', 240],
    ['3,5', 'minutes', 210],
    ['3:30', 'minutes', 210],
    ['210400', 'milliseconds', 210],
  ])('reads %s in a column of %s', (durationSec, unit, seconds) =>
    expect(read({ durationSec }, unit).song.durationSec).toBe(seconds),
  );
});

it.each(['100', '100 bpm', '100BPM', '100,0', '99.6', '♩ = 100', '~100', 'ca. 100', '１００'])(
  'reads the tempo %s',
  (tempoBpm) => {
    expect(read({ tempoBpm })).toMatchObject({ song: { tempoBpm: 100 }, warnings: [] });
  },
);

it.each([
  ['Cmin', 'Cm'],
  ['F♯ minor', 'F#m'],
  ['b flat', 'Bb'],
  ['Key of G', 'G'],
  [' G major ', 'G'],
])('reads the key %s', (key, name) => {
  expect(read({ key }).song.key).toBe(name);
});

it.each([
  ...['10A', 'G or A'].map((text) => ['key', text, 'Key']),
  ...['TBD', '19', '301', '120-130', '#DIV/0!'].map((text) => ['tempoBpm', text, 'Tempo']),
  ...['3.30', '3:75', '3601', '61:00', '3:30:15', '-5', 'long', '.', '3 30'].map((text) => [
    'durationSec',
    text,
    'Duration',
  ]),
])('an unreadable %s, %s, costs only itself and is kept in the notes', (field, text, label) => {
  const { song, warnings } = read({ [field]: text, notes: 'Count in' });
  expect(song).toMatchObject({ title: 'Tin Roof', [field]: null, notes: `Count in\n${label}: ${text}` });
  expect(warnings).toEqual([expect.stringContaining(`“${text}”`)]);
});

it('warns of a bare length that was probably meant as minutes', () => {
  expect(read({ durationSec: '4' })).toMatchObject({
    song: { durationSec: 4 },
    warnings: ['“Tin Roof” is read as 4 seconds long. For minutes, write 4:00.'],
  });
});

it('refuses a song that breaks a field’s rule', () => {
  expect(read({ title: 'a'.repeat(201) })).toEqual({ error: 'Title can have up to 200 characters.' });
  expect(read({ lyrics: 'é'.repeat(51_201) })).toEqual({ error: 'Lyrics can be up to 100 KB.' });
});
