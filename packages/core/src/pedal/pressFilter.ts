import type { PedalKey } from './pedalMap';

export interface PedalPress {
  key: PedalKey;
  /** The key has stayed down since it was last reported. */
  repeat: boolean;
  /** When the system saw the key, on any steady clock. A busy app hears of it later, and of several at once. */
  atMs: number;
}

/** Longer than a switch bounces or a held key takes to repeat, and shorter than a foot takes to press again. */
const QUIET_MS = 110;

/** Makes a test that passes each deliberate press once. Give it every press, in order. */
export function createPressFilter(): (press: PedalPress) => boolean {
  const lastHeard: Partial<Record<PedalKey, number>> = {};
  return ({ key, repeat, atMs }) => {
    const quietMs = Math.abs(atMs - (lastHeard[key] ?? -Infinity));
    lastHeard[key] = atMs;
    return !repeat && quietMs >= QUIET_MS;
  };
}
