import { useEffect, useState } from 'react';
import { messageOf } from './notices/messageOf';
import { openClient, type Client, type ClientOptions } from './openClient';
import type { ClientServices, Unsubscribe } from './services';
import { syncAutomatically, type SyncSchedule } from './sync/syncAutomatically';

export type LaunchOptions = ClientOptions & SyncSchedule;

type Launch =
  | { stage: 'opening' }
  | { stage: 'ready'; client: Client }
  | { stage: 'unreadable'; detail: string; retry: () => void };

/** Opens the client and keeps it syncing. Both arguments must keep their identity between renders. */
export function useLaunch(services: ClientServices, options: LaunchOptions): Launch {
  const [launch, setLaunch] = useState<Launch>({ stage: 'opening' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let stopped = false;
    const cleanUps: Unsubscribe[] = [];

    function fail(error: unknown) {
      const retry = () => {
        setLaunch({ stage: 'opening' });
        setAttempt(attempt + 1);
      };
      if (!stopped) setLaunch({ stage: 'unreadable', detail: messageOf(error), retry });
    }

    openClient(services, options).then((client) => {
      if (stopped) return client.library.close();
      const { store, close } = client.library;
      const failIfUnreadable = () => {
        const { unreadable } = store.getState();
        if (unreadable) fail(unreadable);
      };
      cleanUps.push(close, store.subscribe(failIfUnreadable), syncAutomatically(client, options));
      setLaunch({ stage: 'ready', client });
      failIfUnreadable();
    }, fail);

    return () => {
      stopped = true;
      for (const cleanUp of cleanUps) cleanUp();
    };
  }, [services, options, attempt]);

  return launch;
}
