const TAB_NAMES = ['Home', 'Dashboard', 'Catalogue', 'Farms', 'Settings'];

export const scenarios = Object.fromEntries(
  TAB_NAMES.map((name) => [name.toLowerCase(), (device) => device.tap(`common.tabs.${name}`)]),
);
