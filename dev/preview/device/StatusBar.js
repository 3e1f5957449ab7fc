import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';
import { useDeviceSettings } from '../deviceSettings';

const CLOCK_INTERVAL_MS = 15_000;

/** The shapes clip a filter that inverts the app's background, so they contrast with any screen. */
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
      <div className="status-bar" />
      <div className="home-indicator" />
      <svg className="status-bar-shapes">
        <clipPath id="status-bar-shapes">
          <text x="28" y="29" fontFamily="Inter-SemiBold" fontSize="15">
            {lightFormat(now, 'HH:mm')}
          </text>
          <text
            x="100%"
            dx="-68"
            y="31"
            fontFamily="MaterialDesignIcons"
            fontSize="17"
            letterSpacing="5"
          >
            {String.fromCodePoint(...icons)}
          </text>
        </clipPath>
      </svg>
    </div>
  );
}
