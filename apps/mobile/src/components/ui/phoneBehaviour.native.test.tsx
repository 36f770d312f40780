import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  Platform,
  StyleSheet,
  Text,
} from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Field } from './Field';
import { Overlay } from './Overlay';
import { Page } from './Page';

const wrapper = ({ children }) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
);

describe('Page', () => {
  const { frame, insets } = initialWindowMetrics;
  const KEYBOARD_HEIGHT = 300;

  const mount = () =>
    render(
      <Page>
        <Text>Words</Text>
      </Page>,
      { wrapper },
    );

  function paddingAround(side: 'paddingTop' | 'paddingBottom') {
    const views = screen.UNSAFE_getAllByType('View');
    return views.reduce((sum, view) => sum + (StyleSheet.flatten(view.props.style)[side] ?? 0), 0);
  }

  function sendKeyboard(change: 'Show' | 'Hide') {
    // Android leaves its navigation bar out of the height.
    const height = KEYBOARD_HEIGHT - (Platform.OS === 'android' ? insets.bottom : 0);
    const event = { endCoordinates: { screenY: frame.height - KEYBOARD_HEIGHT, height } };
    return act(async () => {
      if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${change}`, event);
      DeviceEventEmitter.emit(`keyboardDid${change}`, event);
    });
  }

  test('keeps its content clear of the notch, the home bar and the keyboard', async () => {
    mount();
    const layout = { y: insets.top, height: frame.height - insets.top - insets.bottom };
    await act(async () =>
      fireEvent(screen.getByText('Words'), 'layout', { nativeEvent: { layout }, persist() {} }),
    );
    expect(paddingAround('paddingTop')).toBe(insets.top);

    await sendKeyboard('Show');
    expect(paddingAround('paddingBottom')).toBe(KEYBOARD_HEIGHT);
    await sendKeyboard('Hide');
    expect(paddingAround('paddingBottom')).toBe(insets.bottom);
  });

  if (Platform.OS === 'android') {
    test('avoids a keyboard that the previous screen left open', async () => {
      expect(Keyboard.isVisible()).toBe(false);
      await sendKeyboard('Show');
      mount();
      expect(paddingAround('paddingBottom')).toBe(KEYBOARD_HEIGHT);
    });
  }
});

describe('Overlay', () => {
  async function openAndClose() {
    const props = { placement: 'bottom', onClose() {}, onHidden: jest.fn(), children: <Text>Menu</Text> };
    render(<Overlay visible {...props} />);
    await screen.findByText('Menu');
    screen.rerender(<Overlay visible={false} {...props} />);
    await waitFor(() => expect(screen.queryByText('Menu')).toBeNull());
    return props.onHidden;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('counts as hidden on iOS only once the system has dismissed it', async () => {
    const onHidden = await openAndClose();
    expect(onHidden).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
    screen.UNSAFE_getByType(Modal).props.onDismiss?.();
    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  test('does not wait for ever for that dismissal', async () => {
    const onHidden = await openAndClose();
    jest.runOnlyPendingTimers();
    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});

test("a screen reader is told of a field's error", () => {
  render(<Field label="Title" error="Give the song a title." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Give the song a title.');
});
