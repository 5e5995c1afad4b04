import type { Clock } from '../src/device/clock';
import type { Burst } from './burst';
import type { FrameCipher } from './frame-cipher';
import type { Radio, ServiceUuid } from './radio';
import { Timer } from './timer';

export interface AdvertiserOptions {
  clock: Clock;
  radio: Radio;
  cipher: FrameCipher;
  /** Returns null when there is nothing to send. */
  takeBurst(): Burst | null;
}

/** Sends frames in consecutive bursts, since the radio advertises one UUID at a time. */
export class Advertiser {
  private readonly options: AdvertiserOptions;
  private readonly burstTimer: Timer;
  private currentUuid: ServiceUuid | null = null;
  private isEnabled = false;

  constructor(options: AdvertiserOptions) {
    this.options = options;
    this.burstTimer = new Timer(options.clock);
  }

  /** Starts a burst unless one is running. Call it when a frame may have become ready. */
  requestBurst(): void {
    if (!this.isEnabled || this.burstTimer.isPending()) {
      return;
    }
    const burst = this.options.takeBurst();
    if (burst) {
      this.burstTimer.schedule(() => this.requestBurst(), burst.durationMs);
    }
    this.setAdvert(burst && this.options.cipher.encryptFrame(burst.frame));
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (isEnabled) {
      this.requestBurst();
    } else {
      this.burstTimer.cancel();
      this.setAdvert(null);
    }
  }

  private setAdvert(uuid: ServiceUuid | null): void {
    if (uuid === this.currentUuid) {
      return;
    }
    this.currentUuid = uuid;
    if (uuid === null) {
      this.options.radio.stopAdvertising();
    } else {
      this.options.radio.startAdvertising(uuid);
    }
  }
}
