import { createStore } from 'zustand';
import type { Account } from '../account/openAccount';
import { SessionEndedError } from '../account/session';
import { hasStatus } from '../api';
import type { Attachments } from '../attachments/openAttachments';
import type { Library } from '../library';
import { messageOf } from '../notices/createNotices';
import type { ClientServices, Unsubscribe } from '../services';
import type { Settings } from '../settings/openSettings';
import { coalesce } from './coalesce';
import type { Exchange, Pace, SyncProgress } from './exchange';
import { pullChanges } from './pull';
import { pushPending } from './push';

export interface SyncState {
  online: boolean;
  syncing: boolean;
  progress: SyncProgress | null;
  /** Why the last round failed. */
  problem: string | null;
}

export type Sync = ReturnType<typeof createSync>;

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
  const pace: Pace = { isGentle: () => isGentle, report: (progress) => store.setState({ progress }) };

  async function pushThenPull(exchange: Exchange) {
    try {
      await pushPending(exchange, pace);
    } finally {
      // Changes that cannot go up must not keep others from coming down.
      await pullChanges(exchange, pace);
    }
  }

  async function runRound() {
    const { session } = account.store.getState();
    if (!session) return;
    store.setState({ syncing: true });
    let problem: string | null = null;
    try {
      const wasSaidOffline = !store.getState().online;
      await pushThenPull({ services, library, session });
      if (wasSaidOffline) store.setState({ online: true });
      if (account.store.getState().session === session) {
        await settings.change({ lastSyncAt: new Date(services.now()).toISOString() });
        void attachments.transferAll();
      }
    } catch (error) {
      if (hasStatus(error, 401)) await account.expire(session);
      else if (!(error instanceof SessionEndedError)) problem = messageOf(error);
    }
    store.setState({ syncing: false, progress: null, problem });
  }

  const syncNow = coalesce(runRound);

  return {
    store,
    /** Pushes, then pulls, then starts on the files. It never rejects: a failure shows as `problem`. */
    syncNow,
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
