export * from './form';
export * from './labels';
