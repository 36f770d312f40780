import type { SignedIn } from '../account/session';
import type { Library } from '../library';
import type { ClientServices } from '../services';

/** What one round of pushing or pulling works with. */
export interface Exchange {
  services: ClientServices;
  library: Library;
  session: SignedIn;
}

export type SyncProgress =
  { direction: 'up'; done: number; total: number } | { direction: 'down'; done: number };
