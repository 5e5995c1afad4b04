import type { AppState, RoomPhone } from '../room-phone';
import { AppFrame } from './AppFrame';
import { getInitials } from './PhoneMarker';
import { PhoneSwitches } from './PhoneSwitches';
import { ShareSheet } from './ShareSheet';
import { StatusBar } from './StatusBar';
import { useObservable } from './useObservable';

const COVER_TEXTS: Record<AppState, string | undefined> = {
  signingIn: 'Signing in…',
  launching: 'Opening Rollwave…',
  running: undefined,
};

function ScreenCover({ phone }: { phone: RoomPhone }) {
  const appState = useObservable(phone.appState);
  const isForeground = useObservable(phone.isForeground);
  const text = isForeground
    ? COVER_TEXTS[appState]
    : 'Rollwave is in the background';
  return text && <div className="screen-cover">{text}</div>;
}

export function PhoneCard({ phone }: { phone: RoomPhone }) {
  const isSigningIn = useObservable(phone.appState) === 'signingIn';
  return (
    <section className="phone-card" aria-label={phone.name} inert={isSigningIn}>
      <header>
        <span className="initials">{getInitials(phone.name)}</span>
        <h2>{phone.name}</h2>
        <button onClick={() => phone.openApp()}>Relaunch</button>
        <p>{phone.description}</p>
      </header>
      <div className="bezel">
        <div className="screen">
          <StatusBar phone={phone} />
          <AppFrame phone={phone} />
          <ShareSheet phone={phone} />
          <ScreenCover phone={phone} />
        </div>
      </div>
      <PhoneSwitches phone={phone} />
    </section>
  );
}
