import { uniqBy } from 'es-toolkit';
import type { RoomPhone } from '../room-phone';
import { useObservable } from './useObservable';

function Notification({ title, body }: { title: string; body: string }) {
  return (
    <div className="notification">
      <b>{title}</b>
      <div>{body}</div>
    </div>
  );
}

/** Each new notification shows as a banner, then stays in the tray. */
export function StatusBar({ phone }: { phone: RoomPhone }) {
  const notifications = useObservable(phone.notifications);
  const settingsOpenCount = useObservable(phone.permissions.settingsOpenCount);
  const tray = uniqBy(notifications.toReversed(), ({ id }) => id);
  const [latest] = tray;

  return (
    <div className="status-bar">
      {phone.hardware.radio.platform === 'ios' ? 'iPhone' : 'Android'}
      {latest && (
        <details>
          <summary>Notifications: {tray.length}</summary>
          <div className="tray">
            {tray.map(notification => (
              <Notification key={notification.id} {...notification} />
            ))}
          </div>
        </details>
      )}
      {latest && (
        <div key={notifications.length} className="banner" role="status">
          <Notification {...latest} />
        </div>
      )}
      {settingsOpenCount > 0 && (
        <div key={`settings-${settingsOpenCount}`} className="banner">
          <Notification
            title="Settings"
            body="Use the Permission switch below this phone."
          />
        </div>
      )}
    </div>
  );
}
