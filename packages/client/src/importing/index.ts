export * from './hooks';
export { readSources } from './readSources';
