import { expect, test } from 'vitest';
import { playHistory } from './simulation/history';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 20);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);

test.each(Array.from({ length: HISTORIES }, (_, index) => FIRST_SEED + index))(
  'three devices lose no words, make no false copy and agree (seed %i)',
  (seed) => playHistory(seed),
);

test('a seed replays its history exactly, conflicts included', async () => {
  const records = await playHistory(1);
  expect(records.flatMap(({ history }) => history.copies)).not.toEqual([]);
  expect(await playHistory(1)).toEqual(records);
});
