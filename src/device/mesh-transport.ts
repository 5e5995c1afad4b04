import type { PartialResult } from '../domain/mesh/partial-result';
import type { Unsubscribe } from './subscription';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface MeshState {
  bluetooth: BluetoothState;
  /** False on Android 11 and older, where a scan would need location. */
  canScan: boolean;
  canAdvertise: boolean;
}

export interface MeshGroup {
  groupId: string;
  /** Hexadecimal AES-128 key. */
  groupKey: string;
}

export interface FrameHeader {
  groupId: string;
  /** Links from the origin to the receiver. 0 in the call that a lead opens its round with. */
  hopCount: number;
  /** Set by the transport on a received frame: an iPhone sent its last hop. */
  isFromIos?: boolean;
}

export interface MeshCall extends FrameHeader {
  kind: 'call';
  roundId: string;
  roundSecret: string;
  sessionHint: string;
  /** Rounded down in transit, so no phone's deadline precedes the lead's. */
  elapsedMs: number;
  /** Attendees that the lead has not counted, within 13%. Sets the pacing. */
  pendingCount: number;
  /** See `getVersionHint`. */
  versionHint: number;
  canLeadScan: boolean;
  /** Set by the transport on a received call. */
  isLeadIos?: boolean;
}

export interface MeshCheckIn extends FrameHeader {
  kind: 'checkIn';
  /** Null in a beacon: the check-in of a phone that cannot scan and so has heard no call. */
  roundId: string | null;
  memberNumber: number;
  generation: number;
  /** The second of the round; in a beacon, the epoch minute modulo 256. */
  timestamp: number;
  proof: string;
}

/** A co-admin's request that the lead close the round. */
export interface MeshStop extends FrameHeader {
  kind: 'stop';
  roundId: string;
  proof: string;
}

/** A page or result frame has added to what `MeshRound` knows. */
export interface MeshUpdate {
  kind: 'pageUpdate' | 'resultUpdate';
  groupId: string;
  roundId: string;
}

export type MeshMessage = MeshCall | MeshCheckIn | MeshStop | MeshUpdate;

/** Admins scan and transmit throughout a round; attendees take turns. */
export type MeshRole = 'lead' | 'coAdmin' | 'attendee';

/** This phone's traffic for one round. */
export interface MeshRound {
  readonly result: PartialResult;
  isConfirmed(memberNumber: number): boolean;
  /** Sets these members' bits in the pages. */
  confirmMembers(memberNumbers: readonly number[]): void;
  /** Repeats a stop frame until the capture closes. */
  requestStop(proof: string): void;
  /** Ends calls, check-ins, pages and stops. Only result frames follow. */
  closeCapture(): void;
  announceResult(sealedResult: string): void;
  dispose(): void;
}

export interface MeshTransport {
  /** Repeats this phone's check-in until it is confirmed, cancelled or the capture closes. */
  advertise(checkIn: MeshCheckIn): Unsubscribe;
  /** A message is delivered each time it is heard. Calls and beacons come by Bluetooth only. */
  onReceive(handler: (message: MeshMessage) => void): Unsubscribe;
  /** Forwards a received check-in if this phone is on relay duty and the hop limit allows. */
  relay(checkIn: MeshCheckIn): void;
  /** `canScan` is always valid; the other fields once `setGroups` has had a group. */
  state(): MeshState;
  onStateChange(handler: (state: MeshState) => void): Unsubscribe;
  /** Listens for these groups' calls. The first non-empty list opens the radio. */
  setGroups(groups: readonly MeshGroup[]): void;
  openRound(call: MeshCall, role: MeshRole): MeshRound;
  /** Advertises `createBeacon()` in periodic bursts until cancelled. */
  startBeacon(createBeacon: () => MeshCheckIn | null): Unsubscribe;
}
