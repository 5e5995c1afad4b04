import { AREAS, FLOOR, isInRange, RADIO_RANGE } from '../floor-layout';
import type { Room } from '../room';
import type { RoomPhone } from '../room-phone';
import { PhoneMarker } from './PhoneMarker';
import { useObservable } from './useObservable';

function RadioLink({ from, to }: { from: RoomPhone; to: RoomPhone }) {
  const [x1, y1] = useObservable(from.position);
  const [x2, y2] = useObservable(to.position);
  if (!isInRange([x1, y1], [x2, y2])) {
    return null;
  }
  return <line className="radio-link" x1={x1} y1={y1} x2={x2} y2={y2} />;
}

export function FloorPlan({ room }: { room: Room }) {
  const phones = useObservable(room.phones);
  const crowd = useObservable(room.crowd);

  return (
    <section className="panel floor-plan" aria-label="Floor plan">
      <header>
        <h2>Floor plan</h2>
        <p>
          Drag a phone. Lines join phones in range ({Math.round(RADIO_RANGE)}{' '}
          m).
        </p>
        <p role="status">{crowd.length > 0 && `Crowd of ${crowd.length}`}</p>
      </header>
      <svg viewBox={`0 0 ${FLOOR.width} ${FLOOR.height}`}>
        {AREAS.map(({ name, x, width }) => (
          <g key={name} className="area">
            <rect x={x} y={1} width={width} height={FLOOR.height - 2} rx={1} />
            <text x={x + 1.5} y={4.2}>
              {name}
            </text>
          </g>
        ))}
        {crowd.map((phone, index) => {
          const [x, y] = phone.position.get();
          return <circle key={index} className="crowd" cx={x} cy={y} r={0.5} />;
        })}
        {phones.map((from, index) =>
          phones
            .slice(index + 1)
            .map(to => <RadioLink key={to.name} from={from} to={to} />),
        )}
        {phones.map(phone => (
          <PhoneMarker key={phone.name} phone={phone} />
        ))}
      </svg>
    </section>
  );
}
