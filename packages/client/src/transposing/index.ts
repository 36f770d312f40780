export * from './useChart';
export * from './useInstantTransposition';
export * from './useTransposing';
