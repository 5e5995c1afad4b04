import { parse } from 'csv-parse/sync';
import { SimulatedPhone } from '../../../dev/stand-ins/simulated-phone';
import { selectLiveCount } from '../../../src/redux/selectors/live-count-selectors';
import {
  selectCheckInState,
  selectLiveRound,
} from '../../../src/redux/selectors/round-selectors';
import {
  selectSessionPhase,
  selectSessionRows,
} from '../../../src/redux/selectors/session-selectors';
import { selectOwnStatus } from '../../../src/redux/selectors/statistics-selectors';
import { createServices } from '../../../src/services/create-services';

/** A simulated phone that runs the real services, with shorthands for its room's group. */
export class TestPhone extends SimulatedPhone {
  services;

  constructor(
    private readonly room,
    readonly user,
    options,
  ) {
    super(options);
  }

  get userId() {
    return this.user.userId;
  }

  get account() {
    return this.services.getAccount();
  }

  async openApp() {
    const device = this.launch();
    const backend = this.room.cloud.createBackend(this, device);
    this.services = await createServices(device, backend);
  }

  async restartApp() {
    await this.kill();
    await this.openApp();
  }

  async signIn(user = this.user) {
    await this.services.auth.signIn(await this.room.cloud.createGrant(user));
  }

  select(selector, ...args) {
    return selector(this.account.store.getState(), ...args);
  }

  selectInGroup(selector, ...args) {
    return this.select(selector, this.room.groupId, ...args);
  }

  startCapture(sessionId = this.room.sessionId) {
    const { capture } = this.account;
    return this.room.waitFor(
      capture.startCapture(this.room.groupId, sessionId),
    );
  }

  countNow() {
    return this.room.waitFor(this.account.capture.countNow(this.room.groupId));
  }

  endCapture() {
    this.account.capture.endCapture(this.room.groupId);
  }

  setStatus({ userId }, status, sessionId = this.room.sessionId) {
    this.account.sessions.setStatus(
      this.room.groupId,
      sessionId,
      userId,
      status,
    );
  }

  setRole({ userId }, role) {
    return this.room.waitFor(
      this.account.groups.setRole(this.room.groupId, userId, role),
    );
  }

  removeMember({ userId }) {
    return this.room.waitFor(
      this.account.groups.removeMember(this.room.groupId, userId),
    );
  }

  joinGroup() {
    return this.room.waitFor(this.account.groups.joinGroup(this.room.joinCode));
  }

  closeOverdueSession() {
    this.account.sessions.closeOverdueSession(
      this.room.groupId,
      this.room.sessionId,
    );
  }

  getLiveRound() {
    return this.selectInGroup(selectLiveRound);
  }

  getLiveCount() {
    return this.selectInGroup(selectLiveCount);
  }

  getCheckInState() {
    const round = this.getLiveRound();
    return round && this.select(selectCheckInState, round.roundId);
  }

  getPhase(sessionId = this.room.sessionId) {
    return this.selectInGroup(selectSessionPhase, sessionId);
  }

  getOwnStatus(sessionId = this.room.sessionId) {
    return this.selectInGroup(selectOwnStatus, sessionId);
  }

  /** Returns `{ [userId]: 'status/source' }`, as TestRoom.readCloudRecords does. */
  getRecords(sessionId = this.room.sessionId) {
    return Object.fromEntries(
      this.selectInGroup(selectSessionRows, sessionId)
        .filter(({ status }) => status)
        .map(({ person, status, source }) => [
          person.userId,
          `${status}/${source}`,
        ]),
    );
  }

  listNotificationTitles() {
    return this.notifications.get().map(({ title }) => title);
  }

  /** The last shared file, read back by an independent parser. */
  parseSharedCsv() {
    return parse(this.sharedFiles.get().at(-1).content, { bom: true });
  }
}
