import { ObservableValue } from '../stand-ins/observable-value';
import type { PhoneOptions } from '../stand-ins/phone-system';
import { SimulatedPhone } from '../stand-ins/simulated-phone';

/** `launching` lasts until the app hides the splash screen. */
export type AppState = 'signingIn' | 'launching' | 'running' | 'closed';

export interface PhoneLabel {
  /** Unique in the room. It is also the title of the phone's iframe. */
  name: string;
  description?: string;
}

/** A phone with a screen: an iframe that exists while its app is open. */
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

  closeApp(): void {
    this.kill();
    this.appState.set('closed');
  }

  /** Kills the app first if it is running. */
  openApp(): void {
    this.kill();
    this.launchCount.set(this.launchCount.get() + 1);
    this.appState.set('launching');
  }
}
