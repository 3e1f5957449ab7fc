import { useContext } from 'react';
import { NativeViewsContext } from './NativeViewsContext';

/** Takes the props of expo-image's `Image`. */
export function Image(props) {
  const { Image: PlatformImage } = useContext(NativeViewsContext);
  return <PlatformImage {...props} />;
}
