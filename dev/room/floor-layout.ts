import {
  computePathLossDb,
  DEFAULT_RADIO_PARAMETERS,
  type Position,
} from '../radio/radio-model';

// All lengths are in metres.

export const FLOOR = { width: 112, height: 34 };

export const AREAS = [
  { name: 'Lecture hall', x: 1, width: 37 },
  { name: 'Courtyard', x: 40, width: 28 },
  { name: 'At home', x: 93, width: 18 },
];

const SEATING = { x: 12, y: 7, columnCount: 16, rowCount: 16, spacing: 1.5 };
/** Coprime with the seat count, so that consecutive indexes spread over the hall. */
const SEAT_STRIDE = 103;

export function getSeatPosition(index: number): Position {
  const { x, y, columnCount, rowCount, spacing } = SEATING;
  const seatIndex = (index * SEAT_STRIDE) % (columnCount * rowCount);
  return [
    x + (seatIndex % columnCount) * spacing,
    y + Math.floor(seatIndex / columnCount) * spacing,
  ];
}

function computeRadioRange(): number {
  const { transmitPowerDbm, sensitivityDbm } = DEFAULT_RADIO_PARAMETERS;
  let range = 1;
  while (transmitPowerDbm - computePathLossDb(range, false) > sensitivityDbm) {
    range += 0.05;
  }
  return range;
}

export const RADIO_RANGE = computeRadioRange();

export function isInRange([x1, y1]: Position, [x2, y2]: Position): boolean {
  return Math.hypot(x2 - x1, y2 - y1) < RADIO_RANGE;
}
