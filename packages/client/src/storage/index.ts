export * from './indexing';
export type * from './types';
export * from './errors';
export * from './lyricSearch';
export * from './readFound';
