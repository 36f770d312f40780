import { CORNERS, PHONE_TEXT } from '@downstage/core/design';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '../components/ui';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { SetlistsScreen } from '../screens/setlists/SetlistsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ResumeOffer } from '../screens/stage/ResumeOffer';
import { themedStyles, usePalette } from '../theme';
import type { TabRoutes } from './routes';
import { framedScreen } from './ScreenFrame';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Library: Music, Setlists: ListMusic, Import: FolderInput, Settings };
const BAR_HEIGHT = 60;

export function Tabs() {
  const styles = useStyles();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ResumeOffer />
      <Tab.Navigator
        screenLayout={framedScreen}
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: palette.thirdText,
          tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
          tabBarLabelStyle: styles.label,
          tabBarIcon: ({ focused }) => (
            <View style={[styles.patch, focused && styles.activePatch]}>
              <Glyph icon={ICONS[route.name]} tone={focused ? 'green' : 'third'} />
            </View>
          ),
        })}
      >
        <Tab.Screen name="Library" component={LibraryScreen} />
        <Tab.Screen name="Setlists" component={SetlistsScreen} />
        <Tab.Screen name="Import" component={ImportScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { paddingTop: 3, elevation: 0 },
  label: { fontSize: PHONE_TEXT.tiny, fontWeight: '600' },
  patch: {
    width: 38,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.field,
  },
  activePatch: { backgroundColor: palette.greenWash },
}));
