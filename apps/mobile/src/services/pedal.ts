import { PEDAL_KEYS, type PedalKey } from '@downstage/core/pedal';
import KeyEvent from 'react-native-keyevent';
import type { Pedal } from '../device/types';

/** MainActivity.kt sends a code. PedalWindow.swift sends one of our names, and only its keys repeat. */
interface NativePress {
  keyCode?: number;
  pressedKey: string;
  repeat?: boolean;
  eventTime: number;
}

const ANDROID_KEY_CODES: Record<PedalKey, number> = {
  ArrowUp: 19,
  ArrowDown: 20,
  ArrowLeft: 21,
  ArrowRight: 22,
  Space: 62,
  Enter: 66,
  PageUp: 92,
  PageDown: 93,
};

let latestHandler: ((press: NativePress) => void) | undefined;

export const pedal: Pedal = {
  listen(listener) {
    const handler = ({ keyCode, pressedKey, repeat = false, eventTime }: NativePress) => {
      const key = PEDAL_KEYS.find((name) => name === pressedKey || ANDROID_KEY_CODES[name] === keyCode);
      if (key) listener({ key, repeat, atMs: eventTime });
    };
    latestHandler = handler;
    KeyEvent.onKeyUpListener(handler);
    return () => {
      // The library removes whichever listener it has, which by now may be another screen's.
      if (latestHandler === handler) KeyEvent.removeKeyUpListener();
    };
  },
};
