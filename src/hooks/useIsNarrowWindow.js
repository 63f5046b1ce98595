import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** @returns {boolean} Whether rows must drop optional content to fit the window's width. */
export function useIsNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
