import type { Direction } from './moves';

const CORNER = { widthShare: 0.3, height: 110 };
const SWIPE = { distance: 70, flickDistance: 30, flickSpeed: 500 };

/** Which way a tap on the song zooms: out at the upper left, in at the upper right, otherwise not at all. */
export function zoomCornerAt({ x, y }: { x: number; y: number }, width: number): Direction | null {
  if (y > CORNER.height || Math.min(x, width - x) > width * CORNER.widthShare) return null;
  return x < width / 2 ? -1 : 1;
}

/** Null for a brush of the screen, and for a swipe that was being taken back. */
export function swipeDirection(distance: number, speed: number): Direction | null {
  const isFlick = Math.abs(speed) >= SWIPE.flickSpeed;
  if (isFlick && Math.sign(speed) !== Math.sign(distance)) return null;
  if (Math.abs(distance) < (isFlick ? SWIPE.flickDistance : SWIPE.distance)) return null;
  return distance < 0 ? 1 : -1;
}
