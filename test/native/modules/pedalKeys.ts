import { DeviceEventEmitter, Platform } from 'react-native';

/** From android.view.KeyEvent: each key's code, and the character that it types. */
const ANDROID_KEYS = {
  ArrowUp: [19, '\0'],
  ArrowDown: [20, '\0'],
  ArrowLeft: [21, '\0'],
  ArrowRight: [22, '\0'],
  Space: [62, ' '],
  Enter: [66, '\n'],
  PageUp: [92, '\0'],
  PageDown: [93, '\0'],
  Escape: [111, '\0'],
};

let uptimeMs = 0;

/** Sends what MainActivity.kt or PedalWindow.swift sends. Presses are a second apart unless timed. */
export function sendPedalKey(key: string, { eventTime = (uptimeMs += 1000), repeat = false } = {}) {
  const [keyCode, character] = ANDROID_KEYS[key];
  DeviceEventEmitter.emit(
    'onKeyUp',
    Platform.OS === 'ios'
      ? { pressedKey: key, repeat, eventTime }
      : { keyCode, action: 1, pressedKey: character, eventTime },
  );
}
