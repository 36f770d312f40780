import { LIMITS } from '../records';
import { formatLength } from '../time';
import type { Direction } from './moves';
import { within } from './steps';

/** `lineHeight` is that of a row of words before zooming. */
export const pixelsPerSecond = (speed: number, lineHeight: number, zoomScale: number) =>
  speed * lineHeight * zoomScale;

/** The speed that scrolls so many lines in a song's length, or the nearest allowed, with what to tell the player. */
export function speedToEndWithMusic(lines: number, durationSec: number) {
  const exact = Math.round((lines / durationSec) * 1000) / 1000;
  const speed = within(exact, LIMITS.scrollSpeed);
  if (speed === exact) return { speed, message: `Ends with the music, at ${formatLength(durationSec)}` };
  return {
    speed,
    message: `${speed > exact ? 'Slowest' : 'Fastest'} speed: ends at ${formatLength(lines / speed)}`,
  };
}

/** Measured down from the top of what scrolls. */
export interface Extent {
  top: number;
  bottom: number;
}

export interface ScrollLayout {
  viewHeight: number;
  /** The greatest offset. */
  end: number;
  wordsBottom: number;
  /** A row of words with its chords. */
  rowHeight: number;
  lineAt: (y: number) => Extent;
}

const LEAST_TURN = 0.4;
const USUAL_TURN = 0.8;
const ROUNDING = 2;

export const showsLastWords = (offset: number, { viewHeight, wordsBottom }: ScrollLayout) =>
  offset + viewHeight >= wordsBottom - ROUNDING;

/**
 * The offset after moving most of a screen, or null when no words are left that way.
 * The last line read stays in view, whole, so the eye finds its place and no line is only ever seen cut.
 */
export function turnScreen(offset: number, direction: Direction, layout: ScrollLayout): number | null {
  if (direction === 1 ? showsLastWords(offset, layout) : offset <= ROUNDING) return null;
  const { viewHeight, end, rowHeight, lineAt } = layout;
  const range = { min: viewHeight * LEAST_TURN, max: viewHeight * USUAL_TURN };
  const toLine =
    direction === 1
      ? lineAt(offset + range.max).top - offset
      : offset + viewHeight - lineAt(offset + viewHeight - range.max).bottom;
  // A paragraph can be taller than the screen.
  const distance = within(toLine >= range.min ? toLine : viewHeight - rowHeight, range);
  return within(offset + direction * distance, { min: 0, max: end });
}
