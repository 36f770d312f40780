import { useClient } from '../context';
import { useLiveState } from '../useLiveState';
import type { SettingValues } from './openSettings';

export { readPreference } from './readPreference';

export const useSetting = <Name extends keyof SettingValues>(name: Name) =>
  useLiveState(useClient().settings.store, (settings) => settings[name]);
