import type { Keychain, Preferences } from '@downstage/client';

const TOKEN_KEY = 'downstage.token';

export const preferences: Preferences = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
};

export const keychain: Keychain = {
  read: () => preferences.get(TOKEN_KEY),
  write: (token) => preferences.set(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
