import { pdfPlaceOf, type StageState } from '@downstage/client/stage';
import { shownPage, shownSlot, swipeDirection, zoomCornerAt } from '@downstage/core/stage';
import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStage, useStageState } from '../StageContext';
import { useStageLayout } from '../useStageLayout';

const SLIDE = { duration: 180, easing: Easing.out(Easing.cubic) };
/** A finger that travels this far up or down first is scrolling, and can no longer swipe or tap. */
const SCROLL_SLOP = 12;
const SWIPE_SLOP = 16;

/** Such a page may show a Retry button, which a tap gesture would cancel. */
function showsUnopenedPdf(state: StageState) {
  const page = shownPage(state);
  return page.type === 'song' && page.showsPdf && !pdfPlaceOf(state, page.id).count;
}

/** Swipes and taps on the song. `slotInView` is fractional while a finger holds the row between two pages. */
export function useStageGestures() {
  const stage = useStage();
  const { pageWidth } = useStageLayout();
  const takesTaps = !useStageState(showsUnopenedPdf);
  const slotInView = useSharedValue(shownSlot(stage.store.getState()));
  const touch = useRef({ isSwiping: false, pausedScrolling: false }).current;

  // Straight from the store, so that the next song does not wait for React. Only a swipe slides.
  useEffect(() => {
    slotInView.set(shownSlot(stage.store.getState()));
    return stage.store.subscribe((state, before) => {
      if (shownSlot(state) !== shownSlot(before) && !touch.isSwiping) slotInView.set(shownSlot(state));
    });
  }, [stage, slotInView, touch]);

  const gesture = useMemo(() => {
    function endSwipe(distance: number, speed: number) {
      const direction = swipeDirection(distance, speed);
      touch.isSwiping = true;
      if (direction) stage.move({ direction, by: 'song' });
      touch.isSwiping = false;
      slotInView.set(withTiming(shownSlot(stage.store.getState()), SLIDE));
    }

    const swipe = Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onChange(({ changeX }) => slotInView.set(slotInView.get() - changeX / pageWidth))
      .onEnd(({ translationX, velocityX }, completed) =>
        scheduleOnRN(endSwipe, completed ? translationX : 0, velocityX),
      );

    const tap = Gesture.Tap()
      .enabled(takesTaps)
      .runOnJS(true)
      .maxDistance(SCROLL_SLOP)
      .onBegin((point) => {
        touch.pausedScrolling = stage.store.getState().isScrolling && !zoomCornerAt(point, pageWidth);
        if (touch.pausedScrolling) stage.toggleScrolling();
      })
      .onStart((point) => {
        const corner = zoomCornerAt(point, pageWidth);
        if (corner) stage.zoom(corner);
        else if (!touch.pausedScrolling) stage.toggleBar();
      });

    return Gesture.Race(swipe, tap);
  }, [stage, pageWidth, takesTaps, slotInView, touch]);

  return { gesture, slotInView };
}
