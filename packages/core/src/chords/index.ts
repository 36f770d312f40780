export * from './capo';
export * from './chordMove';
export * from './guessKey';
export { keyRank, parseKey, SONG_KEYS } from './keys';
export * from './notation';
export type { Move, Notation } from './notes';
export * from './tokens';
export {
  betterSpelling,
  isTransposed,
  keyChoices,
  missingKeyHint,
  NO_TRANSPOSITION,
  pickKey,
  resolveTransposition,
  soundingKey,
  stepTransposition,
  transpositionLabel,
  type Transposition,
  type TranspositionChange,
  type TranspositionOverride,
} from './transposing';
