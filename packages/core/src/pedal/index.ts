export * from './labels';
export * from './pedalMap';
export * from './pressFilter';
