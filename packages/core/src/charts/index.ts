export * from './chordsAbove';
export * from './editing';
export * from './outline';
export * from './readChart';
export * from './shownText';
export * from './splitSongs';
export type { Chart, ChartLine, LyricLine, Segment } from './types';
export { directionOf, groupWords, type Direction } from './words';
