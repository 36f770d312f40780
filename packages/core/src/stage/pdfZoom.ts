import type { Direction } from './moves';
import { turnScreen } from './scrolling';

interface Size {
  width: number;
  height: number;
}

/** Width over height. */
export const A4_SHAPE = Math.SQRT1_2;

/** The room that an upright page needs at this zoom. It outgrows the frame only where the page itself does. */
export const zoomedPaper = ({ width, height }: Size, zoom: number): Size => ({
  width: Math.max(width, Math.min(width, height * A4_SHAPE) * zoom),
  height: Math.max(height, Math.min(height, width / A4_SHAPE) * zoom),
});

/** The offset after moving most of a screen over a zoomed page, or null at its edge. */
export const turnPaper = (offset: number, direction: Direction, frame: Size, paper: Size) =>
  turnScreen(offset, direction, {
    viewHeight: frame.height,
    end: paper.height - frame.height,
    wordsBottom: paper.height,
    rowHeight: 0,
    lineAt: (y) => ({ top: y, bottom: y }),
  });
