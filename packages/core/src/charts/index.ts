export * from './chordsAbove';
export * from './editing';
export * from './outline';
export * from './readChart';
export * from './shownText';
export * from './splitSongs';
export type { Chart, ChartHeader, ChartLine, LyricLine, Segment, Span } from './types';
export { directionOf, groupWords, type ChartWord, type Direction } from './words';
