import { createStore } from 'zustand/vanilla';

/** What the app has asked of the phone since its launch, where a browser has nothing to show for it. */
export interface Activity {
  keptAwake: boolean;
  /** `title` is a shared file's name. Shared text has no `mimeType`. */
  shared: { title: string; text: string; mimeType?: string }[];
  systemSettingsOpened: boolean;
}

export const activity = createStore<Activity>(() => ({
  keptAwake: false,
  shared: [],
  systemSettingsOpened: false,
}));
