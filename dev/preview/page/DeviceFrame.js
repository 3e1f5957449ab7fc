import { useSyncExternalStore } from 'react';

const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 360, height: 640 };
const VERTICAL_MARGIN = 56;

function subscribeToResize(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function DeviceFrame({ device, options }) {
  const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
  const size = options.isScreenSmall ? SMALL_PHONE_SIZE : PHONE_SIZE;
  const zoom = Math.min(1, (windowHeight - VERTICAL_MARGIN) / size.height);
  const query = new URLSearchParams({
    device: device.id,
    fontScale: options.isTextLarge ? 1.5 : 1,
  });

  return (
    <iframe
      className="device-frame"
      name={device.id}
      title={device.name}
      src={`/device.html?${query}`}
      style={{
        ...size,
        zoom,
        borderRadius: options.isScreenSmall ? 24 : 46,
        colorScheme: options.isDark ? 'dark' : 'light',
      }}
    />
  );
}
