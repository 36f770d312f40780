import { songFieldSchemas } from '@downstage/core/records';
import { expect, test } from 'vitest';
import { generateSongs } from './generateSongs';
import { sampleGig } from './gig';

test('sample and generated songs hold only values that the app accepts', () => {
  const refused = [...sampleGig({}).songs, ...generateSongs(1000)]
    .flatMap(({ mp3, pdf, ...fields }) => Object.entries(fields))
    .filter(([field, value]) => !songFieldSchemas[field].safeParse(value).success);
  expect(refused).toEqual([]);
});

test('no two generated songs share a title or their lyrics', () => {
  const songs = generateSongs(10_000);
  expect(new Set(songs.map(({ title }) => title)).size).toBe(10_000);
  expect(new Set(songs.map(({ lyrics }) => lyrics)).size).toBe(10_000);
});

test('the seed alone decides the songs', () => {
  expect(generateSongs(50, 7).slice(0, 5)).toEqual(generateSongs(5, 7));
  expect(generateSongs(5, 8)).not.toEqual(generateSongs(5, 7));
});
