import { NETWORK_PUBLISH_INTERVAL_MS } from './constants';
import type { Frame } from './frame';
import type { FrameCipher } from './frame-cipher';
import type { LocalNetwork } from './local-network';
import type { MeshContext } from './mesh-context';
import type { ServiceUuid } from './radio';
import { Timer } from './timer';

export interface NetworkCarrierOptions {
  localNetwork: LocalNetwork;
  context: MeshContext;
  cipher: FrameCipher;
  getChannels(): readonly { takeNetworkFrame(): Frame | null }[];
  onFrame(frame: Frame): void;
}

/** Calls and beacons are evidence of proximity, which a network does not give. */
function isBluetoothOnly(frame: Frame): boolean {
  return frame.kind === 'call' || frame.roundId === null;
}

/** Carries frames over the local network while this phone is in a round. */
export class NetworkCarrier {
  private readonly options: NetworkCarrierOptions;
  private readonly timer: Timer;
  private publishedUuid: ServiceUuid | null = null;
  private publishCount = 0;
  private isEnabled = false;

  constructor(options: NetworkCarrierOptions) {
    this.options = options;
    this.timer = new Timer(options.context.clock);
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    const { localNetwork, context } = this.options;
    if (isEnabled) {
      // Bluetooth confirms most phones within one interval, which spares the network.
      const { canAdvertise } = context.radio.getState();
      this.schedulePublish(canAdvertise ? NETWORK_PUBLISH_INTERVAL_MS : 0);
      localNetwork.startBrowsing(uuid => this.receiveUuid(uuid));
    } else {
      this.timer.cancel();
      this.setPublishedUuid(null);
      localNetwork.stopBrowsing();
    }
  }

  private receiveUuid(uuid: ServiceUuid): void {
    const frame = this.options.cipher.decryptFrame(uuid);
    if (frame && !isBluetoothOnly(frame)) {
      this.options.onFrame(frame);
    }
  }

  private schedulePublish(delayMs: number): void {
    this.timer.schedule(() => this.publishNextFrame(), delayMs);
  }

  private publishNextFrame(): void {
    const frames = this.options
      .getChannels()
      .flatMap(channel => channel.takeNetworkFrame() ?? []);
    const frame = frames[this.publishCount % frames.length];
    this.publishCount += 1;
    this.schedulePublish(NETWORK_PUBLISH_INTERVAL_MS);
    this.setPublishedUuid(
      frame ? this.options.cipher.encryptFrame(frame) : null,
    );
  }

  private setPublishedUuid(uuid: ServiceUuid | null): void {
    if (uuid === this.publishedUuid) {
      return;
    }
    this.publishedUuid = uuid;
    if (uuid === null) {
      this.options.localNetwork.unpublish();
    } else {
      this.options.localNetwork.publish(uuid);
    }
  }
}
