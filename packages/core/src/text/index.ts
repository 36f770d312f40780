export * from './fold';
export * from './measure';
export * from './phrases';
