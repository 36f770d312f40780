import { expect, test } from 'vitest';
import { lyricsSearchUrl } from '.';

test.each([
  ['River Road', 'The House Band', 'River Road The House Band lyrics'],
  ['  River\nRoad ', '', 'River Road lyrics'],
  ['Rock & Roll #9', 'a=b?', 'Rock & Roll #9 a=b? lyrics'],
  ['Déjà vu 🎸', '', 'Déjà vu 🎸 lyrics'],
  ['Cut \uD83C', '', 'Cut lyrics'],
  ['Wait! "Half-Light" -live', '', 'Wait Half-Light live lyrics'],
])('%j by %j searches for %j and nothing else', (title, artist, query) => {
  const url = new URL(lyricsSearchUrl(title, artist));
  expect([...url.searchParams]).toEqual([['q', query]]);
  expect(url.hash).toBe('');
});

test('there is no search without a word', () => {
  expect(lyricsSearchUrl(' ', '')).toBeNull();
});
