import type { SignedIn } from '../account/session';
import type { Library } from '../library';
import type { ClientServices } from '../services';

/** What one round of pushing or pulling works with. */
export interface Exchange {
  services: ClientServices;
  library: Library;
  session: SignedIn;
}

export const SMALL_BATCH = 16;

export interface Pace {
  /** While gentle, a round moves one batch each way, and leaves the rest for later. */
  isGentle: () => boolean;
  /** The most records for one request. It may be Infinity. */
  mostRecords: () => number;
  report: (progress: SyncProgress) => void;
}

export type SyncProgress =
  { direction: 'up'; done: number; total: number } | { direction: 'down'; done: number };
