import { createDeviceSettings } from '../deviceSettings';

export const DEVICES = [1, 2].map((number) => ({
  id: `phone-${number}`,
  name: `Phone ${number}`,
  settings: createDeviceSettings(`phone-${number}`),
}));

export function getDeviceWindow(device) {
  return window.frames[device.id];
}
