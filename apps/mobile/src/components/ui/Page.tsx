import { GAPS } from '@downstage/core/design';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH, themedStyles } from '../../theme';
import { useAndroidKeyboardHeight } from './useAndroidKeyboardHeight';

/** A screen's ground. Its content stays clear of the notch, the home bar and the keyboard. */
export function Page({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const keyboard = useAndroidKeyboardHeight();
  // The tab bar covers the bottom inset, until it hides for the keyboard.
  const paddingBottom = isAboveTabs && keyboard === 0 ? 0 : bottom + keyboard;
  return (
    <View style={[styles.ground, { paddingTop: top, paddingRight: right, paddingBottom, paddingLeft: left }]}>
      <KeyboardAvoidingView enabled={Platform.OS === 'ios'} behavior="padding" style={styles.column}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A page's scrolling body, with its margins and the space between its blocks. */
export function PageScroll({
  contentContainerStyle,
  ...scroll
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, contentContainerStyle]}
      {...scroll}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.canvas },
  column: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  body: { gap: GAPS.page, paddingHorizontal: GAPS.page, paddingTop: GAPS.small, paddingBottom: GAPS.wide },
}));
