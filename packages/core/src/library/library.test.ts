import { describe, expect, it } from 'vitest';
import { byTitle, indexSong, matchingLine, matchNames, sortSongs } from '.';
import { createRecord } from '../records';

const indexed = (fields) => indexSong(createRecord('songs', fields.title, fields, { writer: 'a', now: 1 }));
const listOf = (...songs) => songs.map((fields) => indexed(fields).summary).sort(byTitle);

describe('sorting', () => {
  const songs = listOf(
    { title: 'zephyr', artist: 'Ávila Brass', key: 'C' },
    { title: 'Été', key: 'Bb' },
    { title: '“Fog”', artist: 'The Ferrymen' },
    { title: 'Dune', artist: 'The Ferrymen', lyrics: '{key: Em}' },
  );
  const order = (sort, descending) => sortSongs(songs, sort, descending).map(({ id }) => id);

  it('ignores case, accents and punctuation', () => {
    expect(order('title')).toEqual(['Dune', 'Été', '“Fog”', 'zephyr']);
  });

  it('breaks ties by title, and puts songs without the value last in both directions', () => {
    expect(order('artist')).toEqual(['zephyr', 'Dune', '“Fog”', 'Été']);
    expect(order('artist', true)).toEqual(['Dune', '“Fog”', 'zephyr', 'Été']);
  });

  it('orders keys by pitch, and reads a key from the text', () => {
    expect(order('key')).toEqual(['zephyr', 'Dune', 'Été', '“Fog”']);
  });
});

describe('search', () => {
  it('ranks the start of a title, then a word, then the inside of one, then the artist', () => {
    const songs = listOf(
      { title: 'A', artist: 'River Band' },
      { title: 'Driver' },
      { title: 'Old River' },
      { title: 'River Road' },
      { title: 'Sea' },
    );
    expect(matchNames(songs, 'river')).toEqual(['River Road', 'Old River', 'Driver', 'A']);
  });

  it('finds words spread over title and artist, in any order', () => {
    expect(
      matchNames(listOf({ title: 'Low Tide', artist: 'The Ferrymen' }, { title: 'Low' }), 'ferry low'),
    ).toEqual(['Low Tide']);
  });

  it('indexes the sung words without chords or directives', () => {
    expect(indexed({ title: 'A', lyrics: '{key: G}\nA[G]mazing\n[C]Café' }).searchText).toBe('amazing cafe');
  });

  it.each([
    ['lantern', 'A lantern, swinging'],
    ['swinging over', 'A lantern, swinging'],
    ['over', 'Over the long grey water where the ferries go home'],
    ['ferries', '…water where the ferries go home'],
    ['absent', null],
  ])('shows the line that matches %j', (query, line) => {
    const lyrics = 'First line\n\nA lan[G]tern, swinging\nOver the long grey water where the ferries go home';
    expect(matchingLine(lyrics, query)).toBe(line);
  });
});
