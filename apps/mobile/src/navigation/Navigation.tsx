import { useClient } from '@downstage/client';
import { useStanding } from '@downstage/client/account';
import { PALETTES, type Appearance } from '@downstage/core/design';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { StatusBar } from 'react-native';
import { TopLayer } from '../components/ui';
import { useDevice } from '../device/DeviceContext';
import { AppearanceContext } from '../theme';
import { RootStack } from './RootStack';
import type { StackRoutes } from './routes';

function navigationTheme(appearance: Appearance): Theme {
  const { greenText, canvas, card, text, line, redText } = PALETTES[appearance];
  const colors = { primary: greenText, background: canvas, card, text, border: line, notification: redText };
  return { ...DefaultTheme, dark: appearance === 'dark', colors };
}

const THEMES = { light: navigationTheme('light'), dark: navigationTheme('dark') };

/** Follows the route, because a screen stays mounted beneath the next one. */
function useKeepAwake(route: string | undefined) {
  const { setKeepAwake } = useDevice();
  const showsLyrics = route === 'Performance' || route === 'SongDetail';
  useEffect(() => {
    if (!showsLyrics) return;
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [setKeepAwake, showsLyrics]);
}

function useGentleSync(isOnStage: boolean) {
  const { sync } = useClient();
  useEffect(() => (isOnStage ? sync.goGently() : undefined), [sync, isOnStage]);
}

/** Opens Account once when the server ends the sign-in, and never over the stage. */
function useSignInPrompt(route: string | undefined, openAccount: () => void) {
  const expired = useStanding() === 'expired';
  const prompted = useRef(false);
  useEffect(() => {
    if (!expired) prompted.current = false;
    else if (!prompted.current && route && route !== 'Performance') {
      prompted.current = true;
      openAccount();
    }
  }, [expired, route, openAccount]);
}

export function Navigation() {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [route, setRoute] = useState<string>();
  const noteRoute = () => setRoute(navigation.getCurrentRoute()?.name);
  const system = use(AppearanceContext);
  const onScreen = route === 'Performance' ? 'dark' : system;
  useKeepAwake(route);
  useGentleSync(route === 'Performance');
  useSignInPrompt(route, () => navigation.navigate('Account'));

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEMES[system]}
      documentTitle={{ enabled: false }}
      onReady={noteRoute}
      onStateChange={noteRoute}
    >
      <StatusBar barStyle={onScreen === 'dark' ? 'light-content' : 'dark-content'} />
      <RootStack />
      <AppearanceContext value={onScreen}>
        <TopLayer />
      </AppearanceContext>
    </NavigationContainer>
  );
}
