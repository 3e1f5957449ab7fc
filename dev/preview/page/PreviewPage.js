import { useState } from 'react';
import { Switch } from '../Switch';
import { DeviceControls } from './DeviceControls';
import { DeviceFrame } from './DeviceFrame';
import { DEVICES } from './devices';
import { Mailbox } from './Mailbox';
import { TestLogins } from './TestLogins';

const OPTIONS_KEY = 'preview:options';
const OPTION_LABELS = {
  hasSecondDevice: 'Second device',
  isDark: 'Dark mode',
  isTextLarge: 'Text at 150%',
  isScreenSmall: 'Small screen',
};

export function PreviewPage() {
  const [options, setOptions] = useState(() => JSON.parse(localStorage.getItem(OPTIONS_KEY)) ?? {});
  const devices = DEVICES.slice(0, options.hasSecondDevice ? 2 : 1);

  function setOption(name, isOn) {
    const nextOptions = { ...options, [name]: isOn };
    localStorage.setItem(OPTIONS_KEY, JSON.stringify(nextOptions));
    setOptions(nextOptions);
  }

  return (
    <>
      <aside>
        <h1>
          PluckScore <span>Browser preview</span>
        </h1>
        {devices.map((device) => (
          <DeviceControls key={device.id} device={device} />
        ))}
        <section aria-label="Display">
          <h2>Display</h2>
          {Object.entries(OPTION_LABELS).map(([name, label]) => (
            <Switch
              key={name}
              label={label}
              isOn={Boolean(options[name])}
              onChange={(isOn) => setOption(name, isOn)}
            />
          ))}
        </section>
      </aside>
      <main>
        {devices.map((device) => (
          <DeviceFrame
            key={device.id}
            device={device}
            deviceCount={devices.length}
            options={options}
          />
        ))}
      </main>
      <aside>
        <TestLogins />
        <Mailbox devices={devices} />
      </aside>
    </>
  );
}
