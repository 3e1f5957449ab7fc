import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT_LIMIT = 760;

/** On a short screen the thumbnails shrink, so that the score buttons fit without scrolling. */
export function useIsCompactHeight() {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
