import { ObservableValue } from '../stand-ins/observable-value';
import type { PhoneOptions } from '../stand-ins/phone-system';
import { SimulatedPhone } from '../stand-ins/simulated-phone';

/** `launching` lasts until the app hides the splash screen. */
export type AppState = 'signingIn' | 'launching' | 'running';

export interface PhoneLabel {
  /** Unique in the room. It is also the title of the phone's iframe. */
  name: string;
  description?: string;
}

/** A phone with a screen: each launch of its app is an iframe. */
export class RoomPhone extends SimulatedPhone {
  readonly name: string;
  readonly description: string;
  readonly appState = new ObservableValue<AppState>('signingIn');
  readonly launchCount = new ObservableValue(0);

  constructor(options: PhoneOptions & PhoneLabel) {
    super(options);
    this.name = options.name;
    this.description = options.description ?? '';
  }

  /** Kills the app first if it is running. */
  openApp(): void {
    this.kill();
    this.launchCount.set(this.launchCount.get() + 1);
    this.appState.set('launching');
  }
}
