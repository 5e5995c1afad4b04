import type { Unsubscribe } from '../../src/device/subscription';
import { RadioMedium, type RadioMediumOptions } from './radio-medium';
import type { ReportObserver } from './reception';
import {
  PhoneHardware,
  type PhoneEnvironment,
  type PhoneHardwareOptions,
} from './phone-hardware';

/** One site, with its Bluetooth medium and one WiFi network. Repeatable from `seed` on a virtual clock. */
export class RadioSimulator {
  private readonly environment: PhoneEnvironment;

  constructor(options: RadioMediumOptions) {
    this.environment = {
      clock: options.clock,
      medium: new RadioMedium(options),
      networkPeers: new Set(),
    };
  }

  addPhone(options: PhoneHardwareOptions): PhoneHardware {
    return new PhoneHardware(options, this.environment);
  }

  onReport(observer: ReportObserver): Unsubscribe {
    return this.environment.medium.onReport(observer);
  }
}
