// An empty room without controls, which scripts fill through `window.room`.

import { createRoot } from 'react-dom/client';
import { AppFrame } from './components/AppFrame';
import { useObservable } from './components/useObservable';
import { Room } from './room';
import './styles/harness.css';

function Harness({ room }: { room: Room }) {
  return useObservable(room.phones).map(phone => (
    <AppFrame key={phone.name} phone={phone} />
  ));
}

window.room = new Room();
createRoot(document.getElementById('root')!).render(
  <Harness room={window.room} />,
);
