export * from './accountSchemas';
export * from './syncSchemas';
export { fromWire, toWire } from './wire';
