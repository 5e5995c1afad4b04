import type { ServiceUuid } from '../../mesh/radio';
import { lookUpStandardNormal, type RadioParameters } from './radio-model';
import type { RandomFraction } from './seeded-random';
import type { Packet, Station } from './station';

/** Reports that can wait for a phone's JavaScript. One that finds the backlog full is dropped. */
const REPORT_BACKLOG_COUNT = 8;

/** Called just before a phone's frame is reported to another phone. */
export type ReportObserver = (
  senderIndex: number,
  receiverIndex: number,
  uuid: ServiceUuid,
) => void;

/** Decides which scanners get a report of a packet, and delivers it. */
export class Reception {
  readonly observers = new Set<ReportObserver>();
  private readonly parameters: RadioParameters;
  private readonly getFraction: RandomFraction;

  constructor(parameters: RadioParameters, getFraction: RandomFraction) {
    this.parameters = parameters;
    this.getFraction = getFraction;
  }

  deliverPacket(
    packet: Packet,
    overlappingPackets: readonly Packet[],
    scanners: readonly Station[],
  ): void {
    const { sensitivityDbm, loss } = this.parameters;
    const iosChance = 1 - loss;
    const androidChance =
      iosChance * this.getScanResponseChance(packet, scanners);
    for (const receiver of scanners) {
      if (
        receiver.scanReadyAt > packet.startsAt ||
        (receiver === packet.sender && !packet.isForeign) ||
        this.getFraction() >= (receiver.isIos ? iosChance : androidChance)
      ) {
        continue;
      }
      const powerDbm = this.drawPowerDbm(packet.sender, receiver);
      if (
        powerDbm > sensitivityDbm &&
        !this.hasCollision(powerDbm, overlappingPackets, receiver) &&
        this.takeReportCapacity(receiver, packet.startsAt)
      ) {
        this.reportPacket(packet, receiver, powerDbm);
      }
    }
  }

  private getScanResponseChance(
    { sender, isForeign }: Packet,
    scanners: readonly Station[],
  ): number {
    if (isForeign || !sender.isIos) {
      return 1;
    }
    const { sensitivityDbm, scanResponsesPerPacket } = this.parameters;
    let scannerCount = 0;
    for (const scanner of scanners) {
      const isInRange = sender.linkPowersDbm[scanner.index]! > sensitivityDbm;
      if (isInRange && scanner !== sender) {
        scannerCount += 1;
      }
    }
    return Math.min(1, scanResponsesPerPacket / scannerCount);
  }

  private drawPowerDbm(sender: Station, receiver: Station): number {
    const fadingDb =
      this.parameters.fadingDb * lookUpStandardNormal(this.getFraction());
    return sender.linkPowersDbm[receiver.index]! + fadingDb;
  }

  private hasCollision(
    powerDbm: number,
    overlappingPackets: readonly Packet[],
    receiver: Station,
  ): boolean {
    const { sensitivityDbm, captureMarginDb } = this.parameters;
    for (const { sender, isForeign } of overlappingPackets) {
      // A foreign packet is fatal from any distance at which it could disturb the weakest signal.
      const isFatal = isForeign
        ? sender.linkPowersDbm[receiver.index]! >
          sensitivityDbm - captureMarginDb
        : sender === receiver ||
          this.drawPowerDbm(sender, receiver) > powerDbm - captureMarginDb;
      if (isFatal) {
        return true;
      }
    }
    return false;
  }

  private takeReportCapacity(receiver: Station, time: number): boolean {
    const reportMs = 1000 / this.parameters.reportsPerSecond;
    if (receiver.reportsDoneAt - time > reportMs * REPORT_BACKLOG_COUNT) {
      return false;
    }
    receiver.reportsDoneAt = Math.max(receiver.reportsDoneAt, time) + reportMs;
    return true;
  }

  private reportPacket(
    packet: Packet,
    receiver: Station,
    powerDbm: number,
  ): void {
    const listener = receiver.scanListener;
    if (!listener) {
      return;
    }
    let { uuid } = packet;
    if (!packet.isForeign) {
      const senderIndex = packet.sender.index;
      if (receiver.isIos) {
        // After a change, iOS first reports the data that it has cached for the advertiser.
        uuid = receiver.cachedUuids.get(senderIndex) ?? uuid;
        receiver.cachedUuids.set(senderIndex, packet.uuid);
      }
      for (const observer of this.observers) {
        observer(senderIndex, receiver.index, uuid);
      }
    }
    listener.onUuid(uuid, Math.round(powerDbm));
  }
}
