import { deleteApp, getApps } from 'firebase/app';
import type { HeadlessDevice } from '../../src/device/device';
import type { FirebaseSettings } from '../../src/device/firebase-settings';
import { FIREBASE_OPTIONS } from '../emulators/address';
import { AppProcess } from './app-process';
import { createAuthPersistence } from './auth-persistence';
import { createLaunchDevice } from './launch-device';
import { PhoneSystem } from './phone-system';

/** A phone on which the app can be launched, killed and launched again. */
export class SimulatedPhone extends PhoneSystem {
  private readonly firebaseAppName = `phone-${crypto.randomUUID()}`;
  private app: AppProcess | undefined;

  launch(): HeadlessDevice {
    if (this.app?.isAlive()) {
      throw new Error('The app is already running: call kill() first');
    }
    this.app = new AppProcess();
    this.setForeground(true);
    return createLaunchDevice(this, this.app);
  }

  /** The settings that reach the emulators through `link`, for the launch of `device`. */
  getFirebaseSettings(device: HeadlessDevice): FirebaseSettings {
    if (!this.link) {
      throw new Error('The phone was created without a link');
    }
    return {
      appName: this.firebaseAppName,
      options: FIREBASE_OPTIONS,
      authPersistence: createAuthPersistence(device.storage),
      emulator: this.link.address,
    };
  }

  /** Takes effect synchronously, and resolves once the launch's connections are closed. */
  async kill(): Promise<void> {
    this.app?.kill();
    this.clock.cancelAllTimers();
    this.hardware.detachApp();
    this.isKeptAwake.set(false);
    const firebaseApp = getApps().find(
      ({ name }) => name === this.firebaseAppName,
    );
    if (firebaseApp) {
      await deleteApp(firebaseApp);
    }
  }

  /** Kills the app, leaves the simulator and closes the link. */
  async dispose(): Promise<void> {
    const killing = this.kill();
    this.hardware.dispose();
    await Promise.all([killing, this.link?.close()]);
  }
}
