import {
  ANDROID_IDLE_GAP_MS,
  ANDROID_SCAN_START_INTERVAL_MS,
  IOS_IDLE_WINDOW_MS,
  IOS_IDLE_GAP_MS,
} from './constants';
import type { MeshContext } from './mesh-context';
import { Timer } from './timer';

const IDLE_CYCLES = {
  ios: { windowMs: IOS_IDLE_WINDOW_MS, gapMs: IOS_IDLE_GAP_MS },
  // The limit on scan starts fixes the period, so a short gap needs a long window.
  android: {
    windowMs: ANDROID_SCAN_START_INTERVAL_MS - ANDROID_IDLE_GAP_MS,
    gapMs: ANDROID_IDLE_GAP_MS,
  },
};

/** Scans for calls in periodic windows while no capture is open. */
export class CallListener {
  private readonly context: MeshContext;
  private readonly timer: Timer;
  private isEnabled = false;

  constructor(context: MeshContext) {
    this.context = context;
    this.timer = new Timer(context.clock);
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    if (isEnabled) {
      this.openWindow();
    } else {
      this.timer.cancel();
      this.context.scanner.releaseScan(this);
    }
  }

  private openWindow(): void {
    const { windowMs } = IDLE_CYCLES[this.context.radio.platform];
    this.context.scanner.acquireScan(this, () =>
      this.timer.schedule(() => this.closeWindow(), windowMs),
    );
  }

  private closeWindow(): void {
    const { gapMs } = IDLE_CYCLES[this.context.radio.platform];
    this.context.scanner.releaseScan(this);
    this.timer.schedule(() => this.openWindow(), gapMs);
  }
}
