import { useSyncExternalStore } from 'react';
import { createEmitter } from '../standIns/emitter';

const DEFAULT_SETTINGS = { isAirplaneMode: false, cameraPermission: 'undetermined' };

/** A device's system settings. The preview page and the device's frame both read and write them. */
export function createDeviceSettings(deviceId) {
  const key = `${deviceId}:settings`;
  const changes = createEmitter();
  const load = () => ({ ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(key)) });
  let settings = load();

  function reload() {
    settings = load();
    changes.emit(settings);
  }

  window.addEventListener('storage', (event) => event.key === key && reload());

  return {
    get: () => settings,
    subscribe: changes.subscribe,
    update(changedSettings) {
      localStorage.setItem(key, JSON.stringify({ ...settings, ...changedSettings }));
      reload();
    },
  };
}

export function useDeviceSettings(deviceSettings) {
  return useSyncExternalStore(deviceSettings.subscribe, deviceSettings.get);
}
