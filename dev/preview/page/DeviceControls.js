import { eraseDeviceStorage } from '../device/deviceStorage';
import { useDeviceSettings } from '../deviceSettings';
import { CameraPermissionSwitch, Switch } from '../Switch';
import { getDeviceWindow } from './devices';

export function DeviceControls({ device }) {
  const { isAirplaneMode } = useDeviceSettings(device.settings);

  function reinstallApp() {
    if (!window.confirm(`Erase everything that the app stores on ${device.name}?`)) return;
    const deviceWindow = getDeviceWindow(device);
    const { href } = deviceWindow.location;
    deviceWindow.location.replace('about:blank');
    // The lock is free once the app has unloaded and can no longer write.
    navigator.locks.request(device.id, async () => {
      await eraseDeviceStorage(device.id);
      deviceWindow.location.replace(href);
    });
  }

  return (
    <section aria-label={`${device.name} controls`}>
      <h2>{device.name}</h2>
      <Switch
        label="Airplane mode"
        isOn={isAirplaneMode}
        onChange={(isOn) => device.settings.update({ isAirplaneMode: isOn })}
      />
      <CameraPermissionSwitch settings={device.settings} />
      <div className="actions">
        <button onClick={() => getDeviceWindow(device).location.reload()}>Restart app</button>
        <button onClick={reinstallApp}>Reinstall</button>
      </div>
    </section>
  );
}
