import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT_LIMIT = 760;
const TALL_HEIGHT_LIMIT = 1000;

/** Returns `compact`, `regular` or `tall`. Thumbnails follow it, to fit without scrolling. */
export function useHeightClass() {
  const { height } = useWindowDimensions();
  if (height < COMPACT_HEIGHT_LIMIT) {
    return 'compact';
  }
  return height < TALL_HEIGHT_LIMIT ? 'regular' : 'tall';
}
