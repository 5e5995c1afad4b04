import type { Unsubscribe } from './subscription';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface MeshState {
  bluetooth: BluetoothState;
  /** False on Android 11 and older, where a scan would need location. */
  canScan: boolean;
  canAdvertise: boolean;
}

export interface MeshTransport {
  state(): MeshState;
  onStateChange(handler: (state: MeshState) => void): Unsubscribe;
}
