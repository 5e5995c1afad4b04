import { computeStatistics } from '../../src/domain/attendance/statistics';
import { getMark } from '../../src/domain/attendance/sheet';
import { applyCommand } from '../../src/domain/commands/apply-command';
import { createServerContext } from '../../src/domain/commands/context';
import { admitMember } from '../../src/domain/commands/member-commands';
import { changeRole, createMembership } from '../../src/domain/membership';
import { sortByName } from '../../src/domain/people';

const STEP_MS = 200_000;
export const CREATOR_ID = 'user-1';

/** One group's state, changed by the real commands. Each change moves its time forward. */
export class GroupFixture {
  now = Date.UTC(2027, 0, 11);
  state = {
    group: {
      id: 'group',
      name: 'Bio 101',
      creatorId: CREATOR_ID,
      secretVersion: 1,
    },
    counters: { activeMemberCount: 0, lastMemberNumber: 0, sessionCount: 0 },
    memberships: {},
    sessions: {},
    sheets: {},
    checkIns: {},
  };
  private idCount = 0;

  constructor() {
    this.join('Creator', 'admin');
  }

  /** Returns the user id. */
  join(displayName, role = 'attendee') {
    const memberNumber = this.state.counters.lastMemberNumber + 1;
    const userId = `user-${memberNumber}`;
    const membership = createMembership({
      groupId: 'group',
      kind: 'account',
      joinedAt: this.advanceTime(),
      userId,
      memberNumber,
      displayName,
      role,
    });
    this.state = admitMember(this.state, membership);
    return userId;
  }

  rejoin(userId) {
    const membership = this.state.memberships[userId];
    this.state = admitMember(
      this.state,
      changeRole(membership, 'attendee', this.advanceTime()),
    );
  }

  deleteAccount(userId) {
    this.run({ type: 'removeMember', userId });
    Object.assign(this.state.memberships[userId], {
      kind: 'deletedAccount',
      displayName: '',
    });
  }

  /** Returns the command's id. */
  run(command, { actorId = CREATOR_ID, issuedAt, sentAt, stepMs } = {}) {
    const now = this.advanceTime(stepMs);
    const issued = { id: this.createId(), issuedAt: issuedAt ?? now };
    const context = createServerContext(issued, actorId, sentAt ?? now, now);
    this.state = applyCommand(this.state, command, context);
    return issued.id;
  }

  createSession(overrides = {}) {
    const sessionId = this.createId();
    const details = {
      title: 'Lecture',
      note: '',
      scheduledAt: this.now,
      timeZone: 'UTC',
      ...overrides,
    };
    this.run({ type: 'createSession', sessionId, details });
    return sessionId;
  }

  createCheckIn(userId, overrides = {}) {
    return {
      memberNumber: this.state.memberships[userId].memberNumber,
      generation: 0,
      hopCount: 1,
      sentOffsetMs: 1_000,
      receivedOffsetMs: 1_000,
      isConfirmed: true,
      ...overrides,
    };
  }

  /** Describes a round that starts now; spread it into a command. */
  createRound(sessionId) {
    return {
      sessionId,
      roundId: this.createId().slice(-8),
      startedAt: this.now,
    };
  }

  /** Captures a session, by default a new one, and returns its id. */
  capture(presentUserIds, sessionId = this.createSession()) {
    this.run({
      type: 'closeRound',
      ...this.createRound(sessionId),
      durationMs: 40_000,
      checkIns: presentUserIds.map(userId => this.createCheckIn(userId)),
    });
    return sessionId;
  }

  setStatus(sessionId, userId, status, { seenEditId = null, ...options } = {}) {
    return this.run(
      { type: 'setStatus', sessionId, userId, status, seenEditId },
      options,
    );
  }

  /** Returns 'status/source', or undefined if there is no record. */
  getRecord(sessionId, userId) {
    const { memberNumber } = this.state.memberships[userId];
    const mark = getMark(this.state.sheets[sessionId], memberNumber);
    return mark && `${mark.status}/${mark.source}`;
  }

  getStatistics() {
    const { memberships, sessions, sheets } = this.state;
    return computeStatistics(
      sortByName(Object.values(memberships)),
      sessions,
      sheets,
    );
  }

  private advanceTime(stepMs = STEP_MS) {
    this.now += stepMs;
    return this.now;
  }

  private createId() {
    return String(++this.idCount).padStart(16, '0');
  }
}
