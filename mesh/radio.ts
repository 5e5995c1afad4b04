import type { MeshState } from '../src/device/mesh-transport';
import type { Unsubscribe } from '../src/device/subscription';

/** A frame as it is advertised: a 128-bit service UUID, lower case, with dashes. */
export type ServiceUuid = string;

export type ScanFailure = 'throttled' | 'unavailable';

export interface ScanListener {
  /** Called once for each 128-bit service UUID in each report, foreign ones included. */
  onUuid(uuid: ServiceUuid, rssi: number | null): void;
  /** The scan has stopped or never started. */
  onFailure(failure: ScanFailure): void;
}

/** The Bluetooth hardware. No method throws. Bluetooth going off ends the scan and the advert. */
export interface Radio {
  readonly platform: 'ios' | 'android';
  /** Attaches to the Bluetooth stack, which raises the iOS prompt. Safe to repeat. */
  open(): void;
  /** `canScan` is valid before `open`; the other fields only after it. */
  getState(): MeshState;
  onStateChange(handler: (state: MeshState) => void): Unsubscribe;
  /** Starts advertising `uuid`, or replaces the current advert. */
  startAdvertising(uuid: ServiceUuid): void;
  stopAdvertising(): void;
  startScanning(listener: ScanListener): void;
  stopScanning(): void;
}
