import type { Client } from '../openClient';
import type { Unsubscribe } from '../services';

const AFTER_EDIT_MS = 1000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface SyncSchedule {
  /** How often to look for other devices' changes while the app is in front. */
  pollMs: number;
  /** Reports each time the app comes to the front or leaves it. */
  watchForeground: (listener: (inFront: boolean) => void) => Unsubscribe;
}

/** Syncs at launch, after sign-in, shortly after edits, on reconnect and on return, and backs off on failure. */
export function syncAutomatically(
  { services, library, account, sync }: Client,
  schedule: SyncSchedule,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let inFront = true;
  let editWaits = false;

  function syncIn(delayMs: number, run = sync.syncRoutinely) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      editWaits = false;
      // Also when the system says offline: it can be wrong about a server on the same network or machine.
      void run();
    }, delayMs);
  }

  const syncAtOnce = () => syncIn(0, sync.syncNow);

  function afterRound(failed: boolean) {
    failures = failed ? failures + 1 : 0;
    // The jitter keeps a whole band from hitting a restarted server at one instant.
    if (failed)
      syncIn(Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 + Math.random() / 4));
    else if (editWaits) syncIn(AFTER_EDIT_MS);
    else if (inFront) syncIn(schedule.pollMs);
  }

  const subscriptions = [
    sync.store.subscribe(({ syncing, problem }, before) => {
      if (before.syncing && !syncing) afterRound(problem !== null);
    }),
    library.store.subscribe(({ editCount }, before) => {
      if (editCount === before.editCount || editWaits) return;
      editWaits = true;
      if (failures === 0) syncIn(AFTER_EDIT_MS);
    }),
    account.store.subscribe(({ session }) => {
      if (session) syncAtOnce();
    }),
    services.network.watch((online) => {
      sync.store.setState({ online });
      if (online) syncAtOnce();
    }),
    // Leaving syncs too, since the system may not wake the app again for days.
    schedule.watchForeground((isInFront) => {
      inFront = isInFront;
      if (inFront || editWaits) syncAtOnce();
    }),
  ];
  syncAtOnce();

  return () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
