import { PEDAL_KEYS } from '@downstage/core/pedal';
import { Platform } from 'react-native';
import { sendPedalKey } from '../../../../test/native/modules/pedalKeys';
import { pedal } from './pedal';

test.each(PEDAL_KEYS)("reports %s by that name, with the system's time", (key) => {
  const listener = jest.fn();
  pedal.listen(listener);
  sendPedalKey(key, { eventTime: 4200 });
  expect(listener.mock.calls).toEqual([[{ key, repeat: false, atMs: 4200 }]]);
});

test('marks the repeats that only iOS sends', () => {
  const listener = jest.fn();
  pedal.listen(listener);
  sendPedalKey('PageDown', { repeat: true });
  expect(listener.mock.lastCall[0].repeat).toBe(Platform.OS === 'ios');
});

test('ignores other keys', () => {
  const listener = jest.fn();
  pedal.listen(listener);
  sendPedalKey('Escape');
  expect(listener).not.toHaveBeenCalled();
});

test('a screen that stops listening late does not silence the next screen', () => {
  const [first, second] = [jest.fn(), jest.fn()];
  const stopFirst = pedal.listen(first);
  const stopSecond = pedal.listen(second);
  stopFirst();
  sendPedalKey('ArrowRight');
  stopSecond();
  sendPedalKey('ArrowRight');

  expect(first).not.toHaveBeenCalled();
  expect(second).toHaveBeenCalledTimes(1);
});
