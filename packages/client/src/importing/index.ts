export * from './hooks';
export { readSources } from './readSources';
export { createSlicer } from './slices';
