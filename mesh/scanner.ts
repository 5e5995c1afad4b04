import type { Clock } from '../src/device/clock';
import { ANDROID_SCAN_START_INTERVAL_MS, SCAN_RETRY_MS } from './constants';
import type { Radio, ScanListener } from './radio';
import { Timer } from './timer';

/** Shares the one Bluetooth scan between its clients, within Android's limit on scan starts. */
export class Scanner {
  private readonly radio: Radio;
  private readonly clock: Clock;
  private readonly onUuid: ScanListener['onUuid'];
  private readonly startTimer: Timer;
  private readonly clients = new Set<object>();
  private readonly startCallbacks = new Map<object, () => void>();
  private isEnabled = false;
  private isScanning = false;
  private earliestStartAt = -Infinity;

  constructor(radio: Radio, clock: Clock, onUuid: ScanListener['onUuid']) {
    this.radio = radio;
    this.clock = clock;
    this.onUuid = onUuid;
    this.startTimer = new Timer(clock);
  }

  /** Scans until `releaseScan(client)`. Calls `onStart` once, as soon as the scan is running. */
  acquireScan(client: object, onStart?: () => void): void {
    this.clients.add(client);
    if (onStart) {
      this.startCallbacks.set(client, onStart);
    }
    this.updateScan();
  }

  releaseScan(client: object): void {
    this.clients.delete(client);
    this.startCallbacks.delete(client);
    this.updateScan();
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.updateScan();
  }

  private updateScan(): void {
    if (!this.isEnabled || this.clients.size === 0) {
      this.stopScan();
      return;
    }
    if (!this.isScanning) {
      this.startScanWhenAllowed();
    }
    if (this.isScanning) {
      const callbacks = [...this.startCallbacks.values()];
      this.startCallbacks.clear();
      callbacks.forEach(onStart => onStart());
    }
  }

  private startScanWhenAllowed(): void {
    const now = this.clock.getMonotonicTime();
    if (now < this.earliestStartAt) {
      const delayMs = Math.ceil(this.earliestStartAt - now);
      this.startTimer.schedule(() => this.updateScan(), delayMs);
      return;
    }
    if (this.radio.platform === 'android') {
      this.earliestStartAt = now + ANDROID_SCAN_START_INTERVAL_MS;
    }
    this.isScanning = true;
    this.radio.startScanning({
      onUuid: this.onUuid,
      onFailure: () => this.handleFailure(),
    });
  }

  private handleFailure(): void {
    const retryAt = this.clock.getMonotonicTime() + SCAN_RETRY_MS;
    this.earliestStartAt = Math.max(this.earliestStartAt, retryAt);
    this.isScanning = false;
    this.updateScan();
  }

  private stopScan(): void {
    this.startTimer.cancel();
    if (this.isScanning) {
      this.isScanning = false;
      this.radio.stopScanning();
    }
  }
}
