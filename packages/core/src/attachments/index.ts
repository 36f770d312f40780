export * from './fileTypes';
