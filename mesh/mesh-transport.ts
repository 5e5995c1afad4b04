import type { AppLifecycle } from '../src/device/app-lifecycle';
import type { Clock } from '../src/device/clock';
import type {
  MeshCall,
  MeshCheckIn,
  MeshGroup,
  MeshMessage,
  MeshRole,
  MeshRound,
  MeshState,
  MeshTransport,
} from '../src/device/mesh-transport';
import type { RandomSource } from '../src/device/random';
import type { Unsubscribe } from '../src/device/subscription';
import { Advertiser } from './advertiser';
import { BurstScheduler, createSteadyBurst } from './burst';
import { BurstPacer } from './burst-pacer';
import { CallListener } from './call-listener';
import { BEACON_INTERVAL_MS } from './constants';
import type { Frame } from './frame';
import { FrameCipher } from './frame-cipher';
import type { LocalNetwork } from './local-network';
import type { MeshContext } from './mesh-context';
import { NetworkCarrier } from './network-carrier';
import type { Radio } from './radio';
import { createRandomRange } from './random-range';
import { RoundChannel } from './round-channel';
import { Scanner } from './scanner';

export interface MeshTransportOptions {
  radio: Radio;
  localNetwork?: LocalNetwork;
  clock: Clock;
  getRandomBytes: RandomSource;
  lifecycle: AppLifecycle;
}

/** Connects the rounds and beacons of one phone to its radio and its local network. */
class RadioMeshTransport implements MeshTransport {
  private readonly radio: Radio;
  private readonly lifecycle: AppLifecycle;
  private readonly cipher: FrameCipher;
  private readonly context: MeshContext;
  private readonly advertiser: Advertiser;
  private readonly callListener: CallListener;
  private readonly networkCarrier: NetworkCarrier | undefined;
  private readonly handlers = new Set<(message: MeshMessage) => void>();
  private readonly scheduler = new BurstScheduler();
  private channels: readonly RoundChannel[] = [];
  private hasGroups = false;

  constructor(options: MeshTransportOptions) {
    const { radio, localNetwork, clock, lifecycle } = options;
    const getRandomInRange = createRandomRange(options.getRandomBytes);
    const cipher = new FrameCipher(radio.platform === 'ios');
    this.radio = radio;
    this.lifecycle = lifecycle;
    this.cipher = cipher;
    this.advertiser = new Advertiser({
      clock,
      radio,
      cipher,
      takeBurst: () => this.scheduler.takeBurst(),
    });
    this.context = {
      clock,
      radio,
      getRandomInRange,
      scanner: new Scanner(radio, clock, (uuid, rssi) =>
        this.receiveFrame(cipher.decryptFrame(uuid), rssi),
      ),
      requestBurst: () => this.advertiser.requestBurst(),
    };
    this.callListener = new CallListener(this.context);
    this.networkCarrier =
      localNetwork &&
      new NetworkCarrier({
        localNetwork,
        context: this.context,
        cipher,
        getChannels: () => this.channels,
        onFrame: frame => this.receiveFrame(frame, null),
      });
    radio.onStateChange(() => this.updateCarriers());
    lifecycle.onChange(() => this.updateCarriers());
  }

  advertise(checkIn: MeshCheckIn): Unsubscribe {
    const [channel] = this.findChannels(checkIn);
    channel?.setOwnFrame(checkIn);
    return () => channel?.setOwnFrame(null);
  }

  onReceive(handler: (message: MeshMessage) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  relay(checkIn: MeshCheckIn): void {
    this.findChannels(checkIn).forEach(channel => channel.relayFrame(checkIn));
  }

  state(): MeshState {
    return this.radio.getState();
  }

  onStateChange(handler: (state: MeshState) => void): Unsubscribe {
    return this.radio.onStateChange(handler);
  }

  setGroups(groups: readonly MeshGroup[]): void {
    this.cipher.setGroups(groups);
    this.hasGroups = groups.length > 0;
    if (this.hasGroups) {
      this.radio.open();
    }
    this.updateCarriers();
  }

  openRound(call: MeshCall, role: MeshRole): MeshRound {
    const { groupId, roundId } = call;
    const isLeadIos = call.isLeadIos ?? this.radio.platform === 'ios';
    const channel: RoundChannel = new RoundChannel({
      context: this.context,
      call: { ...call, isLeadIos },
      role,
      onChunkAdded: kind =>
        this.emitMessage({ kind: `${kind}Update`, groupId, roundId }),
      onCaptureClosed: () => this.updateCarriers(),
      onDisposed: () => {
        this.scheduler.sources.delete(channel);
        this.setChannels(this.channels.filter(other => other !== channel));
      },
    });
    this.scheduler.sources.add(channel);
    // Started first, so it can take over the call listener's scan without a restart.
    channel.start();
    this.setChannels([...this.channels, channel]);
    return channel;
  }

  startBeacon(createBeacon: () => MeshCheckIn | null): Unsubscribe {
    const pacer = new BurstPacer(this.context, () => BEACON_INTERVAL_MS);
    const source = {
      isCapturing: () => true,
      takeBurst: () => {
        const beacon = pacer.claimDueBurst() ? createBeacon() : null;
        return beacon && createSteadyBurst(beacon, this.context);
      },
    };
    this.scheduler.sources.add(source);
    pacer.scheduleBurst(0);
    this.updateCarriers();
    return () => {
      pacer.stop();
      this.scheduler.sources.delete(source);
      this.updateCarriers();
    };
  }

  private setChannels(channels: readonly RoundChannel[]): void {
    this.channels = channels;
    this.cipher.setOpenRounds(channels);
    this.updateCarriers();
  }

  private updateCarriers(): void {
    const { bluetooth, canScan, canAdvertise } = this.radio.getState();
    const isActive = this.hasGroups && this.lifecycle.isForeground();
    const isRadioOn = isActive && bluetooth === 'on';
    const isCapturing = this.channels.some(channel => channel.isCapturing());
    this.context.scanner.setEnabled(isRadioOn && canScan);
    this.callListener.setEnabled(isRadioOn && canScan && !isCapturing);
    this.advertiser.setEnabled(
      isRadioOn && canAdvertise && this.scheduler.sources.size > 0,
    );
    this.networkCarrier?.setEnabled(isActive && this.channels.length > 0);
  }

  /** A beacon names no round, so it belongs to every round of its group. */
  private findChannels({ groupId, roundId }: Frame): RoundChannel[] {
    return this.channels.filter(
      channel =>
        channel.groupId === groupId &&
        (roundId === null || channel.roundId === roundId),
    );
  }

  private receiveFrame(frame: Frame | null, rssi: number | null): void {
    if (!frame) {
      return;
    }
    for (const channel of this.findChannels(frame)) {
      channel.receiveFrame(frame, rssi);
    }
    if (!('chunk' in frame)) {
      this.emitMessage(frame);
    }
  }

  private emitMessage(message: MeshMessage): void {
    this.handlers.forEach(handler => handler(message));
  }
}

export function createMeshTransport(
  options: MeshTransportOptions,
): MeshTransport {
  return new RadioMeshTransport(options);
}
