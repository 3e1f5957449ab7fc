import { createRoot } from 'react-dom/client';
import { createApp } from '../../../src/App';
import { createPreviewDevice } from './createPreviewDevice';
import { emulateFontScale } from './fontScale';
import { SystemInterface } from './SystemInterface';

const parameters = new URLSearchParams(window.location.search);
const deviceId = parameters.get('device') ?? 'phone-1';
const systemRoot = createRoot(document.getElementById('system'));

async function startDevice() {
  const [device] = await Promise.all([
    createPreviewDevice({ deviceId, locale: parameters.get('locale') ?? navigator.language }),
    // A phone has its fonts before the first layout.
    ...[...document.fonts].map((font) => font.load()),
  ]);
  const setFontScale = emulateFontScale(Number(parameters.get('fontScale') ?? 1));
  const App = createApp(device.platform);
  systemRoot.render(<SystemInterface settings={device.settings} overlays={device.overlays} />);
  createRoot(document.getElementById('app')).render(<App />);
  window.device = { ...device.controls, setFontScale };
}

// Two tabs on one device's storage would overwrite each other's database.
systemRoot.render(<p className="device-busy">Waiting for another tab to close this device.</p>);
navigator.locks.request(deviceId, async () => {
  systemRoot.render(null);
  await startDevice();
  await new Promise((resolve) => window.addEventListener('pagehide', resolve));
});
