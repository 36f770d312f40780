import { ClientContext, useLaunch, type ClientServices, type LaunchOptions } from '@downstage/client';
import { useMemo } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FailurePage } from './components/FailurePage';
import { Page } from './components/ui';
import { openSqliteStorage } from './database/openSqliteStorage';
import { DeviceContext, useDevice } from './device/DeviceContext';
import type { DeviceServices } from './device/types';
import { Navigation } from './navigation/Navigation';
import { AppearanceContext } from './theme';

const PHONE_OPTIONS: LaunchOptions = {
  downloadsAhead: true,
  pollMs: 60_000,
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};

function Launcher() {
  const device = useDevice();
  const services = useMemo(
    (): ClientServices => ({ ...device, openStorage: () => device.openDatabase().then(openSqliteStorage) }),
    [device],
  );
  const launch = useLaunch(services, PHONE_OPTIONS);

  if (launch.stage === 'opening') return <Page>{null}</Page>;
  if (launch.stage === 'unreadable') {
    return (
      <FailurePage title="Your library could not be opened" detail={launch.detail} onRetry={launch.retry} />
    );
  }
  return (
    <ClientContext value={launch.client}>
      <Navigation />
    </ClientContext>
  );
}

export function App({ device }: { device: DeviceServices }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
          <DeviceContext value={device}>
            <Launcher />
          </DeviceContext>
        </AppearanceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
