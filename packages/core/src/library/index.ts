export * from './summary';
export * from './listing';
export * from './search';
export * from './sorting';
