import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { SeekBar } from './SeekBar';

let player;
const slider = () => screen.UNSAFE_getByType(Slider);

beforeEach(() => {
  player = { store: createStore(() => ({ positionSec: 30.4, durationSec: 200 })), seek: jest.fn() };
  render(<SeekBar player={player} />);
});

test('a screen reader moves ten seconds at a time', () => {
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(player.seek.mock.calls).toEqual([[40], [20]]);
});

test('playing does not move a thumb that is held, and only letting go seeks', () => {
  fireEvent(slider(), 'slidingStart', 30);
  fireEvent(slider(), 'valueChange', 95);
  act(() => player.store.setState({ positionSec: 32 }));
  expect(slider().props.value).toBe(30);
  expect(screen.getByText('1:35')).toBeOnTheScreen();
  expect(player.seek).not.toHaveBeenCalled();

  fireEvent(slider(), 'slidingComplete', 95);
  expect(player.seek).toHaveBeenCalledWith(95);
});
