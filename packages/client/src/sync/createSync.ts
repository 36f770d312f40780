import { createStore } from 'zustand';
import type { Account } from '../account/openAccount';
import { SessionEndedError } from '../account/session';
import { hasStatus, TimedOutError } from '../api';
import type { Attachments } from '../attachments/openAttachments';
import type { Library } from '../library';
import { messageOf } from '../notices/messageOf';
import { coalesce } from '../pacing';
import type { ClientServices, Unsubscribe } from '../services';
import type { Settings } from '../settings/openSettings';
import { SMALL_BATCH, type Exchange, type Pace, type SyncProgress } from './exchange';
import { pullChanges } from './pull';
import { pushPending } from './push';

export interface SyncState {
  online: boolean;
  syncing: boolean;
  progress: SyncProgress | null;
  /** Why the last round failed. */
  problem: string | null;
}

/** The most records for one request, by how many rounds have timed out since the last good one. */
const BATCH_AFTER_TIMEOUTS = [Infinity, 4 * SMALL_BATCH];

interface Parts {
  services: ClientServices;
  library: Library;
  settings: Settings;
  account: Account;
  attachments: Attachments;
}

export function createSync({ services, library, settings, account, attachments }: Parts) {
  const store = createStore<SyncState>(() => ({
    online: true,
    syncing: false,
    progress: null,
    problem: null,
  }));
  let isGentle = false;
  let timeouts = 0;
  const pace: Pace = {
    isGentle: () => isGentle,
    mostRecords: () => (isGentle ? SMALL_BATCH : (BATCH_AFTER_TIMEOUTS[timeouts] ?? SMALL_BATCH)),
    report: (progress) => store.setState({ progress }),
  };

  /** Resolves to whether nothing was left for later. */
  async function pushThenPull(exchange: Exchange) {
    const pushing = pushPending(exchange, pace);
    // Changes that cannot go up must not keep others from coming down.
    await pushing.catch(() => undefined);
    const pulledAll = await pullChanges(exchange, pace);
    return (await pushing) && pulledAll;
  }

  async function runRound() {
    const { session } = account.store.getState();
    if (!session) return;
    store.setState({ syncing: true });
    let problem: string | null = null;
    try {
      const wasSaidOffline = !store.getState().online;
      const isWhole = await pushThenPull({ services, library, session });
      timeouts = 0;
      if (wasSaidOffline) store.setState({ online: true });
      if (account.store.getState().session === session) {
        void attachments.transferDue();
        if (isWhole) await settings.change({ lastSyncAt: new Date(services.now()).toISOString() });
      }
    } catch (error) {
      if (error instanceof TimedOutError) timeouts++;
      if (hasStatus(error, 401)) await account.expire(session);
      else if (!(error instanceof SessionEndedError)) problem = messageOf(error);
    }
    store.setState({ syncing: false, progress: null, problem });
  }

  const syncRoutinely = coalesce(runRound);

  function syncNow() {
    attachments.makeAllDue();
    return syncRoutinely();
  }

  return {
    store,
    /** Pushes, then pulls, then starts on the files. It never rejects: a failure shows as `problem`. */
    syncNow,
    /** The same, but a file that keeps failing waits for its turn. */
    syncRoutinely,
    /** For the stage, where a large sync could delay the pedal. Ending it catches up. */
    goGently(): Unsubscribe {
      isGentle = true;
      return () => {
        isGentle = false;
        void syncNow();
      };
    },
  };
}
