import { createSeededFraction, type RandomFraction } from './seeded-random';

/** `[x, y]` in metres. */
export type Position = readonly [number, number];

/** Assumed figures; none was measured on a phone. Tune the protocol, never these. */
export const DEFAULT_RADIO_PARAMETERS = {
  /** 0 dBm, less 6 dB for hands. */
  transmitPowerDbm: -6,
  sensitivityDbm: -92,
  /** Standard deviation per pair of phones. */
  shadowingDb: 8,
  /** Standard deviation per packet. */
  fadingDb: 4,
  /** An overlapping packet destroys this one unless it is this much weaker. */
  captureMarginDb: 10,
  packetMs: 0.376,
  androidAdvertMs: 100,
  iosAdvertMs: 30,
  advertJitterMs: 10,
  /** Dead time after starting or changing an advert, or starting a scan. */
  switchMs: 100,
  /** Adverts per second from each person's other devices. */
  foreignPerPerson: 1,
  loss: 0.2,
  /** Scan responses per iPhone packet, shared among the scanners in its range. */
  scanResponsesPerPacket: 1.5,
  reportsPerSecond: 300,
};

export type RadioParameters = typeof DEFAULT_RADIO_PARAMETERS;

/** 3GPP TR 38.901 with a blocked path. The formulas start at 1 m. */
export function computePathLossDb(
  distanceMetres: number,
  isOutdoors: boolean,
): number {
  const logDistance = Math.log10(Math.max(1, distanceMetres));
  return isOutdoors
    ? Math.max(40.1 + 21 * logDistance, 30.7 + 35.3 * logDistance)
    : Math.max(40.1 + 17.3 * logDistance, 26.9 + 38.3 * logDistance);
}

/** Box-Muller transform. */
function drawStandardNormal(getFraction: RandomFraction): number {
  const radius = Math.sqrt(-2 * Math.log(1 - getFraction()));
  return radius * Math.cos(2 * Math.PI * getFraction());
}

const NORMAL_TABLE_LENGTH = 65_536;
/** Built on first use, which keeps it out of the app benchmark's cold start. */
let normalTable: Float32Array | undefined;

function createNormalTable(): Float32Array {
  const getFraction = createSeededFraction(1);
  return new Float32Array(NORMAL_TABLE_LENGTH).map(() =>
    drawStandardNormal(getFraction),
  );
}

/** Maps a uniform `fraction` to a standard normal sample, faster than drawing one. */
export function lookUpStandardNormal(fraction: number): number {
  normalTable ??= createNormalTable();
  return normalTable[Math.floor(fraction * NORMAL_TABLE_LENGTH)]!;
}
