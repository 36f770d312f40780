import { LIMITS } from '../records';

/** The length that an untimed song could take from its MP3, or null when there is nothing to offer. */
export function offeredLength(songSec: number | null, trackSec: number): number | null {
  const seconds = Math.round(trackSec);
  return !songSec && seconds > 0 && seconds <= LIMITS.durationSec.max ? seconds : null;
}
