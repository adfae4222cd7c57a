import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from './Text';

/** Whether the system's text size is so large that a row should stack its parts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
