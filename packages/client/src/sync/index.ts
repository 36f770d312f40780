export * from './hooks';
export { syncAutomatically } from './syncAutomatically';
