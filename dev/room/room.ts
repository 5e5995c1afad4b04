import { limitAsync } from 'es-toolkit';
import type { LinkMode } from '../network/network-link';
import { RadioSimulator } from '../radio/radio-simulator';
import { ObservableValue } from '../stand-ins/observable-value';
import type { PhoneOptions } from '../stand-ins/phone-system';
import { RealTimeClock } from '../stand-ins/real-time-clock';
import { SimulatedPhone } from '../stand-ins/simulated-phone';
import { openRemoteLink } from './remote-link';
import { RoomPhone, type PhoneLabel } from './room-phone';
import { createServerClient } from './server-client';
import { signInPhone } from './sign-in-phone';

// The Functions emulator starts a process for each further concurrent request.
const SIGN_IN_CONCURRENCY = 2;

export interface PhoneSetup extends Pick<
  PhoneOptions,
  'position' | 'model' | 'canAdvertise' | 'permission' | 'timeZone'
> {
  /** The account that is signed in and synced. Without it the app is freshly installed. */
  userId?: string;
  /** Applied after the first sync. Defaults to online. */
  internet?: LinkMode;
}

declare global {
  interface Window {
    room: Room;
  }
}

/** The phones of one page, with the clock and the radio that they share. */
export class Room {
  readonly callServer = createServerClient(window.location.origin);
  readonly clock = new RealTimeClock();
  readonly phones = new ObservableValue<RoomPhone[]>([]);
  readonly crowd = new ObservableValue<SimulatedPhone[]>([]);
  // Without shadowing and fading, the range drawn on the floor plan is exact.
  private readonly simulator = new RadioSimulator({
    clock: this.clock,
    seed: 1,
    parameters: { shadowingDb: 0, fadingDb: 0 },
  });
  private readonly signIn = limitAsync(
    async (phone: SimulatedPhone, userId: string) =>
      signInPhone(phone, await this.callServer('createSignInGrant', userId)),
    SIGN_IN_CONCURRENCY,
  );

  getPhone(name: string): RoomPhone {
    const phone = this.phones.get().find(candidate => candidate.name === name);
    if (!phone) {
      throw new Error(`The room has no phone with name "${name}"`);
    }
    return phone;
  }

  /** Resolves once the app is launching. */
  async addPhones(setups: (PhoneSetup & PhoneLabel)[]): Promise<void> {
    const options = await Promise.all(setups.map(this.createPhoneOptions));
    this.phones.set([
      ...this.phones.get(),
      ...options.map(phoneOptions => new RoomPhone(phoneOptions)),
    ]);
    await Promise.all(setups.map(setup => this.startPhone(setup)));
  }

  /** Adds a phone that runs the app's services without a screen. */
  async addCrowdPhone(setup: PhoneSetup & { userId: string }): Promise<void> {
    const phone = new SimulatedPhone(await this.createPhoneOptions(setup));
    await this.signIn(phone, setup.userId);
    await phone.setInternet(setup.internet ?? 'online');
    this.crowd.set([...this.crowd.get(), phone]);
  }

  private async startPhone(setup: PhoneSetup & PhoneLabel): Promise<void> {
    const phone = this.getPhone(setup.name);
    if (setup.userId) {
      const services = await this.signIn(phone, setup.userId);
      await services.dispose();
    }
    await phone.setInternet(setup.internet ?? 'online');
    phone.openApp();
  }

  private readonly createPhoneOptions = async <Setup extends PhoneSetup>(
    setup: Setup,
  ) => {
    const link = await openRemoteLink(this.callServer);
    window.addEventListener('pagehide', () => link.close());
    return { ...setup, clock: this.clock, simulator: this.simulator, link };
  };
}
