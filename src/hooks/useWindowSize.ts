import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const MIN_REGULAR_HEIGHT = 700;

/** Large text leaves as little room as a small phone does, so both count. */
export function useWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
