import { DEFAULT_PEDAL_MAP, PEDAL_ACTIONS, PEDAL_KEYS } from '@downstage/core/pedal';
import { songFieldSchemas } from '@downstage/core/records';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { Preferences } from '../services';
import { createQueue } from '../pacing';
import { failAsStorageError } from '../storage';
import { readPreference } from './readPreference';

const KEY = 'settings';

const settingsSchema = z.object({
  defaultScrollSpeed: songFieldSchemas.scrollSpeed.unwrap().catch(0.5),
  pedalMap: z.partialRecord(z.enum(PEDAL_KEYS), z.enum(PEDAL_ACTIONS)).catch(DEFAULT_PEDAL_MAP),
  showChords: z.boolean().catch(true),
  librarySort: z.enum(['title', 'artist', 'key']).catch('title'),
  lastSyncAt: z.iso.datetime().nullable().catch(null),
  dropboxLinked: z.boolean().catch(false),
  /** Whether the user has been past the Welcome screen. */
  welcomed: z.boolean().catch(false),
});

export type SettingValues = z.infer<typeof settingsSchema>;
export type Settings = Awaited<ReturnType<typeof openSettings>>;

export async function openSettings(preferences: Preferences) {
  const saved = await readPreference(preferences, KEY, settingsSchema);
  const store = createStore(() => saved ?? settingsSchema.parse({}));
  const inTurn = createQueue();
  return {
    store,
    /** A function sees the settings as they stand when its turn comes, so quick taps add up. */
    change: (changes: Partial<SettingValues> | ((current: SettingValues) => Partial<SettingValues>)) =>
      inTurn(async () => {
        const current = store.getState();
        const changed = typeof changes === 'function' ? changes(current) : changes;
        // Another browser tab may have saved other settings since this one read them.
        const stored = (await readPreference(preferences, KEY, settingsSchema)) ?? current;
        await preferences.set(KEY, JSON.stringify({ ...stored, ...changed })).catch(failAsStorageError);
        store.setState(changed);
      }),
  };
}
