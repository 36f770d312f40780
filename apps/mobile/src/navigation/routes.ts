import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Library: undefined;
  Setlists: undefined;
  Import: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SongDetail: { songId: string };
  SongEditor: { songId?: string; pastedLyrics?: string };
  LyricsSearch: { songId?: string; title: string; artist: string };
  SetlistEditor: { setlistId: string };
  SongPicker: { setlistId: string };
  Performance: { setlistId: string; itemId?: string } | { songId: string };
  ImportPreview: undefined;
  Account: undefined;
  PedalSettings: undefined;
  RecentlyDeleted: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** The stack's navigation, for components and tab screens. */
export const useStackNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
