import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { OUT_OF_RANGE } from '../support/room/test-room';

export const ADMIN_COUNT = 3;
export const ATTENDEE_COUNT = 3;

const indexBelow = count => fc.nat({ max: count - 1 });
const adminIndex = indexBelow(ADMIN_COUNT);
const phoneIndex = indexBelow(ADMIN_COUNT + ATTENDEE_COUNT);
const sessionIndex = indexBelow(2);

function defineEvent(weight, type, fields) {
  const pauseMs = fc.constantFrom(100, 100, 400, 2_500);
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), pauseMs, ...fields }),
  };
}

const event = fc.oneof(
  defineEvent(4, 'startCapture', { adminIndex, sessionIndex }),
  defineEvent(3, 'endCapture', { adminIndex }),
  defineEvent(4, 'setStatus', {
    adminIndex,
    sessionIndex,
    attendeeIndex: indexBelow(ATTENDEE_COUNT),
    status: fc.constantFrom('present', 'absent', null),
  }),
  defineEvent(4, 'setInternet', {
    phoneIndex,
    mode: fc.constantFrom('online', 'offline', 'offline', 'stalled'),
  }),
  defineEvent(3, 'crash', {
    phoneIndex,
    downtimeMs: fc.constantFrom(0, 3_000),
  }),
  defineEvent(1, 'crashAll', {}),
  defineEvent(2, 'dropReply', { phoneIndex }),
  defineEvent(2, 'move', { phoneIndex, isAway: fc.boolean() }),
  defineEvent(1, 'changeClock', {
    phoneIndex,
    errorHours: fc.constantFrom(-1, 1),
  }),
);

export const history = fc.record({
  seed: fc.nat(),
  events: fc.array(event, { minLength: 8, maxLength: 30, size: 'max' }),
});

/** Plays events on a room, and records what its users did and were told. */
export class HistoryPlayer {
  /** `sessionId/userId` to the status of the last manual edit; null after an undo. */
  readonly lastEdits = new Map();
  /** `sessionId/userId` of every attendee who was shown "confirmed". */
  readonly confirmations = new Set();

  constructor(private readonly room) {
    room.attendees.forEach(phone => this.watchConfirmations(phone));
  }

  async play({ type, pauseMs, ...fields }) {
    await this[type](fields);
    await this.room.runFor(pauseMs);
  }

  startCapture(fields) {
    const { admins, groupId, sessionIds } = this.room;
    // Not awaited, so that later events can interrupt the wait for the server.
    admins[fields.adminIndex].account.capture
      .startCapture(groupId, sessionIds[fields.sessionIndex])
      .catch(error => expect(error.code).toBe('captureInProgress'));
  }

  endCapture(fields) {
    this.room.admins[fields.adminIndex].endCapture();
  }

  setStatus(fields) {
    const attendee = this.room.attendees[fields.attendeeIndex];
    const sessionId = this.room.sessionIds[fields.sessionIndex];
    this.room.admins[fields.adminIndex].setStatus(
      attendee,
      fields.status,
      sessionId,
    );
    this.lastEdits.set(`${sessionId}/${attendee.userId}`, fields.status);
  }

  setInternet(fields) {
    return this.room.phones[fields.phoneIndex].setInternet(fields.mode);
  }

  async crash(fields) {
    const phone = this.room.phones[fields.phoneIndex];
    await phone.kill();
    await this.room.runFor(fields.downtimeMs);
    await this.relaunch(phone);
  }

  /** Every phone is off for an hour, so open rounds pass their deadline. */
  async crashAll() {
    await Promise.all(this.room.phones.map(phone => phone.kill()));
    await this.room.runFor(500);
    this.room.skipTime(millisecondsInHour);
    for (const phone of this.room.phones) {
      await this.relaunch(phone);
    }
  }

  dropReply(fields) {
    return this.room.phones[fields.phoneIndex].link.dropNextReply('');
  }

  move(fields) {
    const x = fields.isAway ? OUT_OF_RANGE[0] : 0;
    this.room.phones[fields.phoneIndex].setPosition([x, fields.phoneIndex]);
  }

  changeClock(fields) {
    const { clock } = this.room.phones[fields.phoneIndex];
    clock.setWallError(fields.errorHours * millisecondsInHour);
  }

  private async relaunch(phone) {
    await phone.openApp();
    this.watchConfirmations(phone);
  }

  private watchConfirmations(phone) {
    phone.account.store.subscribe(() => {
      if (phone.getCheckInState() === 'confirmed') {
        const { sessionId } = phone.getLiveRound();
        this.confirmations.add(`${sessionId}/${phone.userId}`);
      }
    });
  }
}
