import { useSetting } from '@downstage/client/settings';
import { PALETTES } from '@downstage/core/design';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { memo } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { ImportPreviewScreen } from '../screens/import/ImportPreviewScreen';
import { LyricsSearchScreen } from '../screens/lyricsSearch/LyricsSearchScreen';
import { PedalSettingsScreen } from '../screens/pedal/PedalSettingsScreen';
import { SetlistEditorScreen } from '../screens/setlists/SetlistEditorScreen';
import { SongPickerScreen } from '../screens/setlists/SongPickerScreen';
import { RecentlyDeletedScreen } from '../screens/settings/RecentlyDeletedScreen';
import { SongDetailScreen } from '../screens/song/SongDetailScreen';
import { SongEditorScreen } from '../screens/song/SongEditorScreen';
import { PerformanceScreen } from '../screens/stage/PerformanceScreen';
import type { StackRoutes } from './routes';
import { framedStackScreen } from './ScreenFrame';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// Swipe-back from the edge only: from anywhere, it would compete with sliders and drags.
const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false, fullScreenGestureEnabled: false };

const STAGE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
  // With its bar hidden, Android no longer takes a single swipe from the edge for Back.
  navigationBarHidden: true,
  contentStyle: { backgroundColor: PALETTES.dark.canvas },
};

export const RootStack = memo(function RootStack() {
  const first = useSetting('welcomed') ? 'Tabs' : 'Welcome';
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={SCREEN_OPTIONS} screenLayout={framedStackScreen}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SongDetail" component={SongDetailScreen} />
      <Stack.Screen name="SongEditor" component={SongEditorScreen} />
      <Stack.Screen name="LyricsSearch" component={LyricsSearchScreen} />
      <Stack.Screen name="SetlistEditor" component={SetlistEditorScreen} />
      <Stack.Screen name="SongPicker" component={SongPickerScreen} />
      <Stack.Screen name="Performance" component={PerformanceScreen} options={STAGE_OPTIONS} />
      <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="PedalSettings" component={PedalSettingsScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
    </Stack.Navigator>
  );
});
