export * from './plan';
export type { SongsById } from './visibleOrder';
