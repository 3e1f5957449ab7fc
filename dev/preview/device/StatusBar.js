import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';
import { useDeviceSettings } from '../deviceSettings';

const CLOCK_INTERVAL_MS = 15_000;

// White layers that invert the app's background, then remove its hue, contrast with any screen.
const BLEND_MODES = ['difference', 'saturation', 'overlay'];

export function StatusBar({ settings }) {
  const { isAirplaneMode } = useDeviceSettings(settings);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const icons = [glyphs[isAirplaneMode ? 'airplane' : 'signal-cellular-2'], glyphs['battery-80']];
  return (
    <div aria-hidden>
      {BLEND_MODES.map((mixBlendMode) => (
        <div key={mixBlendMode} className="status-bar" style={{ mixBlendMode }}>
          <strong>{lightFormat(now, 'HH:mm')}</strong>
          <span>{String.fromCodePoint(...icons)}</span>
        </div>
      ))}
      {BLEND_MODES.map((mixBlendMode) => (
        <div key={mixBlendMode} className="home-indicator" style={{ mixBlendMode }} />
      ))}
    </div>
  );
}
