import { version } from '../../../package.json';
import { createCameraPermission } from '../../standIns/cameraPermission';
import { createStandIns } from '../../standIns/createStandIns';
import { CACHE_DIRECTORY } from '../../standIns/fileSystem';
import { createKeyValueStorage } from '../../standIns/keyValueStorage';
import { createDeviceSettings } from '../deviceSettings';
import { createActivityMonitor } from './activity';
import { createCameraView } from './CameraView';
import { createDatabases } from './databases';
import { DatePicker } from './DatePicker';
import { getStoredItems, loadFileSystem, openDeviceStorage } from './deviceStorage';
import { createImage } from './Image';
import { createOverlays } from './overlays';

/** Returns the `platform` of one browser device, and the `controls` that act on it from outside. */
export async function createPreviewDevice({ deviceId, locale }) {
  const storage = await openDeviceStorage(deviceId);
  const fileSystem = await loadFileSystem(storage);
  const settings = createDeviceSettings(deviceId);
  const overlays = createOverlays(fileSystem);
  const { track, waitUntilIdle } = createActivityMonitor();
  const { standIns, controls } = createStandIns({
    fetch: (request) => track(fetch(request)),
    fileSystem,
    isAirplaneMode: settings.get().isAirplaneMode,
  });

  settings.subscribe(() => controls.setAirplaneMode(settings.get().isAirplaneMode));
  document.addEventListener('visibilitychange', () => controls.setForeground(!document.hidden));
  const setCameraPermission = (cameraPermission) => settings.update({ cameraPermission });

  const platform = {
    ...standIns,
    apiUrl: `${window.location.origin}/api`,
    helpUrl: null,
    databases: createDatabases({ deviceId, storage, track }),
    keyValueStorage: createKeyValueStorage(getStoredItems(deviceId)),
    camera: {
      ...createCameraPermission({
        getStatus: () => settings.get().cameraPermission,
        setStatus: setCameraPermission,
      }),
      openSettings: () => overlays.showSettings().then(() => controls.setForeground(true)),
      CameraView: createCameraView(fileSystem),
    },
    pdf: { createPdf: (options) => track(createPdf(fileSystem, options)) },
    shareSheet: { shareFile: overlays.showShareSheet, saveFile: overlays.showShareSheet },
    notifications: { requestPermission: async () => true, show: overlays.showNotification },
    deviceInfo: {
      getDeviceId: async () => deviceId,
      getAppVersion: () => version,
      getLocale: () => locale,
    },
    browser: { openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
    haptics: { signalAdvance() {} },
    keepAwake: { async activate() {}, async deactivate() {} },
    DatePicker,
    Image: createImage(fileSystem),
  };

  return {
    platform,
    settings,
    overlays,
    controls: {
      ...controls,
      setAirplaneMode: (isEnabled) => settings.update({ isAirplaneMode: isEnabled }),
      setCameraPermission,
      waitUntilIdle,
      listFiles: fileSystem.listFiles,
    },
  };
}

/** Uses the browser's own `fetch`, because a phone prints in airplane mode too. */
async function createPdf(fileSystem, { html, fileName }) {
  const response = await fetch('/dev/pdf', { method: 'POST', body: html });
  if (!response.ok) throw new Error(`The PDF printer answered with status ${response.status}`);
  const path = `${CACHE_DIRECTORY}/${fileName.replace(/\.pdf$/, '')}.pdf`;
  fileSystem.writeFile(path, new Uint8Array(await response.arrayBuffer()));
  return path;
}
