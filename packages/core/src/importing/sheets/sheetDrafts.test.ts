import { expect, it } from 'vitest';
import { linesOf, planFiles, songsOf, titlesOf } from '../../../../../test/support/importPlans';

const planCsv = (content) => planFiles({ 'songs.csv': content });

it('skips the rows that divide a sheet into sets', () => {
  const plan = planCsv(
    'Title,Length\nSet 1,\nTin Roof,3:00\nBREAK,15:00\n-- Second set --\nEncore:\nSpare Key\n',
  );
  expect(titlesOf(plan)).toEqual(['Tin Roof', 'Spare Key']);
  expect(linesOf(plan.skipped)).toEqual([2, 4, 5, 6]);
});

it('keeps songs that are only named like such rows', () => {
  expect(titlesOf(planCsv('Title,Artist\nEncore,\nSet 1,The House Band\n'))).toEqual(['Encore', 'Set 1']);
});

it('takes a zero or a dash for no value, so that the song counts as untimed', () => {
  const plan = planCsv('Title,Key,Tempo,Length\nTin Roof,-,0,0:00\n');
  expect(songsOf(plan)).toMatchObject([{ key: null, tempoBpm: null, durationSec: null, notes: '' }]);
  expect(plan.warnings).toEqual([]);
});

it.each([
  ['rain\\nagain<br>and again', 'rain\nagain\nand again'],
  ['"rain\nCOLUMN_BREAK\nagain"', 'rain\n{COLUMN_BREAK}\nagain'],
])('reads the breaks that other programs write in %j', (cell, lyrics) => {
  expect(songsOf(planCsv(`Title,Lyrics\nTin Roof,${cell}\n`))).toMatchObject([{ lyrics }]);
});
