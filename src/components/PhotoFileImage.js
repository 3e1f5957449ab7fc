import { StyleSheet } from 'react-native';
import { Image } from './Image';

/** Fills its parent with a user's photo. A disk cache would keep a copy after the photo is deleted. */
export function PhotoFileImage({ contentFit = 'contain', ...imageProps }) {
  return (
    <Image
      {...imageProps}
      contentFit={contentFit}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
