export * from './fileStatus';
export * from './labels';
export * from './offeredLength';
