import type { AppLifecycle } from '../../src/device/app-lifecycle';
import type { Clock } from '../../src/device/clock';
import type { RadioMedium } from './radio-medium';
import type { Position } from './radio-model';
import { SimulatedNetwork } from './simulated-network';
import { SimulatedRadio, type PhoneModel } from './simulated-radio';
import type { Station } from './station';

export interface PhoneHardwareOptions {
  model: PhoneModel;
  position: Position;
  /** Defaults to true. */
  canAdvertise?: boolean;
}

export interface PhoneEnvironment {
  clock: Clock;
  medium: RadioMedium;
  networkPeers: Set<SimulatedNetwork>;
}

/** The hardware of one phone and its switches. Everything but WiFi starts on. */
export class PhoneHardware {
  /** Identifies the phone to a `ReportObserver`. */
  readonly index: number;
  readonly radio: SimulatedRadio;
  readonly localNetwork: SimulatedNetwork;
  readonly lifecycle: AppLifecycle;
  private readonly medium: RadioMedium;
  private readonly station: Station;
  private readonly lifecycleHandlers = new Set<(value: boolean) => void>();
  private isBluetoothOn = true;
  private hasPermission = true;
  private isForeground = true;

  constructor(
    { model, position, canAdvertise = true }: PhoneHardwareOptions,
    { clock, medium, networkPeers }: PhoneEnvironment,
  ) {
    const station = medium.addStation(model === 'ios', position);
    this.index = station.index;
    this.medium = medium;
    this.station = station;
    this.radio = new SimulatedRadio({
      model,
      canAdvertise,
      clock,
      antenna: {
        setAdvert: uuid => medium.setAdvert(station, uuid),
        setScanListener: listener => medium.setScanListener(station, listener),
      },
    });
    this.localNetwork = new SimulatedNetwork(clock, networkPeers);
    this.lifecycle = {
      isForeground: () => this.isForeground,
      onChange: handler => {
        this.lifecycleHandlers.add(handler);
        return () => this.lifecycleHandlers.delete(handler);
      },
    };
  }

  getPosition(): Position {
    return this.station.position;
  }

  setPosition(position: Position): void {
    this.medium.moveStation(this.station, position);
  }

  /** Received power before fading; the same in both directions. */
  getLinkPowerDbm(other: PhoneHardware): number {
    return this.station.linkPowersDbm[other.index]!;
  }

  setBluetooth(isOn: boolean): void {
    this.isBluetoothOn = isOn;
    this.updateBluetoothState();
  }

  setPermission(isGranted: boolean): void {
    this.hasPermission = isGranted;
    this.updateBluetoothState();
  }

  setWifi(isOn: boolean): void {
    this.localNetwork.setConnected(isOn);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isForeground) {
      this.isForeground = isForeground;
      this.radio.setForeground(isForeground);
      this.lifecycleHandlers.forEach(handler => handler(isForeground));
    }
  }

  /** Drops the app's advert, scan, mDNS service and handlers, as the OS does for a killed app. */
  detachApp(): void {
    this.lifecycleHandlers.clear();
    this.radio.detachApp();
    this.localNetwork.unpublish();
    this.localNetwork.stopBrowsing();
  }

  /** Takes the phone out of the simulation. */
  dispose(): void {
    this.detachApp();
    this.setBluetooth(false);
    this.setWifi(false);
    this.medium.removeStation(this.station);
  }

  private updateBluetoothState(): void {
    const powerState = this.isBluetoothOn ? 'on' : 'off';
    this.radio.setBluetoothState(
      this.hasPermission ? powerState : 'unauthorized',
    );
  }
}
