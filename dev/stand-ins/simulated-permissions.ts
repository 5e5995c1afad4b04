import type {
  Permissions,
  PermissionStatus,
} from '../../src/device/permissions';
import { ObservableValue } from './observable-value';

export type SystemPrompt = 'bluetooth' | 'localNetwork' | 'notifications';

export class SimulatedPermissions implements Permissions {
  /** Setting it is the user changing the permission in Settings. */
  readonly bluetoothStatus: ObservableValue<PermissionStatus>;
  /** The prompts shown so far, in order. The OS shows each kind once. */
  readonly prompts = new ObservableValue<readonly SystemPrompt[]>([]);
  readonly settingsOpenCount = new ObservableValue(0);
  /** The user's answer to the Bluetooth prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';

  constructor(bluetoothStatus: PermissionStatus) {
    this.bluetoothStatus = new ObservableValue(bluetoothStatus);
  }

  async getBluetoothStatus(): Promise<PermissionStatus> {
    return this.bluetoothStatus.get();
  }

  async requestNearbyAccess(): Promise<PermissionStatus> {
    if (this.bluetoothStatus.get() === 'undetermined') {
      this.recordPrompt('bluetooth');
      this.bluetoothStatus.set(this.promptAnswer);
    }
    this.recordPrompt('localNetwork');
    return this.bluetoothStatus.get();
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount.set(this.settingsOpenCount.get() + 1);
  }

  recordPrompt(prompt: SystemPrompt): void {
    if (!this.prompts.get().includes(prompt)) {
      this.prompts.set([...this.prompts.get(), prompt]);
    }
  }
}
