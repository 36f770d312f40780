import type { Song } from '@downstage/core/records';
import type { SongForm } from '@downstage/core/songs';
import { z } from 'zod';
import type { Preferences } from '../services';
import { readPreference } from '../settings/readPreference';
import { createQueue } from '../pacing';

/** An editor's unsaved text, with the version that it started from. It outlives the app being killed. */
export interface Draft {
  opened: Song | null;
  texts: SongForm;
}

const KEY = 'songDrafts';
const draftsSchema = z.record(z.string(), z.custom<Draft>());
const inTurn = createQueue();

const slotOf = (song: Song | null) => song?.id ?? 'new';

const readDrafts = async (preferences: Preferences) =>
  (await readPreference(preferences, KEY, draftsSchema)) ?? {};

export const readDraft = (preferences: Preferences, song: Song | null) =>
  inTurn(async () => (await readDrafts(preferences))[slotOf(song)]);

/** Keeps a draft or, given none, forgets it. A failure is silent, because the editor still has the text. */
export function writeDraft(preferences: Preferences, song: Song | null, draft?: Draft): void {
  inTurn(async () => {
    const drafts = await readDrafts(preferences);
    await preferences.set(KEY, JSON.stringify({ ...drafts, [slotOf(song)]: draft }));
  }).catch(() => undefined);
}

export const countDrafts = (preferences: Preferences) =>
  inTurn(async () => Object.keys(await readDrafts(preferences)).length);

export const forgetDrafts = (preferences: Preferences) => inTurn(() => preferences.set(KEY, '{}'));
