import { createPressFilter, type PedalKey } from '@downstage/core/pedal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../device/DeviceContext';

/** Hears each deliberate press once, while this screen is in front. */
export function usePedal(onPress: (key: PedalKey) => void) {
  const { pedal } = useDevice();
  const isFocused = useIsFocused();
  const hear = useEffectEvent(onPress);
  useEffect(() => {
    if (!isFocused) return;
    const isDeliberate = createPressFilter();
    return pedal.listen((press) => {
      if (isDeliberate(press)) hear(press.key);
    });
  }, [pedal, isFocused]);
}
