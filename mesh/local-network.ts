import type { ServiceUuid } from './radio';

/** mDNS discovery, with one frame as the service's instance name. No method throws. */
export interface LocalNetwork {
  /** Publishes `frame`, replacing the one published before. */
  publish(frame: ServiceUuid): void;
  unpublish(): void;
  startBrowsing(onFrame: (frame: ServiceUuid) => void): void;
  stopBrowsing(): void;
}
