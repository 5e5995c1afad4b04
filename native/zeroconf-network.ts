import Zeroconf, { ImplType } from 'react-native-zeroconf';

import type { LocalNetwork } from '../mesh/local-network';
import type { ServiceUuid } from '../mesh/radio';

/** Declared under `NSBonjourServices` in Info.plist. */
export const SERVICE_TYPE = { type: 'rollwave', protocol: 'tcp' };

// A service needs a port, but nothing connects: the frame is the instance name.
const DISCARD_PORT = 9;
// mDNS appends a suffix such as " (2)" when two phones publish the same frame.
const FRAME_PREFIX_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
// The access check runs to its timeout when there is no WiFi or the user refuses.
const ACCESS_CHECK_TIMEOUT_SECONDS = 2;

export interface ZeroconfNetwork extends LocalNetwork {
  /** Raises the local-network prompt on systems that have one. Never rejects. */
  requestAccess(): Promise<void>;
}

function logError(error: unknown) {
  console.warn('Zeroconf operation failed', error);
}

export function createZeroconfNetwork(): ZeroconfNetwork {
  const zeroconf = new Zeroconf();
  let frameHandler: ((frame: ServiceUuid) => void) | null = null;
  let requestedFrame: ServiceUuid | null = null;
  let publication: { frame: ServiceUuid; serviceName: string } | null = null;
  let publicationQueue = Promise.resolve();

  zeroconf.on('found', serviceName => {
    const frame = FRAME_PREFIX_PATTERN.exec(serviceName)?.[0];
    if (frame) {
      frameHandler?.(frame);
    }
  });

  async function syncPublication() {
    if (publication && publication.frame !== requestedFrame) {
      await zeroconf.unpublishService(publication.serviceName).catch(logError);
      publication = null;
    }
    const frame = requestedFrame;
    if (frame && !publication) {
      const service = await zeroconf.publishService({
        ...SERVICE_TYPE,
        implType: ImplType.NSD,
        name: frame,
        port: DISCARD_PORT,
      });
      publication = { frame, serviceName: service.name };
    }
  }

  // Serialized: a service can be unpublished only after it has its final name.
  function setRequestedFrame(frame: ServiceUuid | null) {
    requestedFrame = frame;
    publicationQueue = publicationQueue.then(syncPublication).catch(logError);
  }

  return {
    publish: setRequestedFrame,
    unpublish: () => setRequestedFrame(null),
    startBrowsing(onFrame) {
      frameHandler = onFrame;
      zeroconf.scan({ ...SERVICE_TYPE, implType: ImplType.NSD });
    },
    stopBrowsing() {
      frameHandler = null;
      zeroconf.stop();
    },
    async requestAccess() {
      await zeroconf
        .checkLocalNetworkAccess({
          ...SERVICE_TYPE,
          timeout: ACCESS_CHECK_TIMEOUT_SECONDS,
        })
        .catch(logError);
    },
  };
}
