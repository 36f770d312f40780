export * from './forms';
export * from './hooks';
export { askAndSignOut, signOutAndClear } from './questions';
