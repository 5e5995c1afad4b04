import type { Page } from '@playwright/test';
import { findSignInCode } from '../../../dev/mail/inbox';
import type { PhoneSetup } from '../../../dev/room/room';
import {
  createServerClient,
  type ServerClient,
} from '../../../dev/room/server-client';
import type { SeededAccount } from '../../../dev/seed';
import { ADMIN } from './people';
import { PhoneDriver } from './phone-driver';

/** 08:00 on 20 May 2024 in SESSION_TIME_ZONE. */
const FIRST_SESSION_TIME = Date.parse('2024-05-20T08:00+05:30');
const SESSION_TIME_ZONE = 'Asia/Kolkata';
const HOUR_MS = 3_600_000;

interface ClassOptions {
  admins?: string[];
  attendees?: string[];
  /** The attendees present at "Week 1", "Week 2" and so on. */
  closedSessions?: string[][];
}

/** Seeds the emulators and adds phones to the page. Accounts go by their display name. */
export class RoomDriver {
  private readonly page: Page;
  private readonly callServer: ServerClient;
  private readonly accounts = new Map<string, SeededAccount>();
  private phoneCount = 0;

  constructor(page: Page, roomUrl: string) {
    this.page = page;
    this.callServer = createServerClient(roomUrl);
  }

  getAccount(name: string): SeededAccount {
    const account = this.accounts.get(name);
    if (!account) {
      throw new Error(`No account was seeded with name "${name}"`);
    }
    return account;
  }

  async seedAccounts(names: string[]) {
    for (const account of await this.callServer('seedAccounts', names)) {
      this.accounts.set(account.displayName, account);
    }
  }

  /** Seeds "Bio 101" with a scheduled session, "Lab", and resolves to the group. */
  async seedClass({
    admins = [ADMIN],
    attendees = [],
    closedSessions = [],
  }: ClassOptions = {}) {
    await this.seedAccounts([...admins, ...attendees]);
    const { group } = await this.callServer('seedGroup', {
      name: 'Bio 101',
      admins: admins.map(name => this.getAccount(name)),
      attendees: attendees.map(name => this.getAccount(name)),
      sessions: [
        ...closedSessions.map((presentNames, index) => ({
          title: `Week ${index + 1}`,
          scheduledAt: FIRST_SESSION_TIME + index * 7 * 24 * HOUR_MS,
          timeZone: SESSION_TIME_ZONE,
          presentUserIds: presentNames.map(
            name => this.getAccount(name).userId,
          ),
        })),
        { title: 'Lab', scheduledAt: Date.now() + HOUR_MS },
      ],
    });
    return group;
  }

  /** Adds a phone on which the account is signed in and synced. */
  addPhone(accountName: string, setup: PhoneSetup = {}) {
    const { userId } = this.getAccount(accountName);
    return this.launchPhone({ ...setup, userId });
  }

  addSignedOutPhone(setup: PhoneSetup = {}) {
    return this.launchPhone(setup);
  }

  /** Adds a phone without a screen or internet, within range of the others. */
  async addCrowdPhone(accountName: string) {
    await this.page.evaluate(
      userId => window.room.addCrowdPhone({ userId, internet: 'offline' }),
      this.getAccount(accountName).userId,
    );
  }

  async fetchSignInCode(email: string) {
    const [latestMail] = await this.callServer('listMail', email);
    return findSignInCode(latestMail!)!;
  }

  /** Until `resumeClock`, the phones' time moves only in `advanceClock`. */
  async pauseClock() {
    await this.page.evaluate(() => {
      window.room.clock.isPaused = true;
    });
  }

  async resumeClock() {
    await this.page.evaluate(() => {
      window.room.clock.isPaused = false;
    });
  }

  async advanceClock(durationMs: number) {
    await this.page.evaluate(ms => window.room.clock.advance(ms), durationMs);
  }

  private async launchPhone(setup: PhoneSetup) {
    this.phoneCount += 1;
    const name = `Phone ${this.phoneCount}`;
    await this.page.evaluate(
      namedSetup => window.room.addPhones([namedSetup]),
      { ...setup, name },
    );
    const phone = new PhoneDriver(this.page, name);
    await phone.system.waitUntilRunning();
    return phone;
  }
}
