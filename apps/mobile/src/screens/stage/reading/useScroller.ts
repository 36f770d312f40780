import { useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import {
  Easing,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

/** Long enough for the eye to follow its line. */
const GLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };

export type Scroller = ReturnType<typeof useScroller>;

/** Drives a scroll view from the UI thread. */
export function useScroller() {
  const ref = useAnimatedRef<Animated.ScrollView>();
  /** Where the view is, which it rounds to a pixel. */
  const actual = useScrollOffset(ref);
  /** Where it was last sent, unrounded, so that slow speeds add up. */
  const driven = useSharedValue(0);
  const isGliding = useSharedValue(false);
  /** The greatest offset, and whether more lines are still to be drawn beyond it. */
  const end = useSharedValue({ offset: 0, isFinal: false });

  useAnimatedReaction(
    () => driven.get(),
    (y, before) => {
      if (before !== null) scrollTo(ref, 0, y, false);
    },
  );

  return useMemo(() => {
    let glidingTo: number | null = null;
    const land = (y: number) => {
      if (glidingTo === y) glidingTo = null;
    };

    return {
      ref,
      actual,
      driven,
      isGliding,
      end,

      /** Where the view will come to rest, so that quick presses add up. */
      restingOffset: () => glidingTo ?? actual.get(),

      glideTo(y: number) {
        glidingTo = y;
        scheduleOnUI(() => {
          driven.set(actual.get());
          isGliding.set(true);
          driven.set(
            withTiming(y, GLIDE, () => {
              isGliding.set(false);
              scheduleOnRN(land, y);
            }),
          );
        });
      },

      jumpTo(y: number) {
        glidingTo = null;
        ref.current?.scrollTo({ y, animated: false });
        scheduleOnUI(() => {
          actual.set(y);
          driven.set(y);
          // A phone may scroll before it has laid out a chart that grew, and so stop short.
          requestAnimationFrame(() => scrollTo(ref, 0, driven.get(), false));
        });
      },
    };
  }, [ref, actual, driven, isGliding, end]);
}
