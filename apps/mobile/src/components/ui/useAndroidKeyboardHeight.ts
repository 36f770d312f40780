import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

function watchKeyboard(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const readHeight = () => (Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0);

/**
 * How far the keyboard stands above Android's navigation bar, and 0 elsewhere. A keyboard that stays up
 * from one screen to the next sends no event there, so KeyboardAvoidingView would miss it.
 */
export const useAndroidKeyboardHeight = () => useSyncExternalStore(watchKeyboard, readHeight);
