import type { RoomPhone } from '../room-phone';
import { useObservable } from './useObservable';

/** An iframe gives each launch its own modules, window size and modals. */
export function AppFrame({ phone }: { phone: RoomPhone }) {
  const appState = useObservable(phone.appState);
  const launchCount = useObservable(phone.launchCount);
  if (appState === 'signingIn') {
    return null;
  }
  return (
    <iframe
      key={launchCount}
      name={phone.name}
      title={phone.name}
      src="/phone.html"
    />
  );
}
