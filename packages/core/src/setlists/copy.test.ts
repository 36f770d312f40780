import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  anyGig,
  countingIds,
  planOf,
  SEEDED,
  setlistOf,
  songItem,
  songsOf,
} from '../../../../test/support/setlistBuilders';
import { changesFromOriginal, copyOfSetlist, planShow } from '.';
import { visibleItems } from './visibleOrder';

const songs = songsOf({
  A: { key: 'G', durationSec: 60 },
  B: 120,
  C: 180,
  D: 240,
  X: { deleted: true },
  Y: { deleted: true },
});
const copy = (source, library = songs) =>
  copyOfSetlist(source, library, { today: '2027-03-12', newId: countingIds() });

describe('a copy', () => {
  test('equals its source but for ids, name, date and deleted songs', () => {
    const withoutIds = (items) => items.map(({ id, ...item }) => item);
    fc.assert(
      fc.property(anyGig, ({ setlist, songs }) => {
        const { id, history, ...source } = { ...setlist, notes: 'Park at the back' };
        const { fields } = copy({ id, history, ...source }, songs);
        expect({ ...fields, items: withoutIds(fields.items) }).toEqual({
          ...source,
          name: 'Gig copy',
          gigDate: '2027-03-12',
          copiedFromId: id,
          items: withoutIds(visibleItems(source.items, songs)),
        });
        expect(fields.items.map((item) => item.id)).toEqual(
          fields.items.map((_, index) => `new ${index + 1}`),
        );
        expect(changesFromOriginal(planShow(source, songs), planShow(fields, songs)).summary).toBe(
          'No changes',
        );
      }),
      SEEDED,
    );
  });

  test('names each deleted song once, and keeps one that has yet to sync', () => {
    const { fields, leftOut } = copy(setlistOf('X |1 A |2 Y X2 |3 Unsynced'));
    expect(leftOut).toEqual(['X', 'Y']);
    expect(fields.items.map((item) => item.songId ?? '|')).toEqual(['A', '|', 'Unsynced']);
  });

  test.each([
    ['n'.repeat(115), `${'n'.repeat(115)} copy`],
    ['n'.repeat(120), `${'n'.repeat(115)} copy`],
    ['🎸'.repeat(60), `${'🎸'.repeat(57)} copy`],
  ])('keeps its name within 120 characters (%#)', (name, expected) => {
    expect(copy(setlistOf('A', { name })).fields.name).toBe(expected);
  });
});

describe('changes from the original', () => {
  const changes = (was, now) => changesFromOriginal(planOf(was, songs), planOf(now, songs));
  const lines = ({ groups }) =>
    groups.flatMap(({ heading, songs }) =>
      songs.map(({ title, detail }) => `${heading} ${title}: ${detail}`),
    );

  test.each([
    ['A B C', 'A C D', ['Added D: 4:00', 'Dropped B: 2:00']],
    ['A B C D', 'D A B C', ['Moved D: No. 4 → No. 1']],
    ['A B C D', 'B C D A', ['Moved A: No. 1 → No. 4']],
    ['A B A2', 'B A', ['Dropped A: 1:00']],
    ['A B', 'A B A2', ['Added A: 1:00']],
    ['A B | C', 'A | B C', ['Moved B: Set 1 → Set 2']],
    ['A B C', 'A | B C', []],
  ])('“%s” to “%s”', (was, now, expected) => {
    expect(lines(changes(was, now))).toEqual(expected);
  });

  test('a song in another key', () => {
    expect(lines(changes('A', [songItem('A', { transpose: 3, pickedKey: 'Bb' })]))).toEqual([
      'In another key A: G → Bb',
    ]);
  });

  test('the difference in time', () => {
    expect(changes('A', 'A C')).toMatchObject({
      summary: '1 change',
      timeDifference: '3:00 longer',
      times: '0:01:00 → 0:04:00',
    });
    expect(changes('D', 'C').timeDifference).toBe('1:00 shorter');
    expect(changes('D', 'A C').timeDifference).toBe('Same length');
  });
});
