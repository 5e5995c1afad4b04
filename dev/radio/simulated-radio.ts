import type { Radio, ScanListener, ServiceUuid } from '../../mesh/radio';
import type { Clock } from '../../src/device/clock';
import type {
  BluetoothState,
  MeshState,
} from '../../src/device/mesh-transport';
import type { Unsubscribe } from '../../src/device/subscription';

export const PHONE_MODELS = ['ios', 'android', 'android11'] as const;

export type PhoneModel = (typeof PHONE_MODELS)[number];

const THROTTLE_WINDOW_MS = 30_000;
const THROTTLE_START_COUNT = 5;

/** One phone's connection to the shared medium. */
export interface Antenna {
  setAdvert(uuid: ServiceUuid | null): void;
  setScanListener(listener: ScanListener | null): void;
}

export interface SimulatedRadioOptions {
  model: PhoneModel;
  canAdvertise: boolean;
  clock: Clock;
  antenna: Antenna;
}

/** One phone's Bluetooth stack: its state, and the OS rules on adverts and scans. */
export class SimulatedRadio implements Radio {
  readonly platform: Radio['platform'];
  private readonly options: SimulatedRadioOptions;
  private readonly stateHandlers = new Set<(state: MeshState) => void>();
  private state: MeshState;
  private isForeground = true;
  private advertisedUuid: ServiceUuid | null = null;
  private scanListener: ScanListener | null = null;
  private scanStartTimes: number[] = [];

  constructor(options: SimulatedRadioOptions) {
    const { model, canAdvertise } = options;
    this.options = options;
    this.platform = model === 'ios' ? 'ios' : 'android';
    const canScan = model !== 'android11';
    this.state = { bluetooth: 'on', canScan, canAdvertise };
  }

  /** There is no system prompt to raise. */
  open(): void {}

  getState(): MeshState {
    return this.state;
  }

  onStateChange(handler: (state: MeshState) => void): Unsubscribe {
    this.stateHandlers.add(handler);
    return () => this.stateHandlers.delete(handler);
  }

  startAdvertising(uuid: ServiceUuid): void {
    if (this.state.bluetooth === 'on' && this.state.canAdvertise) {
      this.setAdvert(uuid);
    }
  }

  stopAdvertising(): void {
    this.setAdvert(null);
  }

  startScanning(listener: ScanListener): void {
    if (this.state.bluetooth !== 'on' || !this.state.canScan) {
      listener.onFailure('unavailable');
    } else if (this.platform === 'android' && !this.takeScanStart()) {
      listener.onFailure('throttled');
    } else {
      this.setScanListener(listener);
    }
  }

  stopScanning(): void {
    this.setScanListener(null);
  }

  getAdvertisedUuid(): ServiceUuid | null {
    return this.advertisedUuid;
  }

  isScanning(): boolean {
    return this.scanListener !== null;
  }

  setBluetoothState(bluetooth: BluetoothState): void {
    if (bluetooth === this.state.bluetooth) {
      return;
    }
    this.state = { ...this.state, bluetooth };
    const interruptedListener = this.scanListener;
    this.stopAdvertising();
    this.stopScanning();
    interruptedListener?.onFailure('unavailable');
    this.stateHandlers.forEach(handler => handler(this.state));
  }

  /** A phone in the background is off the air, whatever the app has requested. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.setAdvert(this.advertisedUuid);
    this.setScanListener(this.scanListener);
  }

  detachApp(): void {
    this.stateHandlers.clear();
    this.stopAdvertising();
    this.stopScanning();
  }

  private setAdvert(uuid: ServiceUuid | null): void {
    this.advertisedUuid = uuid;
    this.options.antenna.setAdvert(this.isForeground ? uuid : null);
  }

  private setScanListener(listener: ScanListener | null): void {
    this.scanListener = listener;
    this.options.antenna.setScanListener(this.isForeground ? listener : null);
  }

  private takeScanStart(): boolean {
    const now = this.options.clock.getMonotonicTime();
    this.scanStartTimes = this.scanStartTimes.filter(
      startedAt => now - startedAt < THROTTLE_WINDOW_MS,
    );
    if (this.scanStartTimes.length >= THROTTLE_START_COUNT) {
      return false;
    }
    this.scanStartTimes.push(now);
    return true;
  }
}
