import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Valid only while Bluetooth is on and permitted. */
  canAdvertise(): boolean;
  /**
   * Advertises one 128-bit service UUID, replacing the current one. Rejects
   * with code `unsupported` if the controller cannot advertise, else `failed`.
   */
  startAdvertising(uuid: string): Promise<void>;
  stopAdvertising(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RollwaveAdvertiser');
