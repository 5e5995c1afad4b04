import { isEqual, range } from 'es-toolkit';
import { RadioSimulator } from '../../../dev/radio/radio-simulator';
import { seedUniqueAccounts } from '../../../dev/seed/seed-accounts';
import { seedAttendees, seedGroup } from '../../../dev/seed/seed-group';
import { runTransaction } from '../../../functions/src/store/transaction';
import {
  selectHasLoadedGroup,
  selectHasLoadedGroups,
  selectRole,
} from '../../../src/redux/selectors/group-selectors';
import { selectHasUnsentWork } from '../../../src/redux/selectors/sync-selectors';
import { TestPhone } from './test-phone';

const WAIT_TIMEOUT_MS = 90_000;
export const OUT_OF_RANGE = [5_000, 0];

/** One group whose members' phones stand together on the simulated radio. */
export class TestRoom {
  groupId;
  joinCode;
  sessionIds;
  admins;
  attendees;
  readonly phones = [];
  private readonly simulator;

  constructor(readonly cloud) {
    this.simulator = new RadioSimulator({
      clock: cloud.clock,
      seed: 1,
      parameters: { shadowingDb: 0 },
    });
  }

  get sessionId() {
    return this.sessionIds[0];
  }

  /** Seeds the group with two scheduled sessions, and signs every member in. */
  async open({ adminCount = 1, attendeeCount = 2 } = {}) {
    const { server } = this.cloud;
    const users = await seedUniqueAccounts(server, adminCount + attendeeCount);
    const { group, sessions } = await seedGroup(server, {
      name: 'Bio 101',
      admins: users.slice(0, adminCount),
      attendees: users.slice(adminCount),
      sessions: range(2).map(index => ({
        title: `Lecture ${index + 1}`,
        scheduledAt: server.getTime() + index,
      })),
    });
    this.groupId = group.id;
    this.joinCode = group.joinCode;
    this.sessionIds = sessions.map(({ id }) => id);
    for (const user of users) {
      await this.addPhone(user);
    }
    this.admins = this.phones.slice(0, adminCount);
    this.attendees = this.phones.slice(adminCount);
    return this;
  }

  async createUser() {
    const [user] = await seedUniqueAccounts(this.cloud.server, 1);
    return user;
  }

  /** Creates an attendee who has been in the group from its start. */
  async createMember() {
    const user = await this.createUser();
    await seedAttendees(this.cloud.server, this.groupId, [user]);
    return user;
  }

  async createPhone(user, options = {}) {
    const phone = new TestPhone(this, user, {
      clock: this.cloud.clock,
      simulator: this.simulator,
      link: await this.cloud.createLink(),
      position: [this.phones.length, 0],
      getRandomBytes: this.cloud.createRandom?.(),
      ...options,
    });
    this.phones.push(phone);
    return phone;
  }

  /** Resolves once the phone has signed in and stored its groups and keys. */
  async addPhone(user, options) {
    const phone = await this.createPhone(user, options);
    await phone.openApp();
    await phone.signIn();
    await this.waitUntilLoaded(phone);
    return phone;
  }

  async waitUntilLoaded(phone) {
    await this.waitUntil(
      () =>
        phone.select(selectHasLoadedGroups) &&
        (!phone.selectInGroup(selectRole) ||
          phone.selectInGroup(selectHasLoadedGroup)),
    );
    await this.waitFor(phone.account.keys.ensureCurrent());
  }

  /** Moves the phones' time without letting any request progress. */
  skipTime(durationMs) {
    this.cloud.clock.advance(durationMs);
  }

  async runFor(durationMs) {
    const endTime = this.cloud.clock.getMonotonicTime() + durationMs;
    while (this.cloud.clock.getMonotonicTime() < endTime) {
      this.skipTime(this.cloud.stepMs);
      await this.cloud.waitForIo();
    }
  }

  async waitUntil(isReached) {
    const deadline = this.cloud.clock.getMonotonicTime() + WAIT_TIMEOUT_MS;
    await this.cloud.waitForIo();
    while (!(await isReached())) {
      if (this.cloud.clock.getMonotonicTime() > deadline) {
        throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms: ${isReached}`);
      }
      await this.runFor(this.cloud.stepMs);
    }
  }

  /** Runs the clock until `promise` settles. */
  async waitFor(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await this.waitUntil(() => isSettled);
    return promise;
  }

  waitUntilConfirmed(phones) {
    return this.waitUntil(() =>
      phones.every(phone => phone.getCheckInState() === 'confirmed'),
    );
  }

  waitUntilSent(phones) {
    return this.waitUntil(() =>
      phones.every(phone => !phone.select(selectHasUnsentWork)),
    );
  }

  /** Waits for `getActual` to return `expected`, and fails with a diff if it never does. */
  async expectValue(getActual, expected) {
    await Promise.allSettled([
      this.waitUntil(async () => isEqual(await getActual(), expected)),
    ]);
    expect(await getActual()).toEqual(expected);
  }

  setInternet(mode, phones = this.phones) {
    return Promise.all(phones.map(phone => phone.setInternet(mode)));
  }

  async syncPhone(phone) {
    await phone.setInternet('online');
    await this.waitUntilSent([phone]);
  }

  /** Runs one round in which `presentPhones` are confirmed, and ends it. */
  async capture(lead, presentPhones, sessionId = this.sessionId) {
    await lead.startCapture(sessionId);
    await this.waitUntilConfirmed(presentPhones);
    lead.endCapture();
  }

  readCloud(collectionName, field = 'groupId', value = this.groupId) {
    return runTransaction(this.cloud.server, transaction =>
      transaction.runQuery(
        transaction.collections[collectionName].where(field, '==', value),
      ),
    );
  }

  /** Returns `{ [userId]: 'status/source' }`. */
  async readCloudRecords(sessionId = this.sessionId) {
    const records = await this.readCloud(
      'attendanceRecords',
      'sessionId',
      sessionId,
    );
    return Object.fromEntries(
      records.map(({ userId, status, source }) => [
        userId,
        `${status}/${source}`,
      ]),
    );
  }

  async close() {
    await Promise.all(this.phones.map(phone => phone.dispose()));
    await this.cloud.close();
  }
}

/** Returns a function that opens a room, which is closed after each test. */
export function createRoomFactory(createCloud) {
  const rooms = [];
  afterEach(() => Promise.all(rooms.splice(0).map(room => room.close())));
  return options => {
    const room = new TestRoom(createCloud());
    rooms.push(room);
    return room.open(options);
  };
}
