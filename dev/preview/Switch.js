import { useDeviceSettings } from './deviceSettings';
import './switch.css';

export function Switch({ label, isOn, onChange }) {
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function CameraPermissionSwitch({ settings }) {
  const { cameraPermission } = useDeviceSettings(settings);
  return (
    <Switch
      label="Camera permission"
      isOn={cameraPermission !== 'denied'}
      onChange={(isOn) => settings.update({ cameraPermission: isOn ? 'granted' : 'denied' })}
    />
  );
}
