import type { Clock } from '../../src/device/clock';
import type { CsvFile } from '../../src/device/device';
import type { LocalNotification } from '../../src/device/notifications';
import type { PermissionStatus } from '../../src/device/permissions';
import type { RandomSource } from '../../src/device/random';
import type { LinkMode, NetworkLink } from '../network/network-link';
import { PhoneClock } from '../radio/phone-clock';
import type { PhoneHardware } from '../radio/phone-hardware';
import type { Position } from '../radio/radio-model';
import type { RadioSimulator } from '../radio/radio-simulator';
import type { PhoneModel } from '../radio/simulated-radio';
import { LocalResultNotifier } from './local-result-notifier';
import { MemoryKeychain, MemoryStorage } from './memory-storage';
import { ObservableValue } from './observable-value';
import { SimulatedPermissions } from './simulated-permissions';

export interface PhoneOptions {
  /** The timeline that `simulator` runs on. */
  clock: Clock;
  simulator: RadioSimulator;
  /** The route to the emulators. Omit it when the services get another Backend. */
  link?: NetworkLink;
  position?: Position;
  model?: PhoneModel;
  canAdvertise?: boolean;
  permission?: PermissionStatus;
  timeZone?: string;
  getRandomBytes?: RandomSource;
}

function getSecureRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

/** The hardware and OS of one phone: everything that outlives a launch of the app. */
export class PhoneSystem {
  readonly clock: PhoneClock;
  readonly hardware: PhoneHardware;
  readonly link: NetworkLink | undefined;
  readonly getRandomBytes: RandomSource;
  readonly storage = new MemoryStorage();
  readonly keychain = new MemoryKeychain();
  readonly permissions: SimulatedPermissions;
  readonly resultNotifier = new LocalResultNotifier();
  timeZone: string;

  /** Every notification shown, oldest first, including those that a later one replaced. */
  readonly notifications = new ObservableValue<LocalNotification[]>([]);
  readonly sharedFiles = new ObservableValue<CsvFile[]>([]);
  readonly isKeptAwake = new ObservableValue(false);

  // Changed through the setters below.
  readonly position: ObservableValue<Position>;
  readonly internet = new ObservableValue<LinkMode>('online');
  readonly isBluetoothOn = new ObservableValue(true);
  readonly isForeground = new ObservableValue(true);
  /** A stalled network still counts as connected. */
  readonly isConnected = new ObservableValue(true);

  constructor({
    clock,
    simulator,
    link,
    position = [0, 0],
    model = 'android',
    canAdvertise,
    permission = 'granted',
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    getRandomBytes = getSecureRandomBytes,
  }: PhoneOptions) {
    this.clock = new PhoneClock(clock);
    this.hardware = simulator.addPhone({ model, position, canAdvertise });
    this.link = link;
    this.getRandomBytes = getRandomBytes;
    this.timeZone = timeZone;
    this.position = new ObservableValue(position);
    this.permissions = new SimulatedPermissions(permission);
    this.hardware.setPermission(permission === 'granted');
    this.permissions.bluetoothStatus.subscribe(status =>
      this.hardware.setPermission(status === 'granted'),
    );
  }

  setPosition(position: Position): void {
    this.hardware.setPosition(position);
    this.position.set(position);
  }

  setBluetooth(isOn: boolean): void {
    this.hardware.setBluetooth(isOn);
    this.isBluetoothOn.set(isOn);
  }

  /** Changes the Bluetooth permission, as in the system's Settings. */
  setPermission(isGranted: boolean): void {
    this.permissions.bluetoothStatus.set(isGranted ? 'granted' : 'denied');
  }

  /** Joins or leaves the site's local network, independently of the internet. */
  setWifi(isOn: boolean): void {
    this.hardware.setWifi(isOn);
  }

  async setInternet(mode: LinkMode): Promise<void> {
    this.internet.set(mode);
    await this.link?.setMode(mode);
    this.isConnected.set(mode !== 'offline');
  }

  /** In the background the phone is off the air and its timers are suspended. */
  setForeground(isForeground: boolean): void {
    this.hardware.setForeground(isForeground);
    this.isForeground.set(isForeground);
    this.clock.setSuspended(!isForeground);
  }
}
