import type { SignedIn } from '../account/session';
import type { Library } from '../library';
import type { ClientServices } from '../services';

/** What one round of pushing or pulling works with. */
export interface Exchange {
  services: ClientServices;
  library: Library;
  session: SignedIn;
}

/** While gentle, a round moves only this many records each way, and leaves the rest for later. */
export const GENTLE_RECORDS = 16;

export interface Pace {
  isGentle: () => boolean;
  report: (progress: SyncProgress) => void;
}

export type SyncProgress =
  { direction: 'up'; done: number; total: number } | { direction: 'down'; done: number };
