import { useSyncExternalStore } from 'react';

const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 360, height: 640 };
const VERTICAL_MARGIN = 56;
const SIDEBARS_WIDTH = 600;
const FRAME_MARGIN = 44;
/** In a window too narrow for this zoom, the page scrolls sideways. */
const MINIMUM_WIDTH_ZOOM = 0.7;

function subscribeToResize(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function DeviceFrame({ device, deviceCount, options }) {
  const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
  const windowWidth = useSyncExternalStore(subscribeToResize, () => window.innerWidth);
  const size = options.isScreenSmall ? SMALL_PHONE_SIZE : PHONE_SIZE;
  const heightZoom = (windowHeight - VERTICAL_MARGIN) / size.height;
  const widthZoom = (windowWidth - SIDEBARS_WIDTH) / deviceCount / (size.width + FRAME_MARGIN);
  const zoom = Math.min(1, heightZoom, Math.max(widthZoom, MINIMUM_WIDTH_ZOOM));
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
        // Under the CSS `zoom` property, Playwright's clicks miss their targets in the frame.
        transform: `scale(${zoom})`,
        marginInline: ((zoom - 1) * size.width) / 2,
        marginBlock: ((zoom - 1) * size.height) / 2,
        borderRadius: options.isScreenSmall ? 24 : 46,
        colorScheme: options.isDark ? 'dark' : 'light',
      }}
    />
  );
}
