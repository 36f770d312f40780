import type { Network } from '@downstage/client';

export const network: Network = {
  watch(listener) {
    const watching = new AbortController();
    const report = () => listener(navigator.onLine);
    addEventListener('online', report, { signal: watching.signal });
    addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
