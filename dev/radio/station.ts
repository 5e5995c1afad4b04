import type { ScanListener, ServiceUuid } from '../../mesh/radio';
import type { Position } from './radio-model';

export const MAX_STATION_COUNT = 2_048;

/** The medium's record of one phone and of its owner's other devices. */
export class Station {
  readonly index: number;
  readonly isIos: boolean;
  readonly foreignUuid: ServiceUuid;
  position: Position = [0, 0];
  /** Power before fading on the link with each station, by index. */
  readonly linkPowersDbm = new Float32Array(MAX_STATION_COUNT);
  /** On iOS, the UUID last received from each station, by index. */
  readonly cachedUuids = new Map<number, ServiceUuid>();
  advertisedUuid: ServiceUuid | null = null;
  nextPacketAt = Infinity;
  scanListener: ScanListener | null = null;
  scanReadyAt = Infinity;
  /** When this phone's JavaScript will have processed the reports that it has accepted. */
  reportsDoneAt = -Infinity;

  constructor(index: number, isIos: boolean, foreignUuid: ServiceUuid) {
    this.index = index;
    this.isIos = isIos;
    this.foreignUuid = foreignUuid;
  }
}

export interface Packet {
  startsAt: number;
  sender: Station;
  uuid: ServiceUuid;
  /** Sent by another device of the sender's owner. */
  isForeign: boolean;
}
