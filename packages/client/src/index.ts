export { ClientContext, useClient } from './context';
export { openClient, type Client } from './openClient';
export type * from './services';
export { useLaunch, type LaunchOptions } from './useLaunch';
export { ErrorBoundary } from './ErrorBoundary';
export { RestingContext } from './useLiveState';
