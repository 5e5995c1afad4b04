import { createRoot } from 'react-dom/client';
import '../phone/fonts.css';
import { RoomPage } from './components/RoomPage';
import { Room } from './room';
import { addSampleClass } from './sample-class';
import './styles/page.css';
import './styles/phone-card.css';
import './styles/floor-plan.css';

window.room = new Room();
createRoot(document.getElementById('root')!).render(
  <RoomPage room={window.room} pendingClass={addSampleClass(window.room)} />,
);
