import { useStore } from 'zustand';
import { useClient } from '../context';
import type { SettingValues } from './openSettings';

export { readPreference } from './readPreference';

export const useSetting = <Name extends keyof SettingValues>(name: Name) =>
  useStore(useClient().settings.store, (settings) => settings[name]);
