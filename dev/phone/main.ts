import { activity } from './activity';
import { seed } from './seed';
import { files } from './standIns/files';
import { untilDatabaseIdle } from './standIns/storage';
import { switches } from './switches';

const devPhone = { switches, activity, seed, untilDatabaseIdle, storedFiles: files.list };
export type DevPhone = typeof devPhone;

declare global {
  interface Window {
    /** How the side panel and the browser tests reach the stand-ins. The app knows nothing of it. */
    devPhone: DevPhone;
  }
}

window.devPhone = devPhone;

// With `?off` the app stays closed, so that its storage can be filled.
if (!new URLSearchParams(location.search).has('off')) {
  const waiting = document.getElementById('waiting');
  waiting?.removeAttribute('hidden');
  // The database file serves one tab at a time, so this lock is held until the page goes.
  void navigator.locks.request('phone', async () => {
    waiting?.remove();
    await import('./launch');
    await new Promise(() => {});
  });
}
