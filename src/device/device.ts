import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { FirebaseSettings } from './firebase-settings';
import type { MeshTransport } from './mesh-transport';
import type { NativeViews } from './native-views';
import type { LocalNotifications, ResultNotifier } from './notifications';
import type { Passkeys } from './passkeys';
import type { Permissions } from './permissions';
import type { RandomSource } from './random';
import type { KeyValueStorage, SecureStorage } from './storage';

export interface CsvFile {
  fileName: string;
  /** Written as UTF-8. Starts with the byte-order mark. */
  content: string;
}

/** The hardware and OS services that the app's services use. */
export interface HeadlessDevice {
  clock: Clock;
  getRandomBytes: RandomSource;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  mesh: MeshTransport;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  permissions: Permissions;
  notifications: LocalNotifications;
  resultNotifier?: ResultNotifier;
  passkeys: Passkeys;
  /** The IANA zone that the phone is set to. */
  getTimeZone(): string;
  setKeepAwake(isEnabled: boolean): void;
  /** Offers the file in the share sheet. Also resolves when the user cancels. */
  shareCsv(file: CsvFile): Promise<void>;
}

export interface Device extends HeadlessDevice {
  /** Null in a build that was made without Firebase settings. */
  firebase: FirebaseSettings | null;
  views: NativeViews;
  copyText(text: string): void;
  hideSplash(): void;
}
