import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatSpeed,
  formatZoom,
  pixelsPerSecond,
  speedToEndWithMusic,
  stepScrollSpeed,
  stepZoom,
  swipeDirection,
  turnScreen,
  zoomCornerAt,
} from '.';

describe('zoom and speed', () => {
  test('zoom visits every exact tenth from 0.5 to 3, and stops at both', () => {
    for (let tenths = 5; tenths < 30; tenths++) {
      expect(stepZoom(tenths / 10, 1)).toBe((tenths + 1) / 10);
      expect(stepZoom((tenths + 1) / 10, -1)).toBe(tenths / 10);
    }
    expect([stepZoom(0.5, -1), stepZoom(3, 1)]).toEqual([0.5, 3]);
  });

  test('a speed between two steps moves to the next tenth, within 0.1 to 5', () => {
    expect([stepScrollSpeed(0.273, 1), stepScrollSpeed(0.273, -1)]).toEqual([0.3, 0.2]);
    expect([stepScrollSpeed(0.1, -1), stepScrollSpeed(5, 1)]).toEqual([0.1, 5]);
  });

  test('they read as the player set them', () => {
    expect([formatZoom(1.2), formatSpeed(2), formatSpeed(0.273)]).toEqual(['1.2×', '2.0', '0.27']);
  });

  test('the scroll rate counts the zoom once', () => {
    expect(pixelsPerSecond(2, 30, 1.5)).toBe(90);
  });

  test.each([
    [63, 210, 0.3, 'Ends with the music, at 3:30'],
    [50, 210, 0.238, 'Ends with the music, at 3:30'],
    [6, 210, 0.1, 'Slowest speed: ends at 1:00'],
    [600, 60, 5, 'Fastest speed: ends at 2:00'],
  ])('%d lines in %d seconds scroll at %d', (lines, durationSec, speed, message) => {
    expect(speedToEndWithMusic(lines, durationSec)).toEqual({ speed, message });
  });
});

describe('moving by screen', () => {
  function layoutOf(heights, viewHeight) {
    let y = 16;
    const lines = heights.map((height) => ({ top: y, bottom: (y += height) }));
    const lineAt = (at) => lines.find(({ bottom }) => bottom > at) ?? lines.at(-1);
    return {
      lines,
      viewHeight,
      lineAt,
      rowHeight: 60,
      wordsBottom: y,
      end: Math.max(0, y + 150 - viewHeight),
    };
  }

  function stopsFrom(offset, direction, layout) {
    const stops = [];
    for (let at = offset; at !== null; at = turnScreen(at, direction, layout)) stops.push(at);
    return stops;
  }

  test('shows every line whole, going down and coming back', () => {
    const heights = fc.array(fc.integer({ min: 15, max: 200 }), { minLength: 1, maxLength: 80, size: 'max' });
    fc.assert(
      fc.property(heights, fc.integer({ min: 500, max: 1100 }), (lineHeights, viewHeight) => {
        const layout = layoutOf(lineHeights, viewHeight);
        for (const stops of [stopsFrom(0, 1, layout), stopsFrom(layout.end, -1, layout)]) {
          const isSeen = ({ top, bottom }) =>
            stops.some((at) => top >= at - 2 && bottom <= at + viewHeight + 2);
          expect(layout.lines.filter((line) => !isSeen(line))).toEqual([]);
        }
      }),
      { seed: 4 },
    );
  });

  test('overlaps by at least a row inside a paragraph taller than the screen', () => {
    expect(stopsFrom(0, 1, layoutOf([700], 250))).toEqual([0, 190, 380, 570]);
  });

  test('spends no press on what follows the last words', () => {
    expect(turnScreen(0, 1, layoutOf([200, 200], 500))).toBeNull();
  });
});

describe('touches', () => {
  test.each([
    [10, 10, -1],
    [350, 100, 1],
    [180, 10, null],
    [350, 300, null],
  ])('a tap at %d, %d zooms by %s', (x, y, direction) => {
    expect(zoomCornerAt({ x, y }, 360)).toBe(direction);
  });

  test.each([
    ['a slow swipe left goes on', -120, 0, 1],
    ['a short flick right goes back', 40, 900, -1],
    ['a brush does nothing', -40, -100, null],
    ['a swipe taken back does nothing', -120, 900, null],
  ])('%s', (_name, distance, speed, direction) => {
    expect(swipeDirection(distance, speed)).toBe(direction);
  });
});
