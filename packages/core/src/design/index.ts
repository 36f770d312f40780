export * from './logo';
export * from './palettes';
export * from './scales';
