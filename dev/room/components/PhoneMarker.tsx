import { clamp } from 'es-toolkit';
import type { KeyboardEvent, PointerEvent } from 'react';
import type { Position } from '../../radio/radio-model';
import { FLOOR, RADIO_RANGE } from '../floor-layout';
import type { RoomPhone } from '../room-phone';
import { useObservable } from './useObservable';

const MARKER_RADIUS = 2.6;
const ARROW_KEY_OFFSETS: Record<string, Position> = {
  ArrowLeft: [-2, 0],
  ArrowRight: [2, 0],
  ArrowUp: [0, -2],
  ArrowDown: [0, 2],
};

export function getInitials(name: string): string {
  return name
    .split(' ')
    .map(word => word[0])
    .join('');
}

export function PhoneMarker({ phone }: { phone: RoomPhone }) {
  const [x, y] = useObservable(phone.position);

  function movePhone(targetX: number, targetY: number) {
    phone.setPosition([
      clamp(targetX, MARKER_RADIUS, FLOOR.width - MARKER_RADIUS),
      clamp(targetY, MARKER_RADIUS, FLOOR.height - MARKER_RADIUS),
    ]);
  }

  function handlePointerMove(event: PointerEvent<SVGGElement>) {
    const marker = event.currentTarget;
    if (marker.hasPointerCapture(event.pointerId)) {
      const point = new DOMPoint(event.clientX, event.clientY).matrixTransform(
        marker.ownerSVGElement?.getScreenCTM()?.inverse(),
      );
      movePhone(point.x, point.y);
    }
  }

  function handleKeyDown(event: KeyboardEvent) {
    const offset = ARROW_KEY_OFFSETS[event.key];
    if (offset) {
      event.preventDefault();
      movePhone(x + offset[0], y + offset[1]);
    }
  }

  return (
    <g className="marker" transform={`translate(${x} ${y})`}>
      <circle className="range" r={RADIO_RANGE} />
      <g
        role="button"
        tabIndex={0}
        aria-label={`Move ${phone.name}`}
        onPointerDown={event =>
          event.currentTarget.setPointerCapture(event.pointerId)
        }
        onPointerMove={handlePointerMove}
        onKeyDown={handleKeyDown}
      >
        <title>{phone.name}</title>
        <circle r={MARKER_RADIUS} />
        <text>{getInitials(phone.name)}</text>
      </g>
    </g>
  );
}
