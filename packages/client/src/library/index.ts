export * from './deleting';
export * from './editing';
export * from './hooks';
export type { Library } from './openLibrary';
export type { LibraryState } from './state';
