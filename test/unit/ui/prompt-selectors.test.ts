import {
  selectNeedsManualCheckIn,
  selectOwnSessionState,
  selectPromptState,
} from '../../../src/redux/selectors/prompt-selectors';
import { selectSession } from '../../../src/redux/selectors/session-selectors';
import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory, OUT_OF_RANGE } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);

/** Starts a round that the attendee knows of through the cloud only. */
async function startDistantRound() {
  const room = await openRoom({ attendeeCount: 1 });
  const [lead, attendee] = room.phones;
  attendee.setPosition(OUT_OF_RANGE);
  await lead.startCapture();
  await room.waitUntil(() => attendee.getLiveRound());
  const round = attendee.getLiveRound();
  const getPromptState = () => attendee.select(selectPromptState, round);
  return { room, lead, attendee, getPromptState };
}

function getOwnSessionState(room, phone) {
  const session = phone.selectInGroup(selectSession, room.sessionId);
  return phone.select(selectOwnSessionState, session);
}

describe('selectPromptState', () => {
  test('reports Bluetooth that is off before the check-in is confirmed', async () => {
    const { room, attendee, getPromptState } = await startDistantRound();

    attendee.setBluetooth(false);

    await room.expectValue(getPromptState, 'off');
  });

  test('stays confirmed when Bluetooth goes off afterwards', async () => {
    const { room, attendee, getPromptState } = await startDistantRound();
    attendee.setPosition([1, 0]);
    await room.waitUntilConfirmed([attendee]);

    attendee.setBluetooth(false);
    await room.runFor(1_000);

    expect(getPromptState()).toBe('confirmed');
  });

  test('is waiting, not absent, when the window passes without a result', async () => {
    const { room, lead, getPromptState } = await startDistantRound();

    await lead.setInternet('offline');
    await room.runFor(152_000);

    expect(getPromptState()).toBe('waiting');
  });

  test('is the result once the round has closed', async () => {
    const { room, lead, getPromptState } = await startDistantRound();

    lead.endCapture();

    await room.expectValue(getPromptState, 'absent');
  });

  test('is otherPhone on a second phone of the account', async () => {
    const { room, attendee } = await startDistantRound();

    const secondPhone = await room.addPhone(attendee.user);

    expect(
      secondPhone.select(selectPromptState, secondPhone.getLiveRound()),
    ).toBe('otherPhone');
  });
});

describe('selectOwnSessionState', () => {
  test('is waiting while a re-capture may still replace an Absent', async () => {
    const { room, lead, attendee } = await startDistantRound();
    lead.endCapture();
    await room.expectValue(() => getOwnSessionState(room, attendee), 'absent');

    await lead.startCapture();
    await lead.setInternet('offline');
    await room.runFor(152_000);

    expect(getOwnSessionState(room, attendee)).toBe('waiting');
  });

  test('is noRecord for a member who joined after the close', async () => {
    const { room, lead } = await startDistantRound();
    lead.endCapture();
    await room.runFor(5_000);

    const joiner = await room.addPhone(await room.createUser());
    await joiner.joinGroup();
    await room.waitUntilLoaded(joiner);

    expect(getOwnSessionState(room, joiner)).toBe('noRecord');
  });
});

test.each([
  ['android11', true],
  ['android', false],
])('selectNeedsManualCheckIn on model %s is %s', async (model, expected) => {
  const room = await openRoom({ attendeeCount: 0 });

  const phone = await room.addPhone(await room.createMember(), { model });

  expect(phone.selectInGroup(selectNeedsManualCheckIn)).toBe(expected);
});
