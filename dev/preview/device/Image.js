import { useEffect } from 'react';
import { View } from 'react-native';

const FILE_SCHEME = 'file://';
const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%' };

/** Stand-in for expo-image that resolves `file://` addresses in the device's file system. */
export function createImage(fileSystem) {
  const objectUrlsByBytes = new WeakMap();

  function resolveUrl(uri) {
    if (!uri?.startsWith(FILE_SCHEME)) return uri;
    const path = uri.slice(FILE_SCHEME.length);
    if (!fileSystem.exists(path)) return null;
    const bytes = fileSystem.readFile(path);
    if (!objectUrlsByBytes.has(bytes)) {
      objectUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
    }
    return objectUrlsByBytes.get(bytes);
  }

  return function Image({ source, contentFit = 'cover', style, accessibilityLabel, onError }) {
    const url = resolveUrl(source?.uri ?? source);
    const isMissing = Boolean(source) && !url;

    useEffect(() => {
      if (isMissing) onError?.({ error: 'The file does not exist' });
    }, [isMissing, onError]);

    return (
      <View style={[{ overflow: 'hidden' }, style]}>
        {url && (
          <img
            src={url}
            alt={accessibilityLabel ?? ''}
            draggable={false}
            style={{ ...IMAGE_STYLE, objectFit: contentFit }}
            onError={() => onError?.({ error: 'The file is not an image' })}
          />
        )}
      </View>
    );
  };
}
