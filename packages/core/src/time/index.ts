export * from './days';
export * from './lengths';
