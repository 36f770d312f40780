import { indexSong } from '@downstage/core/library';
import { createRecord } from '@downstage/core/records';
import { newSongItem, planShow } from '@downstage/core/setlists';
import fc from 'fast-check';

const AUTHOR = { writer: 'test', now: 1 };

export const SEEDED = { seed: 3, numRuns: 400 };

/** Summaries from `{ title: length or fields }`. A song's id is its title. */
export const songsOf = (songs) =>
  new Map(
    Object.entries(songs).map(([title, value]) => {
      const fields = value && typeof value === 'object' ? value : { durationSec: value };
      return [title, indexSong(createRecord('songs', title, { title, ...fields }, AUTHOR)).summary];
    }),
  );

export const songItem = (title, own = {}) => ({ ...newSongItem(title, { id: title, title }), ...own });

export const breakItem = (id, own = {}) => ({
  id,
  type: 'break',
  breakLabel: null,
  breakSec: null,
  setTargetSec: null,
  ...own,
});

/** Items from "A B | C". Each word is its item's id, and a "|" starts a break's. A repeat is written "A2". */
export const orderOf = (text) =>
  text
    .split(' ')
    .map((id) => (id.startsWith('|') ? breakItem(id) : songItem(id.replace(/\d+$/, ''), { id })));

export const setlistOf = (items, { id = 'gig', ...fields } = {}) =>
  createRecord(
    'setlists',
    id,
    { name: 'Gig', items: Array.isArray(items) ? items : orderOf(items), ...fields },
    AUTHOR,
  );

export const planOf = (items, songs, fields = {}) => planShow(setlistOf(items, fields), songs);

/** What people see of an order, as "A B | C". */
export const shownOrder = (items, songs) =>
  planOf(items, songs)
    .entries.map((entry) => (entry.type === 'song' ? entry.song.title : '|'))
    .join(' ');

export function countingIds() {
  let count = 0;
  return () => `new ${++count}`;
}

const TITLES = [...'ABCDEFGHIJ'];
const seconds = (max) => fc.option(fc.integer({ min: 0, max }));
const words = fc.option(fc.constantFrom('Drums start', 'Interval'));

const anySong = fc.record({ durationSec: seconds(600), deleted: fc.nat(4).map((roll) => roll === 0) });

const anyItem = fc.oneof(
  {
    weight: 3,
    arbitrary: fc
      .tuple(
        fc.constantFrom(...TITLES),
        fc.record({ transpose: fc.option(fc.nat(11)), capo: fc.option(fc.nat(11)), note: words }),
      )
      .map(([title, own]) => songItem(title, own)),
  },
  fc
    .record({ breakLabel: words, breakSec: seconds(1800), setTargetSec: seconds(1800) })
    .map((own) => breakItem('', own)),
);

/** Any stored setlist, untidy ones too, over a library with untimed and deleted songs. */
export const anyGig = fc
  .record({
    songs: fc.record(Object.fromEntries(TITLES.map((title) => [title, anySong]))),
    items: fc.array(anyItem, { minLength: 1, maxLength: 16, size: 'max' }),
    fields: fc.record({
      gapSec: seconds(60),
      setTargetSec: seconds(1800),
      venue: words,
      startTime: fc.option(fc.constant('21:30')),
    }),
  })
  .map(({ songs, items, fields }) => ({
    songs: songsOf(songs),
    setlist: setlistOf(
      items.map((item, index) => ({ ...item, id: `item ${index}` })),
      fields,
    ),
  }));
