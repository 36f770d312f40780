import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Scroller } from './useScroller';

const ROUNDING = 1;
/** No frames come while the app is in the background, and the words must not leap on its return. */
const LONGEST_FRAME_MS = 1000;

interface AutoScroll {
  isScrolling: boolean;
  /** Pixels a second. */
  rate: number;
  onEnd: () => void;
}

/** Runs wholly on the UI thread, so a sync or a save cannot make it stutter. */
export function useAutoScroll(
  { actual, driven, isGliding, end }: Scroller,
  { isScrolling, rate, onEnd }: AutoScroll,
) {
  const lastSeen = useSharedValue(0);
  const sharedRate = useSharedValue(rate);
  useEffect(() => sharedRate.set(rate), [sharedRate, rate]);

  const advance = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (isGliding.get()) return;
      // The view may trail where it was sent. Anywhere else, a finger or a wheel has put it there.
      const seen = actual.get();
      const earliest = timeSincePreviousFrame === null ? driven.get() : lastSeen.get();
      const wasMoved = seen < earliest - ROUNDING || seen > driven.get() + ROUNDING;
      lastSeen.set(seen);

      const from = wasMoved ? seen : driven.get();
      const to = from + (sharedRate.get() * Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS)) / 1000;
      const { offset, isFinal } = end.get();
      driven.set(Math.min(to, offset));
      if (to >= offset && isFinal) scheduleOnRN(onEnd);
    },
    [actual, driven, isGliding, end, lastSeen, sharedRate, onEnd],
  );

  const frames = useFrameCallback(advance, false);
  useEffect(() => frames.setActive(isScrolling), [frames, isScrolling]);
}
