import type { ClientServices, LaunchOptions } from '@downstage/client';
import { v4 as randomUuid } from 'uuid';
import { openIndexedDbStorage } from '../database/openIndexedDbStorage';
import { createFileStore } from './fileStore';
import { network } from './network';
import { keychain, preferences } from './preferences';

export const browserServices: ClientServices = {
  openStorage: openIndexedDbStorage,
  preferences,
  keychain,
  network,
  files: createFileStore(),
  fetch: (url, request) => fetch(url, request),
  server: { defaultUrl: location.origin, allowsHttp: true },
  newId: () => randomUuid(),
  now: Date.now,
};

export const LAUNCH_OPTIONS: LaunchOptions = {
  downloadsAhead: false,
  pollMs: 4000,
  watchForeground(listener) {
    const report = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', report);
    report();
    return () => document.removeEventListener('visibilitychange', report);
  },
};
