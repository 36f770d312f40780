import { expect, it } from 'vitest';
import {
  linesOf,
  planFiles,
  planSources,
  songsOf,
  sourceOf,
  titlesOf,
} from '../../../../../test/support/importPlans';
import { columnChoices, mapColumn, unusedColumnsNote } from './mapping';

it.each([
  ['Name of Song,Performed By,Musical Key,Approx. Length', { title: 0, artist: 1, key: 2, durationSec: 3 }],
  [
    'Title,Arrangement 1 Name,Arrangement 1 BPM,Arrangement 1 Length,Arrangement 1 Keys,Arrangement 1 Chord Chart,Arrangement 2 BPM',
    { title: 0, tempoBpm: 2, durationSec: 3, key: 4, lyrics: 5 },
  ],
  ['Track,Title,Composer,Artist', { title: 1, artist: 3 }],
  ['Song #,Name,Time Signature,Time', { title: 1, durationSec: 3 }],
  ['Title,Original Key,Key,Tempo,BPM', { title: 0, key: 2, tempoBpm: 4 }],
  [
    'Name,GenreName,ArtistName,Key,Notes,Lyrics,Tempo,SongLength,Other',
    { title: 0, artist: 2, key: 3, notes: 4, lyrics: 5, tempoBpm: 6, durationSec: 7 },
  ],
])('guesses the columns of %s', (headings, columns) => {
  expect(sourceOf('songs.csv', `${headings}\n`).mapping).toEqual({ hasHeadings: true, columns });
});

it.each([
  [
    ['8:00 PM', '8:05 PM', '8:09 PM'],
    [null, null, null],
  ],
  [
    ['20:00', '20:05', '20:09'],
    [null, null, null],
  ],
  [
    ['3:00', '4:00', '8:00'],
    [180, 240, 480],
  ],
])('tells start times from lengths under "Time": %j', (times, lengths) => {
  const rows = times.map((time, index) => `${time},Tune ${index}\n`).join('');
  const songs = songsOf(planFiles({ 'songs.csv': `Time,Song\n${rows}` }));
  expect(songs.map(({ durationSec }) => durationSec)).toEqual(lengths);
});

it('takes the unit of a length from its heading', () => {
  expect(songsOf(planFiles({ 'songs.csv': 'Track Name,Duration (ms)\nTin Roof,185200\n' }))).toMatchObject([
    { durationSec: 185 },
  ]);
});

it('guesses from the cells when there are no headings, and says so', () => {
  const plan = planFiles({
    'songs.csv': '1;Tin Roof;The House Band;G;3:00\n2;Time;Soundcheck Trio;Am;4:00\n',
  });
  expect(songsOf(plan)).toMatchObject([
    { title: 'Tin Roof', artist: 'The House Band', key: 'G', durationSec: 180 },
    { title: 'Time' },
  ]);
  expect(linesOf(plan.warnings)).toEqual([1]);
});

it.each([
  ['Tin Roof\nName\nSpare Key\n', ['Tin Roof', 'Name', 'Spare Key']],
  ['Tin Roof,Trio\nWords,Band\nSpare Key,Trio\n', ['Tin Roof', 'Words', 'Spare Key']],
  ['Title,Who\nTin Roof,Trio\nTime,Band\n', ['Tin Roof', 'Time']],
  ['Our spring list\n\nTitle\nTin Roof\n', ['Tin Roof']],
])('does not take a song for the headings in %j', (content, titles) => {
  expect(titlesOf(planFiles({ 'songs.csv': content }))).toEqual(titles);
});

it('asks for a title column, and follows the user’s choice', () => {
  const source = sourceOf('songs.csv', 'Number,Artist,Key,Mood\nTin Roof,The House Band,G,Wistful\n');
  expect(planSources([source]).errors).toMatchObject([
    { line: 1, message: expect.stringContaining('No column') },
  ]);

  const mapping = mapColumn(source.mapping, 'title', 0);
  expect(titlesOf(planSources([{ ...source, mapping }]))).toEqual(['Tin Roof']);
  expect(unusedColumnsNote(columnChoices(source.sheet, mapping), mapping)).toBe('Not imported: Mood');
});

it('gives a column to one field at a time', () => {
  const mapping = { hasHeadings: true, columns: { title: 0, artist: 1, notes: 2 } };
  expect(mapColumn(mapping, 'title', 1).columns).toEqual({ title: 1, notes: 2 });
  expect(mapColumn(mapping, 'notes', null).columns).toEqual({ title: 0, artist: 1 });
});
