import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot, including sleep, which `performance.now()` omits. */
  getMonotonicTime(): number;
  /** Changes at every boot. On iOS it also changes when the wall clock is set. */
  getBootId(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RollwaveClock');
