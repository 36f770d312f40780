import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The conditions that the stand-ins act out. They outlast a restart, as a phone's would. */
export interface Switches {
  airplaneMode: boolean;
  /** Added before each request. */
  delayMs: number;
  /** The status that every request gets in place of the server's answer. */
  refusal: null | 401 | 503;
  fileAccess: 'allowed' | 'denied';
  /** `absent` hands in no CloudFiles, like a release build. It is read at launch. */
  dropbox: 'granted' | 'denied' | 'absent';
  storage: 'working' | 'full' | 'unreadable';
}

const USUAL: Switches = {
  airplaneMode: false,
  delayMs: 0,
  refusal: null,
  fileAccess: 'allowed',
  dropbox: 'granted',
  storage: 'working',
};

export const switches = createStore(persist(() => USUAL, { name: 'dev.switches' }));
