export * from './fileTypes';
export * from './inUse';
