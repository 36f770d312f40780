import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  anyGig,
  breakItem,
  orderOf,
  planOf,
  SEEDED,
  shownOrder,
  songItem,
  songsOf,
} from '../../../../test/support/setlistBuilders';
import {
  breakRuleAtMove,
  changeItem,
  insertAfter,
  insertItems,
  moveItem,
  removeItem,
  undoOrderEdit,
} from './order';
import { tidyBreaks, visibleItems } from './visibleOrder';

const restored = songsOf({ A: 1, B: 1, C: 1, X: 1 });
const songs = songsOf({ A: 1, B: 1, C: 1, X: { deleted: true } });

test.each([
  ['A B C', 'C', 0, 'C A B', null],
  ['A B C', 'A', 2, 'B C A', null],
  ['A | B C', '|', 2, 'A B | C', null],
  ['A | B', '|', 0, 'A | B', 'A break can’t come first.'],
  ['A | B', 'A', 2, 'B A', 'A break can’t come first, so it was removed.'],
  ['A |1 B |2 C', 'B', 0, 'B A | C', 'Two breaks in a row became one.'],
  ['A |1 X |2 B C', '|1', 2, 'A B | C', null],
])('in “%s”, %s moved to %i gives “%s”', (order, id, to, result, rule) => {
  expect(shownOrder(moveItem(orderOf(order), songs, id, to), songs)).toBe(result);
  expect(breakRuleAtMove(orderOf(order), songs, id, to)).toBe(rule);
});

test('of two merging breaks, the first keeps its values and takes those it lacks', () => {
  const first = breakItem('|1', { breakSec: 60 });
  const second = breakItem('|2', { breakSec: 900, breakLabel: 'Supper', setTargetSec: 1800 });
  const [, merged] = removeItem([songItem('A'), first, songItem('B'), second, songItem('C')], songs, 'B');
  expect(merged).toEqual({ ...second, id: '|1', breakSec: 60 });
});

test('a label that a break took from a hidden one can be cleared', () => {
  const items = [
    songItem('A'),
    breakItem('|1'),
    songItem('X'),
    breakItem('|2', { breakLabel: 'Supper' }),
    songItem('B'),
  ];
  expect(visibleItems(changeItem(items, songs, '|1', { breakLabel: null }), songs)[1].breakLabel).toBeNull();
});

test('a restored song returns to its place, with its set, after edits around it', () => {
  const moved = moveItem(orderOf('A B |1 X |2 C'), songs, 'B', 0);
  expect(shownOrder(insertAfter(moved, songs, orderOf('A2'), 'C'), restored)).toBe('B A | X | C A');
});

test('each save refreshes the titles, and keeps that of a song which is not here', () => {
  const items = [songItem('A', { songTitle: 'Old name' }), songItem('Unsynced')];
  expect(insertItems(items, songs, []).map(({ songTitle }) => songTitle)).toEqual(['A', 'Unsynced']);
});

test('Undo keeps the edits that were made since', () => {
  const before = orderOf('A B C');
  const after = insertItems(removeItem(before, songs, 'A'), songs, orderOf('C2'));
  const now = insertItems(removeItem(after, songs, 'B'), songs, orderOf('| B2'));
  expect(shownOrder(undoOrderEdit(now, songs, { before, after }), songs)).toBe('A C | B');
});

describe('on any order', () => {
  const holds = (check) =>
    fc.assert(
      fc.property(anyGig, fc.nat(), fc.nat(), ({ setlist: { items }, songs }, one, other) => {
        const visible = visibleItems(items, songs);
        fc.pre(visible.length > 0);
        check({ items, songs, visible, from: one % visible.length, to: other % visible.length });
      }),
      SEEDED,
    );

  test('an edit does to the visible rows just what it says, and keeps the hidden songs', () =>
    holds(({ items, songs, visible, from, to }) => {
      const row = visible[from];
      const without = visible.toSpliced(from, 1);
      const added = { ...row, id: 'new' };
      const hidden = (order) => order.filter((item) => songs.get(item.songId)?.deleted);
      for (const [edited, wanted] of [
        [removeItem(items, songs, row.id), without],
        [insertItems(items, songs, [added], to), visible.toSpliced(to, 0, added)],
        [
          moveItem(items, songs, row.id, to),
          row.type === 'break' && to === 0 ? visible : without.toSpliced(to, 0, row),
        ],
      ]) {
        expect(visibleItems(edited, songs)).toEqual(tidyBreaks(wanted));
        expect(hidden(edited)).toEqual(hidden(items));
        expect(edited.map(({ type }) => type).join(' ')).not.toMatch(/^break|break break/);
      }
    }));

  test('reordering never changes the total, and Undo restores the order', () =>
    holds(({ items, songs, visible, from, to }) => {
      const after = moveItem(items, songs, visible[from].id, to);
      expect(planOf(after, songs).totals).toEqual(planOf(items, songs).totals);
      expect(visibleItems(undoOrderEdit(after, songs, { before: items, after }), songs)).toEqual(visible);
    }));
});
