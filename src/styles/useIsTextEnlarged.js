import { useWindowDimensions } from 'react-native';
import { FIXED_LAYOUT_FONT_SCALE } from './typography';

/** Whether text is so large that decoration beside it should give up its room. */
export function useIsTextEnlarged() {
  return useWindowDimensions().fontScale > FIXED_LAYOUT_FONT_SCALE;
}
