import { useEffect, useState, type CSSProperties } from 'react';
import type { Room } from '../room';
import type { SampleClass } from '../sample-class';
import { FloorPlan } from './FloorPlan';
import { Guide } from './Guide';
import { Inbox } from './Inbox';
import { PhoneCard } from './PhoneCard';
import { getFittingScale, Toolbar } from './Toolbar';
import { useObservable } from './useObservable';

interface RoomPageProps {
  room: Room;
  pendingClass: Promise<SampleClass>;
}

/** The reason of the latest promise that the page left unhandled. */
function useUnhandledRejection(): string | undefined {
  const [reason, setReason] = useState<string>();
  useEffect(() => {
    const handleRejection = (event: PromiseRejectionEvent) =>
      setReason(String(event.reason));
    window.addEventListener('unhandledrejection', handleRejection);
    return () =>
      window.removeEventListener('unhandledrejection', handleRejection);
  }, []);
  return reason;
}

export function RoomPage({ room, pendingClass }: RoomPageProps) {
  const phones = useObservable(room.phones);
  const failure = useUnhandledRejection();
  const [sampleClass, setSampleClass] = useState<SampleClass>();
  const [scale, setScale] = useState(getFittingScale);
  const scaleStyle = { '--scale': scale } as CSSProperties;

  useEffect(() => {
    pendingClass.then(setSampleClass);
  }, [pendingClass]);

  return (
    <>
      <Toolbar
        room={room}
        sampleClass={sampleClass}
        scale={scale}
        onScaleChange={setScale}
      />
      {failure && (
        <p className="failure" role="alert">
          {failure}. Check that <code>npm run dev</code> is still running, then
          reload this page.
        </p>
      )}
      <main>
        <div className="phones" style={scaleStyle}>
          {phones.map(phone => (
            <PhoneCard key={phone.name} phone={phone} />
          ))}
        </div>
        <div className="panels">
          <Guide />
          <FloorPlan room={room} />
          <Inbox room={room} sampleClass={sampleClass} />
        </div>
      </main>
    </>
  );
}
