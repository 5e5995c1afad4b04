import { millisecondsInHour } from 'date-fns/constants';
import { AUTO_ABSENT, AUTO_PRESENT } from '../../../src/domain/attendance/mark';
import { sealResult } from '../../../src/domain/mesh/sealed-result';
import { CREATOR_ID, GroupFixture } from '../../support/group-fixture';

let group;
let ann;
let sessionId;
let round;

beforeEach(() => {
  group = new GroupFixture();
  ann = group.join('Ann');
  sessionId = group.createSession();
  round = group.createRound(sessionId);
});

const closeRound = (checkIns = []) =>
  group.run({ type: 'closeRound', ...round, durationMs: 40_000, checkIns });

const startRound = (fields = round) =>
  group.run({ type: 'startRound', ...fields }, { stepMs: 100 });

describe('closing', () => {
  test('a member with a check-in is present and any other is absent', () => {
    const ben = group.join('Ben');

    group.capture([ann], sessionId);

    expect(group.getRecord(sessionId, ann)).toBe('present/auto');
    expect(group.getRecord(sessionId, ben)).toBe('absent/auto');
  });

  test('an admin gets no record', () => {
    group.capture([CREATOR_ID], sessionId);

    expect(group.getRecord(sessionId, CREATOR_ID)).toBeUndefined();
  });

  test('"End now" moves captureEndsAt', () => {
    startRound();
    closeRound();

    expect(group.state.sessions[sessionId]).toMatchObject({
      state: 'closed',
      captureEndsAt: round.startedAt + 40_000,
    });
  });

  test('a re-capture keeps earlier check-ins and adds new ones', () => {
    const ben = group.join('Ben');
    group.capture([ann], sessionId);

    group.capture([ben], sessionId);

    expect(group.getRecord(sessionId, ann)).toBe('present/auto');
    expect(group.getRecord(sessionId, ben)).toBe('present/auto');
  });

  test.each([
    [39_000, 'present/auto'],
    [41_000, 'absent/auto'],
  ])(
    "a co-admin's check-in at %i ms of a 40 s round gives %s",
    (receivedOffsetMs, expected) => {
      const checkIns = [
        group.createCheckIn(ann, { receivedOffsetMs, isConfirmed: false }),
      ];
      closeRound();

      group.run({ type: 'addCheckIns', ...round, checkIns });

      expect(group.getRecord(sessionId, ann)).toBe(expected);
    },
  );

  test("the lead's late data counts after another admin closed the round", () => {
    startRound();
    group.run({ type: 'abandonRound', ...round });
    expect(group.getRecord(sessionId, ann)).toBe('absent/auto');

    closeRound([group.createCheckIn(ann)]);

    expect(group.getRecord(sessionId, ann)).toBe('present/auto');
  });

  test("a co-admin's stop writes no records", () => {
    startRound();

    group.run({ type: 'stopRound', ...round }, { stepMs: 5_000 });

    expect(group.getRecord(sessionId, ann)).toBeUndefined();
  });

  test("the server corrects for an uploader's clock that is an hour slow", () => {
    const startedAt = round.startedAt - millisecondsInHour;

    group.run(
      {
        type: 'closeRound',
        ...round,
        startedAt,
        durationMs: 40_000,
        checkIns: [],
      },
      { stepMs: 50_000, sentAt: startedAt + 50_000 },
    );

    expect(group.state.sessions[sessionId].captureStartedAt).toBe(
      round.startedAt,
    );
  });
});

describe('starting', () => {
  test('a second session cannot start while one is live', () => {
    const otherSessionId = group.createSession();
    startRound(group.createRound(sessionId));

    expect(() => startRound(group.createRound(otherSessionId))).toThrow(
      'captureInProgress',
    );
  });

  test('a late start never reopens a closed round', () => {
    closeRound();

    startRound();

    expect(group.state.sessions[sessionId].state).toBe('closed');
  });
});

describe('manual edits', () => {
  test('an edit survives a re-capture', () => {
    group.capture([], sessionId);
    group.setStatus(sessionId, ann, 'present');

    group.capture([], sessionId);

    expect(group.getRecord(sessionId, ann)).toBe('present/manual');
  });

  test('an edit made after seeing another wins although its clock is behind', () => {
    const seenEditId = group.setStatus(sessionId, ann, 'present');

    group.setStatus(sessionId, ann, 'absent', {
      seenEditId,
      issuedAt: group.now - 30_000,
    });

    expect(group.getRecord(sessionId, ann)).toBe('absent/manual');
  });

  test.each([false, true])(
    'a tie goes to the higher editor id (reversed: %s)',
    isReversed => {
      const edits = [
        ['absent', CREATOR_ID],
        ['present', group.join('Co-admin', 'admin')],
      ];
      const issuedAt = group.now;

      for (const [status, actorId] of isReversed ? edits.reverse() : edits) {
        group.setStatus(sessionId, ann, status, { actorId, issuedAt });
      }

      expect(group.getRecord(sessionId, ann)).toBe('present/manual');
    },
  );

  test('an undo leaves the automatic mark', () => {
    group.capture([ann], sessionId);
    group.setStatus(sessionId, ann, 'absent');

    group.setStatus(sessionId, ann, null);

    expect(group.getRecord(sessionId, ann)).toBe('present/auto');
  });
});

describe('a result uploaded by a peer', () => {
  const MANUAL_ABSENT = { status: 'absent', source: 'manual' };

  function submitResult(mark, fields = round) {
    const result = {
      ...fields,
      durationMs: 40_000,
      leadNumber: 1,
      marks: [AUTO_ABSENT, mark],
    };
    const sealedResult = sealResult(result, 'ab'.repeat(32));
    group.run(
      { type: 'submitResult', ...fields, sealedResult, timeZone: 'UTC' },
      { actorId: ann },
    );
  }

  test('fills a manual mark that the server lacks', () => {
    submitResult(MANUAL_ABSENT);

    expect(group.getRecord(sessionId, ann)).toBe('absent/manual');
  });

  test("leaves the server's manual record alone", () => {
    group.setStatus(sessionId, ann, 'present');

    submitResult(MANUAL_ABSENT);

    expect(group.getRecord(sessionId, ann)).toBe('present/manual');
  });

  test('gives an unseen session a default title until the admin syncs', () => {
    const unseenId = 'f'.repeat(16);
    submitResult(AUTO_PRESENT, group.createRound(unseenId));
    expect(group.state.sessions[unseenId].title).toBe('Attendance');

    group.run({
      type: 'createSession',
      sessionId: unseenId,
      details: { title: 'Field trip' },
    });

    expect(group.state.sessions[unseenId]).toMatchObject({
      title: 'Field trip',
      state: 'closed',
    });
  });

  test('does not bring back a deleted session', () => {
    group.run({
      type: 'deleteSession',
      sessionId,
      isRecordLossConfirmed: false,
    });

    expect(() => submitResult(AUTO_PRESENT)).toThrow('sessionNotFound');
  });
});

test('an unconfirmed deletion is refused once the session has been captured', () => {
  closeRound();

  expect(() =>
    group.run({
      type: 'deleteSession',
      sessionId,
      isRecordLossConfirmed: false,
    }),
  ).toThrow('sessionHasRecords');
});
