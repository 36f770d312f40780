import { expect, it } from 'vitest';
import { linesOf, planFiles, songsOf, titlesOf } from '../../../../test/support/importPlans';

it('fills each song’s fields from its directives, and keeps its text', () => {
  const first = '{t: Tin Roof}\n{artist: The House Band}\n{key: Em}\n{duration: 3:10}\n[Em]rain';
  const plan = planFiles({
    'book.cho': `${first}\r\n{new_song}\r\n{title: Spare Key}\r\n{tempo: 88}\r\n[C]door\r\n`,
  });
  expect(songsOf(plan)).toMatchObject([
    { title: 'Tin Roof', artist: 'The House Band', key: 'Em', durationSec: 190, lyrics: first },
    { title: 'Spare Key', artist: null, tempoBpm: 88, lyrics: '{title: Spare Key}\n{tempo: 88}\n[C]door' },
  ]);
});

it('reads an OnSong header', () => {
  const plan = planFiles({ 'a.onsong': 'Tin Roof\nThe House Band\nKey: [G]\nTempo: 96\n\n[G]rain' });
  expect(songsOf(plan)).toMatchObject([
    { title: 'Tin Roof', artist: 'The House Band', key: 'G', tempoBpm: 96 },
  ]);
});

it.each(['cho', 'chopro', 'chordpro', 'pro', 'crd', 'onsong', 'txt', 'CHO', 'cho.txt'])(
  'names an untitled .%s chart after its file',
  (extension) => {
    expect(titlesOf(planFiles({ [`St. Cafe\u0301.${extension}`]: '[G]one\n{ns}\n[C]two' }))).toEqual([
      'St. Café',
      'St. Café (2)',
    ]);
  },
);

it('converts chords above words', () => {
  expect(songsOf(planFiles({ 'a.txt': 'Am   C\nRain came\n' }))[0].lyrics).toBe('[Am]Rain [C]came');
});

it.each(['Words, time, and nothing more', 'Title: Rain, key, time'])(
  'does not take "%s" for a table’s headings',
  (line) => {
    expect(songsOf(planFiles({ 'a.txt': `${line}\nRain, rain` }))).toMatchObject([
      { lyrics: `${line}\nRain, rain` },
    ]);
  },
);

it('warns of an unreadable value by the line on which its song starts', () => {
  const plan = planFiles({ 'book.cho': '{t: One}\n{new_song}\n{t: Two}\n{tempo: brisk}' });
  expect(linesOf(plan.warnings)).toEqual([3]);
  expect(songsOf(plan)[1]).toMatchObject({ tempoBpm: null, notes: 'Tempo: brisk' });
});

it('refuses only the songs that are garbled or too long', () => {
  const book = `{t: Café}\n{new_song}\n{t: Tin Roof}\n{new_song}\n{t: Saga}\n${'la\n'.repeat(40_000)}`;
  const plan = planFiles({ 'book.cho': Buffer.from(book, 'latin1') });
  expect(titlesOf(plan)).toEqual(['Tin Roof']);
  expect(plan.errors).toMatchObject([
    { line: 1, message: expect.stringContaining('UTF-8') },
    { line: 5, message: 'Lyrics can be up to 100 KB.' },
  ]);
});

it('warns when a chart with a capo names the key of its shapes', () => {
  const warningsFor = (key) =>
    planFiles({ 'a.cho': `{key: ${key}}\n{capo: 2}\n[G]rain [C]on [D]the [G]roof` }).warnings;
  expect(warningsFor('G')).toMatchObject([
    { message: expect.stringContaining('with capo 2 its chords suggest A') },
  ]);
  expect(warningsFor('A')).toEqual([]);
});
