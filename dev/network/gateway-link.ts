import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import type { EmulatorAddress } from '../../src/device/firebase-settings';
import type { LinkMode, NetworkLink } from './network-link';

const LOOPBACK_HOST = '127.0.0.1';
/** The path of a callable is /project/region/name. */
const CALLABLE_REQUEST_LINE = /^POST (\/[\w-]+){3} /;
// Chromium silently repeats a request whose connection closes before the first reply byte.
const TRUNCATED_REPLY = 'HTTP/1.1';

/** Forwards plain TCP, so it carries the Node SDK's gRPC as well as the browser's HTTP. */
class TcpForwarder {
  private mode: LinkMode = 'online';
  private readonly servers: Server[] = [];
  private readonly clients = new Set<Socket>();
  private readonly upstreams = new Set<Socket>();
  private stalledDeliveries: (() => void)[] = [];
  /** The text that identifies the callable request whose reply is to be dropped. */
  dropFilter: string | null = null;
  droppedReplyCount = 0;

  /** Resolves to the loopback port that forwards to `targetPort`. */
  async forwardPort(targetHost: string, targetPort: number): Promise<number> {
    const server = createServer({ noDelay: true }, client => {
      client.on('error', () => client.destroy());
      if (this.mode === 'offline') {
        client.resetAndDestroy();
        return;
      }
      const target = { host: targetHost, port: targetPort, noDelay: true };
      this.joinSockets(client, connect(target));
    });
    this.servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }

  setMode(mode: LinkMode): void {
    this.mode = mode;
    if (mode === 'offline') {
      this.stalledDeliveries = [];
      this.clients.forEach(client => client.resetAndDestroy());
    } else if (mode === 'online') {
      this.stalledDeliveries.splice(0).forEach(deliver => deliver());
    }
  }

  async close(): Promise<void> {
    this.setMode('offline');
    this.upstreams.forEach(upstream => upstream.destroy());
    const servers = this.servers.splice(0);
    await Promise.all(servers.map(server => once(server.close(), 'close')));
  }

  private joinSockets(client: Socket, upstream: Socket): void {
    let pendingRequest = '';
    this.clients.add(client);
    this.upstreams.add(upstream);
    upstream.once('close', () => this.upstreams.delete(upstream));
    client.on('data', chunk => {
      if (this.dropFilter !== null) {
        pendingRequest += chunk.toString();
      }
      this.scheduleDelivery(() => upstream.write(chunk));
    });
    upstream.on('data', chunk => {
      if (this.shouldDropReply(pendingRequest)) {
        this.dropFilter = null;
        this.droppedReplyCount += 1;
        client.write(TRUNCATED_REPLY);
        upstream.destroy();
      } else {
        this.scheduleDelivery(() => client.write(chunk));
      }
      pendingRequest = '';
    });
    upstream.on('error', () => client.destroy());
    upstream.on('close', () =>
      this.scheduleDelivery(() => {
        // A socket that is shutting down cannot be reset.
        this.clients.delete(client);
        client.destroySoon();
      }),
    );
    client.on('end', () => this.clients.delete(client));
    client.on('close', () => {
      this.clients.delete(client);
      // A server is not told when a phone loses its network. The Firestore emulator also
      // fails any commit that coincides with the reset of a listener's connection.
      if (this.mode !== 'offline') {
        upstream.destroy();
      }
    });
  }

  private shouldDropReply(request: string): boolean {
    return (
      this.dropFilter !== null &&
      CALLABLE_REQUEST_LINE.test(request) &&
      request.includes(this.dropFilter)
    );
  }

  private scheduleDelivery(deliver: () => void): void {
    if (this.mode === 'stalled') {
      this.stalledDeliveries.push(deliver);
    } else {
      deliver();
    }
  }
}

/** Opens three loopback ports of its own in front of the emulators at `target`. */
export async function openGatewayLink(
  target: EmulatorAddress,
): Promise<NetworkLink> {
  const forwarder = new TcpForwarder();
  const forwardPort = (port: number) =>
    forwarder.forwardPort(target.host, port);
  return {
    address: {
      host: LOOPBACK_HOST,
      authPort: await forwardPort(target.authPort),
      firestorePort: await forwardPort(target.firestorePort),
      functionsPort: await forwardPort(target.functionsPort),
    },
    setMode: async mode => forwarder.setMode(mode),
    dropNextReply: async requestText => {
      forwarder.dropFilter = requestText;
    },
    getDroppedReplyCount: async () => forwarder.droppedReplyCount,
    close: () => forwarder.close(),
  };
}
