import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns true when the system's text size needs the whole width of a row for a name. */
export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
