import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  anyGig,
  countingIds,
  orderOf,
  planOf,
  SEEDED,
  shownOrder,
  songsOf,
} from '../../../../test/support/setlistBuilders';
import { applyFit, fitCandidates, fitLabels, planShow, suggestFits } from '.';

function fitsFor(order, songs, setTargetSec, preferred = []) {
  const plan = planOf(order, songs, { setTargetSec, gapSec: 30 });
  const [set] = plan.sets;
  return suggestFits({ set, gapSec: 30, candidates: fitCandidates(plan, songs, preferred) }).map((fit) => ({
    offer: fitLabels(fit).offer,
    lengthSec: fit.lengthSec,
    order: shownOrder(applyFit(orderOf(order), songs, { set, fit, newId: countingIds() }), songs),
  }));
}

const songs = songsOf({
  A: 100,
  B: 200,
  C: 400,
  D: 77,
  P: 150,
  Q: 333,
  U: null,
  X: { durationSec: 1, deleted: true },
});

test.each([
  [530, 'Drop “B”', 'A C | D'],
  [200, 'Drop “A” and “C”', 'B | D'],
  [940, 'Add “P”', 'A B C P | D'],
  [1303, 'Add “P” and “Q”', 'A B C P Q | D'],
  [810, 'Swap “A” for “P”', 'P B C | D'],
])('a 12:40 set reaches %i seconds with %s', (lengthSec, offer, order) => {
  expect(fitsFor('A B C | D', songs, lengthSec)[0]).toEqual({ offer, lengthSec, order });
});

test('nothing is offered when no change gets closer', () => {
  expect(fitsFor('A B C', songs, 761)).toEqual([]);
});

test('a set is never emptied, and an untimed song is never dropped', () => {
  expect(fitsFor('D | A', songs, 1)).toEqual([]);
  expect(fitsFor('D U', songs, 77)).toEqual([]);
});

test('swapping a set’s only song keeps the set', () => {
  expect(fitsFor('A | D', songs, 150)[0].order).toBe('P | D');
});

test('of 10,000 songs, one that the band has played is offered first', () => {
  const many = Array.from({ length: 10_000 }, (_, index) => [`Song ${index}`, 120 + (index % 300)]);
  const library = songsOf({ A: 100, ...Object.fromEntries(many) });
  expect(fitsFor('A', library, 350, ['Song 9100'])[0].offer).toBe('Add “Song 9100”');
});

test('the first suggestion is as close as trying everything gets, and each lands where it says', () => {
  const oneOrTwo = (values) =>
    values.flatMap((one, index) => [[one], ...values.slice(index + 1).map((other) => [one, other])]);
  fc.assert(
    fc.property(anyGig, ({ setlist, songs }) => {
      const plan = planShow(setlist, songs);
      const candidates = fitCandidates(plan, songs, []);
      const gapSec = setlist.gapSec ?? 0;
      const lengths = (list) => list.map(({ durationSec }) => durationSec).filter(Boolean);
      const time = (chosen) => chosen.reduce((sum, length) => sum + length + gapSec, 0);

      for (const set of plan.sets.filter(({ targetSec }) => targetSec)) {
        const [playing, waiting] = [lengths(set.songs.map(({ song }) => song)), lengths(candidates)];
        const changes = [
          0,
          ...oneOrTwo(playing)
            .filter(({ length }) => length < set.songs.length)
            .map((chosen) => -time(chosen)),
          ...oneOrTwo(waiting).map(time),
          ...playing.flatMap((out) => waiting.map((joining) => joining - out)),
        ];
        const fits = suggestFits({ set, gapSec, candidates });
        const miss = (lengthSec) => Math.abs(lengthSec - set.targetSec);
        expect(miss((fits[0] ?? set).lengthSec)).toBe(
          Math.min(...changes.map((change) => miss(set.lengthSec + change))),
        );

        for (const fit of fits) {
          const items = applyFit(setlist.items, songs, { set, fit, newId: countingIds() });
          expect(planShow({ ...setlist, items }, songs).sets.map(({ lengthSec }) => lengthSec)).toEqual(
            plan.sets.map((each) => (each === set ? fit : each).lengthSec),
          );
        }
      }
    }),
    SEEDED,
  );
});
