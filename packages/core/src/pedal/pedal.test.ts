import { describe, expect, test } from 'vitest';
import { assignKey, createPressFilter, DEFAULT_PEDAL_MAP, isDefaultPedalMap, keysFor } from '.';

const press = (atMs, repeat = false, key = 'ArrowRight') => ({ key, repeat, atMs });
const acted = (...presses) => presses.filter(createPressFilter()).map(({ atMs }) => atMs);

describe('the press filter', () => {
  test('a held key acts once, despite the long wait before its first repeat', () => {
    const repeats = [500, 600, 700, 800].map((atMs) => press(atMs, true));
    expect(acted(press(0), ...repeats, press(1000))).toEqual([0, 1000]);
  });

  test('a pedal that repeats by sending whole presses acts once', () => {
    expect(acted(...Array.from({ length: 30 }, (_, count) => press(count * 100)))).toEqual([0]);
  });

  test('a bounce acts once, going down or coming up', () => {
    expect(acted(press(0), press(8), press(60), press(500, true), press(520))).toEqual([0]);
  });

  test('deliberate quick presses all count', () => {
    expect(acted(press(0), press(140), press(280), press(700))).toEqual([0, 140, 280, 700]);
  });

  test('each pedal is judged on its own', () => {
    expect(acted(press(0), press(20, false, 'ArrowLeft'), press(40))).toEqual([0, 20]);
  });
});

describe('the pedal map', () => {
  test('a key moves from its old action to the new one', () => {
    const map = assignKey(DEFAULT_PEDAL_MAP, 'ArrowRight', 'pageDown');
    expect(keysFor(map, 'nextSong')).toEqual([]);
    expect(keysFor(map, 'pageDown')).toEqual(['ArrowRight', 'ArrowDown', 'PageDown']);
    expect(isDefaultPedalMap(map)).toBe(false);
    expect(isDefaultPedalMap(assignKey(map, 'ArrowRight', 'nextSong'))).toBe(true);
  });

  test('a key can be left unused', () => {
    expect(assignKey(DEFAULT_PEDAL_MAP, 'Space', null)).not.toHaveProperty('Space');
  });
});
