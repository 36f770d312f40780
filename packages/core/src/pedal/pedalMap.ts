/** The only keys that the native code forwards. */
export const PEDAL_KEYS = [
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
  'PageUp',
  'PageDown',
  'Space',
  'Enter',
] as const;
export type PedalKey = (typeof PEDAL_KEYS)[number];

export const PEDAL_ACTIONS = ['nextSong', 'previousSong', 'pageDown', 'pageUp', 'toggleScroll'] as const;
export type PedalAction = (typeof PEDAL_ACTIONS)[number];

/** A key that is absent does nothing. */
export type PedalMap = Partial<Record<PedalKey, PedalAction>>;

export const DEFAULT_PEDAL_MAP: PedalMap = {
  ArrowLeft: 'previousSong',
  ArrowRight: 'nextSong',
  ArrowUp: 'pageUp',
  ArrowDown: 'pageDown',
  PageUp: 'pageUp',
  PageDown: 'pageDown',
  Space: 'toggleScroll',
};

export const keysFor = (map: PedalMap, action: PedalAction) =>
  PEDAL_KEYS.filter((key) => map[key] === action);

/** A key has one action, so this takes it from the one it had. Null leaves the key unused. */
export function assignKey(map: PedalMap, key: PedalKey, action: PedalAction | null): PedalMap {
  const { [key]: former, ...others } = map;
  return action ? { ...others, [key]: action } : others;
}

export const isDefaultPedalMap = (map: PedalMap) =>
  PEDAL_KEYS.every((key) => map[key] === DEFAULT_PEDAL_MAP[key]);
