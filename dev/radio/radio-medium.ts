import { FRAME_BYTES } from '../../mesh/frame';
import { formatUuid } from '../../mesh/frame-cipher';
import type { ScanListener, ServiceUuid } from '../../mesh/radio';
import { Timer } from '../../mesh/timer';
import type { Clock } from '../../src/device/clock';
import type { Unsubscribe } from '../../src/device/subscription';
import {
  computePathLossDb,
  DEFAULT_RADIO_PARAMETERS,
  lookUpStandardNormal,
  type Position,
  type RadioParameters,
} from './radio-model';
import { Reception, type ReportObserver } from './reception';
import {
  createSeededFraction,
  createSeededRandom,
  type RandomFraction,
} from './seeded-random';
import { MAX_STATION_COUNT, Station, type Packet } from './station';

/** Packets have exact times, and are reported at the end of the step that they fall in. */
const STEP_MS = 10;
/** The step while no phone advertises, when every report is foreign. */
const IDLE_STEP_MS = 100;
/** On a real clock, packets older than this are skipped: the page was suspended. */
const MAX_BACKLOG_MS = 1_000;

export interface RadioMediumOptions {
  clock: Clock;
  seed: number;
  isOutdoors?: boolean;
  parameters?: Partial<RadioParameters>;
}

/** The advertising channels that all phones share: links, packet timing and overlaps. */
export class RadioMedium {
  private readonly options: RadioMediumOptions;
  private readonly parameters: RadioParameters;
  private readonly getFraction: RandomFraction;
  private readonly reception: Reception;
  private readonly stepTimer: Timer;
  private stations: Station[] = [];
  private readonly freeIndexes: number[] = [];
  private packets: Packet[] = [];
  private deliveredUntil = 0;
  private nextForeignAt = 0;
  private stepMs = IDLE_STEP_MS;

  constructor(options: RadioMediumOptions) {
    this.options = options;
    this.parameters = { ...DEFAULT_RADIO_PARAMETERS, ...options.parameters };
    this.getFraction = createSeededFraction(options.seed);
    this.reception = new Reception(this.parameters, this.getFraction);
    this.stepTimer = new Timer(options.clock);
  }

  addStation(isIos: boolean, position: Position): Station {
    if (this.stations.length >= MAX_STATION_COUNT) {
      throw new Error(`addStation: the limit is ${MAX_STATION_COUNT} stations`);
    }
    const index = this.freeIndexes.pop() ?? this.stations.length;
    const foreignUuid = formatUuid(createSeededRandom(index)(FRAME_BYTES));
    const station = new Station(index, isIos, foreignUuid);
    this.stations.push(station);
    this.moveStation(station, position);
    return station;
  }

  removeStation(station: Station): void {
    if (this.stations.includes(station)) {
      this.stations = this.stations.filter(other => other !== station);
      this.stations.forEach(other => other.cachedUuids.delete(station.index));
      this.freeIndexes.push(station.index);
    }
  }

  moveStation(station: Station, position: Position): void {
    station.position = position;
    for (const other of this.stations) {
      const powerDbm = this.computeLinkPowerDbm(station, other);
      station.linkPowersDbm[other.index] = powerDbm;
      other.linkPowersDbm[station.index] = powerDbm;
    }
  }

  setAdvert(station: Station, uuid: ServiceUuid | null): void {
    const now = this.options.clock.getMonotonicTime();
    this.emitAdvertPackets(station, now);
    station.advertisedUuid = uuid;
    station.nextPacketAt = now + this.parameters.switchMs + this.drawJitterMs();
    if (uuid !== null) {
      this.requestStep(STEP_MS);
    }
  }

  setScanListener(station: Station, listener: ScanListener | null): void {
    const now = this.options.clock.getMonotonicTime();
    station.scanListener = listener;
    station.scanReadyAt = now + this.parameters.switchMs;
    if (listener) {
      this.requestStep(IDLE_STEP_MS);
    }
  }

  onReport(observer: ReportObserver): Unsubscribe {
    this.reception.observers.add(observer);
    return () => this.reception.observers.delete(observer);
  }

  private computeLinkPowerDbm(first: Station, second: Station): number {
    const { seed, isOutdoors = false } = this.options;
    const { transmitPowerDbm, shadowingDb } = this.parameters;
    const distanceMetres = Math.hypot(
      first.position[0] - second.position[0],
      first.position[1] - second.position[1],
    );
    const pairIndex =
      Math.max(first.index, second.index) * MAX_STATION_COUNT +
      Math.min(first.index, second.index);
    const pairSeed = seed * (MAX_STATION_COUNT ** 2 + 1) + pairIndex;
    return (
      transmitPowerDbm -
      computePathLossDb(distanceMetres, isOutdoors) +
      shadowingDb * lookUpStandardNormal(createSeededFraction(pairSeed)())
    );
  }

  private requestStep(stepMs: number): void {
    if (!this.stepTimer.isPending() || stepMs < this.stepMs) {
      this.stepMs = stepMs;
      this.stepTimer.schedule(() => this.runStep(), stepMs);
    }
  }

  private runStep(): void {
    const now = this.options.clock.getMonotonicTime();
    const scanners = this.stations.filter(station => station.scanListener);
    const advertisers = this.stations.filter(station => station.advertisedUuid);
    if (advertisers.length > 0 || scanners.length > 0) {
      this.requestStep(advertisers.length > 0 ? STEP_MS : IDLE_STEP_MS);
    }
    advertisers.forEach(station => this.emitAdvertPackets(station, now));
    this.emitForeignPackets(now);
    // A later packet may still be overlapped by one that has not started.
    this.deliverPackets(now - this.parameters.packetMs, scanners);
  }

  private emitAdvertPackets(sender: Station, now: number): void {
    const uuid = sender.advertisedUuid;
    if (uuid === null) {
      return;
    }
    const { iosAdvertMs, androidAdvertMs } = this.parameters;
    const intervalMs = sender.isIos ? iosAdvertMs : androidAdvertMs;
    let startsAt = Math.max(sender.nextPacketAt, now - MAX_BACKLOG_MS);
    while (startsAt < now) {
      this.packets.push({ startsAt, sender, uuid, isForeign: false });
      startsAt += intervalMs + this.drawJitterMs();
    }
    sender.nextPacketAt = startsAt;
  }

  /** A Poisson process over all stations. */
  private emitForeignPackets(now: number): void {
    const ratePerMs =
      (this.stations.length * this.parameters.foreignPerPerson) / 1000;
    let startsAt = Math.max(this.nextForeignAt, now - MAX_BACKLOG_MS);
    while (ratePerMs > 0 && startsAt < now) {
      const senderIndex = Math.floor(this.getFraction() * this.stations.length);
      const sender = this.stations[senderIndex]!;
      const uuid = sender.foreignUuid;
      this.packets.push({ startsAt, sender, uuid, isForeign: true });
      startsAt -= Math.log(1 - this.getFraction()) / ratePerMs;
    }
    this.nextForeignAt = startsAt;
  }

  private deliverPackets(until: number, scanners: readonly Station[]): void {
    const from = this.deliveredUntil;
    const packets = this.packets.sort((a, b) => a.startsAt - b.startsAt);
    this.deliveredUntil = until;
    this.packets = packets.filter(
      ({ startsAt }) => startsAt >= until - this.parameters.packetMs,
    );
    packets.forEach((packet, index) => {
      if (packet.startsAt >= from && packet.startsAt < until) {
        const overlappingPackets = this.findOverlaps(packets, index);
        this.reception.deliverPacket(packet, overlappingPackets, scanners);
      }
    });
  }

  private findOverlaps(sortedPackets: Packet[], index: number): Packet[] {
    const { startsAt } = sortedPackets[index]!;
    const overlappingPackets: Packet[] = [];
    for (const direction of [-1, 1]) {
      for (let other = index + direction; other >= 0; other += direction) {
        const packet = sortedPackets[other];
        if (
          !packet ||
          Math.abs(packet.startsAt - startsAt) >= this.parameters.packetMs
        ) {
          break;
        }
        overlappingPackets.push(packet);
      }
    }
    return overlappingPackets;
  }

  private drawJitterMs(): number {
    return this.getFraction() * this.parameters.advertJitterMs;
  }
}
