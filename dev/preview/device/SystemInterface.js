import { observer } from 'mobx-react-lite';
import { CameraPermissionSwitch } from '../Switch';
import { ShareSheet } from './ShareSheet';
import { StatusBar } from './StatusBar';
import { SystemSheet } from './SystemSheet';

/** What the operating system draws over the app. */
export const SystemInterface = observer(function SystemInterface({ settings, overlays }) {
  const { notification, sheet } = overlays.state;
  return (
    <>
      <StatusBar settings={settings} />
      {notification && (
        <div className="notification" role="status" aria-label="Notification">
          <strong>{notification.title}</strong>
          {notification.body}
        </div>
      )}
      {sheet?.type === 'share' && <ShareSheet file={sheet.file} onClose={sheet.onClose} />}
      {sheet?.type === 'settings' && (
        <SystemSheet title="System settings" onClose={sheet.onClose}>
          <CameraPermissionSwitch settings={settings} />
        </SystemSheet>
      )}
    </>
  );
});
