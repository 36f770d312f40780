import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  anyGig,
  breakItem,
  planOf,
  SEEDED,
  setlistOf,
  shownOrder,
  songItem,
  songsOf,
} from '../../../../test/support/setlistBuilders';
import { offlineReadiness, outlineSetlist, planShow, setlistAsText } from '.';

const songs = songsOf({ A: 180, B: 240, C: 300, U: null, Z: 0, X: { durationSec: 99, deleted: true } });
const outline = (items, fields = {}, library = songs) =>
  outlineSetlist(setlistOf(items, fields), planOf(items, library, fields));
const twoSets = (own = {}) => [
  songItem('A'),
  songItem('B'),
  breakItem('|', { breakSec: 600, ...own }),
  songItem('C'),
];

describe('totals', () => {
  test.each([
    ['A B | C', '3 songs · 0:12:00', null],
    ['A A2', '2 songs · 0:06:00', null],
    ['A U', '2 songs · 0:03:00', '1 song untimed'],
    ['U U2 U3', '3 songs · 0:00:00', '3 songs untimed'],
    ['Z', '1 song · 0:00:00', null],
    ['A X Unsynced', '1 song · 0:03:00', null],
  ])('%s is %s', (order, totals, untimed) => {
    expect(outline(order)).toMatchObject({ totals, untimed });
  });

  test('subtotals add up to the total, and sets and breaks to the show', () => {
    fc.assert(
      fc.property(anyGig, ({ setlist, songs }) => {
        const { sets, totals, entries, showSec } = planShow(setlist, songs);
        const sum = (values) => values.reduce((all, value) => all + value, 0);
        for (const figure of ['songCount', 'musicSec', 'untimedCount']) {
          expect(sum(sets.map((set) => set.totals[figure]))).toBe(totals[figure]);
        }
        const gaps = (totals.songCount - sets.length) * setlist.gapSec;
        const breaks = sum(entries.filter((entry) => entry.nextSetNumber).map(({ item }) => item.breakSec));
        expect(showSec).toBe(totals.musicSec + gaps + breaks);
      }),
      SEEDED,
    );
  });
});

test.each([
  ['| A', 'A'],
  ['X | A', 'A'],
  ['A |1 |2 B', 'A | B'],
  ['A |1 X |2 B', 'A | B'],
  ['A | Unsynced', 'A |'],
  ['X |', ''],
])('“%s” shows as “%s”', (stored, shown) => {
  expect(shownOrder(stored, songs)).toBe(shown);
});

describe('timing', () => {
  test('a setlist that uses none has no clock, heading or bar', () => {
    expect(outline('A B')).toMatchObject({
      show: null,
      firstSet: null,
      rows: [{ startsAt: null }, { startsAt: null }],
    });
  });

  test('gaps fall only between two songs of one set', () => {
    const { totals, show, rows } = outline(twoSets(), { gapSec: 30 });
    expect([totals, show]).toEqual(['3 songs · 0:12:00', '0:22:30 show']);
    expect(rows.map((row) => row.startsAt)).toEqual(['0:00:00', '0:03:30', '0:07:30', '0:17:30']);
  });

  test('the clock runs past midnight', () => {
    const { show, rows, firstSet } = outline(twoSets(), { gapSec: 30, startTime: '23:45' });
    expect(show).toBe('0:22:30 show · 23:45 to 00:07 next day');
    expect([firstSet.hours, rows[2].nextSet.hours]).toEqual(['23:45–23:52', '00:02–00:07']);
  });

  test('a break at the end starts no set and takes no time', () => {
    const plan = planOf(twoSets().slice(0, 3), songs);
    expect([plan.sets.length, plan.showSec, plan.entries[2].nextSetNumber]).toEqual([1, 420, null]);
  });

  test.each([
    [null, '0:10 over'],
    [610, '5:10 to fill'],
    [300, 'On target'],
    [0, undefined],
  ])('a break’s target of %s leaves the next set %s', (setTargetSec, miss) => {
    const { firstSet, rows } = outline(twoSets({ setTargetSec }), { gapSec: 30, setTargetSec: 290 });
    expect(firstSet.gauge).toMatchObject({ miss: '2:40 over', reading: '7:30 of 4:50', beyond: 160 / 450 });
    expect(rows[2].nextSet.gauge?.miss).toBe(miss);
  });
});

const keyed = songsOf({ Tide: { key: 'G', transpose: 2, durationSec: 200 }, Talk: null });

test('a row follows its song’s key until it has its own', () => {
  const { rows } = outline(
    [songItem('Tide'), songItem('Tide', { transpose: 3, pickedKey: 'Bb', capo: 3 })],
    {},
    keyed,
  );
  expect(rows).toMatchObject([
    { playedKey: 'A', isOwnKey: false, details: '' },
    { playedKey: 'Bb', isOwnKey: true, details: 'Capo 3, G shapes' },
  ]);
});

describe('shared text', () => {
  test('a plain list is numbered titles and the total', () => {
    expect(setlistAsText(setlistOf('A X B'), songs)).toBe('Gig\n\n1. A\n2. B\n\nTotal: 2 songs · 0:07:00');
  });

  test('it has keys, breaks and timing, and leaves out the setlist’s notes', () => {
    const items = [
      songItem('Tide', { capo: 2, note: 'Drums\nstart' }),
      breakItem('|', { breakLabel: 'Raffle', breakSec: 600 }),
      songItem('Talk'),
    ];
    const fields = { gigDate: '2027-01-08', venue: 'The Mill', startTime: '20:00', notes: 'Fee: 400' };
    expect(setlistAsText(setlistOf(items, fields), keyed).split('\n\n')).toEqual([
      'Gig\nFri 8 Jan 2027 · The Mill',
      'Set 1\n1. Tide (A, capo 2) – Drums start',
      '--- Break: Raffle (10:00) ---',
      'Set 2\n2. Talk',
      'Total: 2 songs · 0:03:20 · 1 song untimed\n0:13:20 show · 20:00 to 20:13',
    ]);
  });
});

test('a setlist is ready offline unless a song or a file has yet to arrive', () => {
  expect(offlineReadiness(setlistOf('A X').items, songs, [])).toEqual({
    label: 'Ready offline',
    missing: [],
  });
  expect(
    offlineReadiness(setlistOf('A Late Late2').items, songs, [{ song: songs.get('A'), kind: 'mp3' }]),
  ).toEqual({
    label: '1 song and 1 file missing',
    missing: ['Late', 'A (MP3)'],
  });
});
