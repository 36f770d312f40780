export * from './indexing';
export type * from './types';
export * from './errors';
export * from './queue';
export * from './lyricSearch';
export * from './slices';
