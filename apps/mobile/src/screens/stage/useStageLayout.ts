import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStageState } from './StageContext';

const TABLET_SIDE = 600;
const WORDS_SIZE = { phone: 24, tablet: 28 };
const MARGIN = { phone: 16, tablet: 40 };
const SIDE_DOCK = { withBar: 344, withoutBar: 124 };

/** A phone on its side has no height to spare, so there the controls stand beside the song. */
export function useStageLayout() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const size = Math.min(width, height) >= TABLET_SIDE ? 'tablet' : 'phone';
  const isSideways = size === 'phone' && width > height;
  const dockWidth = useStageState(({ showsBar }) =>
    isSideways ? SIDE_DOCK[showsBar ? 'withBar' : 'withoutBar'] : 0,
  );
  return {
    isTablet: size === 'tablet',
    isSideways,
    dockWidth,
    pageWidth: width - left - right - dockWidth,
    wordsSize: WORDS_SIZE[size],
    margin: MARGIN[size],
  };
}
