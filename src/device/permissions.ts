export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  getBluetoothStatus(): Promise<PermissionStatus>;
  /** Raises the Bluetooth and local-network prompts; resolves to the Bluetooth status. */
  requestNearbyAccess(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
