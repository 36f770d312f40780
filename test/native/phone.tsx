import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { sendPedalKey } from './modules/pedalKeys';
import { WINDOW_METRICS } from './modules/smallModules';

// Nothing is laid out here, so every view measures as empty.
nativeMethods.getBoundingClientRect = () => ({ top: 0, bottom: 0, height: 0 });

// What Node has and Hermes lacks. With these gone, a library that needs one fails here as on a phone.
for (const name of ['TextDecoder', 'crypto', 'structuredClone']) Reflect.deleteProperty(globalThis, name);
for (const name of ['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Array.prototype, 'toSorted');

const size = { ...WINDOW_METRICS.frame, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../apps/mobile/index.js');
export const [registeredName, provideRoot] = register.mock.lastCall;

/** Mounts what the native entry registered. Whatever earlier launches stored is still there. */
export function launch() {
  const Root = provideRoot();
  render(<Root />);
}

export const see = (text: string | RegExp) => screen.findAllByText(text);

export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    const controls = await screen.findAllByRole(/button|tab|checkbox|radio|switch/, {
      name,
      disabled: false,
    });
    // Of several with one name, the last is in the sheet on top.
    await act(async () => fireEvent.press(controls.at(-1)));
  }
}

export async function fill(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const pressPedal = (key: string) => act(async () => sendPedalKey(key));

/** The system's Back on Android, and the header's on iOS. */
export const goBack = () =>
  Platform.OS === 'android' ? act(async () => DeviceEventEmitter.emit('hardwareBackPress')) : tap('Back');
