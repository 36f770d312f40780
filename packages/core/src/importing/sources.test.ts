import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { finish, planFiles, songsOf, titlesOf } from '../../../../test/support/importPlans';
import { problemWith, songFieldSchemas } from '../records';
import { rowsIn } from './plan';
import { bytesNeeded, checkSelection, readSource } from './sources';

const MB = 1024 * 1024;

it.each([
  ['songs.xlsx', 'PK\x03\x04', 'CSV UTF-8'],
  ['songs.numbers', '', 'workbook'],
  ['renamed.csv', 'PK\x03\x04', 'workbook'],
  ['old.csv', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'workbook'],
  ['chart.docx', 'PK\x03\x04', 'plain text'],
  ['chart.txt', '{\\rtf1\\ansi', 'plain text'],
  ['score.cho', '%PDF-1.7', 'This is a PDF'],
  ['unmarked.csv', Buffer.from('title\nTin Roof', 'utf16le'), 'UTF-8'],
  ['photo.jpg', 'JFIF', 'cannot be imported'],
  ['score.pdf', 'just words', 'not a PDF'],
  ['track.mp3', '%PDF-1.7', 'not an MP3'],
  ['empty.cho', ' \n', 'no songs'],
  ['headings.csv', 'title,artist\n', 'no songs'],
])('says why %s gives no songs', (name, content, reason) => {
  expect(planFiles({ [name]: content })).toMatchObject({
    songs: [],
    errors: [{ file: name, message: expect.stringContaining(reason) }],
  });
});

describe('limits', () => {
  it('refuse too much text or too many files before reading any', () => {
    const file = { name: 'a.csv', sizeBytes: 50 * MB };
    expect(() => checkSelection([file, file, { ...file, name: 'a.pdf' }])).not.toThrow();
    expect(() => checkSelection([file, file, { name: 'a.cho', sizeBytes: 1 }])).toThrow('up to 100 MB');
    expect(() => checkSelection(Array(50_001).fill({ name: 'a.cho', sizeBytes: 1 }))).toThrow('up to 50,000');
  });

  it('refuse a PDF over 50 MB without reading it', () => {
    const file = { name: 'a.pdf', sizeBytes: 50 * MB + 1 };
    expect(bytesNeeded(file)).toBe(0);
    expect(finish(readSource(file, new Uint8Array()))).toMatchObject({ message: 'File too large' });
  });

  it('take 50,000 songs and no more', () => {
    const csv = `title\n${Array.from({ length: 50_000 }, (_, index) => `Song ${index}\n`).join('')}`;
    expect(planFiles({ 'a.csv': csv }).songs).toHaveLength(50_000);
    expect(() => planFiles({ 'a.csv': csv, 'b.cho': 'one more' })).toThrow('up to 50,000');
  });

  it('let a spreadsheet end in a million empty rows', () => {
    expect(titlesOf(planFiles({ 'a.csv': `title,key\nTin Roof,G\n${',\n'.repeat(1_048_574)}` }))).toEqual([
      'Tin Roof',
    ]);
  });

  it('stop at a row that never ends', () => {
    const plan = planFiles({ 'a.csv': `title,lyrics\nTin Roof,\nSaga,"${'la\n'.repeat(MB)}` });
    expect(titlesOf(plan)).toEqual(['Tin Roof']);
    expect(plan.errors).toMatchObject([{ line: 3, message: expect.stringContaining('over 1 MB') }]);
  });
});

it.each(['"', '"a', '"a" b', ', "a', ' ', "'", '(', '{ns', '{ ', '{x_downstage:'])(
  'gets through two million characters of %j',
  (unit) => {
    const flood = unit.repeat((2 * MB) / unit.length);
    const plan = planFiles({
      'a.csv': `title,lyrics\nSaga, "${flood}x`,
      'b.cho': `x${flood}x\n{x_downstage_end}`,
    });
    expect(plan.errors.map(({ file }) => file)).toEqual(['a.csv', 'b.cho']);
  },
);

it('makes valid songs or a remark out of any bytes', () => {
  const fragment = fc.constantFrom(
    ...[
      'title',
      'artist',
      'key',
      'bpm',
      'length',
      'lyrics',
      'notes',
      'Downstage',
      'Total',
      'G',
      'H',
      '3:30',
      '96',
      '.',
      'é',
    ],
    ...[
      ',',
      ',',
      ';',
      '\t',
      '"',
      '""',
      ' ',
      '\n',
      '\n',
      '\r',
      '\0',
      '\ufeff',
      '\u2028',
      "'",
      '=',
      '[',
      ']',
      '{',
      '}',
      '{}',
    ],
    ...[
      '{t:',
      '{key:',
      '{new_song}',
      '{x_downstage:',
      '"capo":99',
      '"title":""',
      '\n{x_downstage_end}',
      'Key: ',
      'Am  C',
    ],
  );
  const text = fc.array(fragment, { maxLength: 60, size: 'max' }).map((parts) => parts.join(''));
  const content = fc.oneof(
    text,
    text.map((rows) => `title,key,bpm,length,notes,Downstage\n${rows}`),
    fc.uint8Array(),
  );
  const name = fc.tuple(
    fc.constantFrom('a', '', ' ', '.', 'a'.repeat(250)),
    fc.constantFrom('.csv', '.cho', '.txt', '.mp3'),
  );

  fc.assert(
    fc.property(name, content, (parts, bytes) => {
      const plan = planFiles({ [parts.join('')]: bytes });
      expect(rowsIn(plan)).toBeGreaterThan(0);
      for (const [field, value] of songsOf(plan).flatMap(Object.entries))
        expect(problemWith(songFieldSchemas[field], value)).toBeNull();
    }),
    { seed: 6, numRuns: 1500 },
  );
});
