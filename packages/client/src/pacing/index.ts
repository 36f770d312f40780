export * from './coalesce';
export * from './queue';
export * from './slices';
