import type { Preferences } from '@downstage/client';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('preferences');

export const preferences: Preferences = {
  get: (key) => storage.getItem(key),
  set: (key, value) => storage.setItem(key, value),
};
