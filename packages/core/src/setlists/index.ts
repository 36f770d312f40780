export * from './agenda';
export * from './changes';
export * from './copy';
export * from './fit';
export * from './forms';
export {
  alreadyListedLabel,
  fitLabels,
  fitSteps,
  gigLabel,
  leftOutLabel,
  missLabel,
  setName,
  totalsLabel,
  untimedLabel,
} from './labels';
export * from './lastPlayed';
export * from './order';
export * from './outline';
export * from './plan';
export * from './readiness';
export * from './shareText';
export type { SongsById } from './visibleOrder';
export * from './remarks';
