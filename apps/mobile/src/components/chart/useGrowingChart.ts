import { useRef, useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';

const LINES_AT_A_TIME = 40;
const SCREENS_AHEAD = 3;

/** Raises a chart's `lineLimit` as its scroll view nears the end of what has been drawn. */
export function useGrowingChart() {
  const [lineLimit, setLineLimit] = useState(LINES_AT_A_TIME);
  const { height } = useWindowDimensions();
  const position = useRef({ offset: 0, contentHeight: 0, grewAtHeight: 0 }).current;

  function growIfNear() {
    const isNear = position.contentHeight - position.offset < height * SCREENS_AHEAD;
    // An unchanged height means that the last lines asked for are still to come, or that there are no more.
    if (!isNear || position.grewAtHeight === position.contentHeight) return;
    position.grewAtHeight = position.contentHeight;
    setLineLimit((limit) => limit + LINES_AT_A_TIME);
  }

  const scrollProps = {
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      position.offset = nativeEvent.contentOffset.y;
      growIfNear();
    },
    onContentSizeChange(_width, contentHeight) {
      position.contentHeight = contentHeight;
      growIfNear();
    },
  } satisfies ScrollViewProps;

  return { lineLimit, scrollProps };
}
