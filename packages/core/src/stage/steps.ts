import { LIMITS } from '../records';
import type { Direction } from './moves';

export const within = (value: number, { min, max }: { min: number; max: number }) =>
  Math.min(max, Math.max(min, value));

/** The next exact tenth, also from a value between two. */
function nextTenth(value: number, direction: Direction): number {
  const tenths = Math.round(value * 1000) / 100;
  return ((direction === 1 ? Math.floor(tenths) : Math.ceil(tenths)) + direction) / 10;
}

export const stepZoom = (zoomScale: number, direction: Direction) =>
  within(nextTenth(zoomScale, direction), LIMITS.zoomScale);

export const stepScrollSpeed = (speed: number, direction: Direction) =>
  within(nextTenth(speed, direction), LIMITS.scrollSpeed);

/** "1.2×" */
export const formatZoom = (zoomScale: number) => `${zoomScale.toFixed(1)}×`;

/** "2.0", or "0.27" for a speed between two steps. */
export const formatSpeed = (speed: number) => speed.toFixed(2).replace(/0$/, '');
