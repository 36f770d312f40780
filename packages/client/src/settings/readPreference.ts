import type { z } from 'zod';
import type { Preferences } from '../services';

/** A JSON preference, or null. None holds the user's words, so a damaged one must not keep the app shut. */
export async function readPreference<Value>(preferences: Preferences, key: string, schema: z.ZodType<Value>) {
  try {
    return schema.parse(JSON.parse((await preferences.get(key)) ?? ''));
  } catch {
    return null;
  }
}
