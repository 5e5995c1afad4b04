import {
  selectLastAdminGroupNames,
  selectMemberActions,
  selectMembersByRole,
} from '../../../src/redux/selectors/member-selectors';
import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);

function getActions(room, phone, isTarget) {
  const member = room.admins[0]
    .selectInGroup(selectMembersByRole)
    .find(isTarget);
  return phone.select(selectMemberActions, member);
}

describe('selectMemberActions', () => {
  test.each([
    ['creator', 'attendee', ['promote', 'remove']],
    ['creator', 'coAdmin', ['demote', 'remove']],
    ['creator', 'creator', ['demote', 'leave']],
    ['coAdmin', 'creator', []],
    ['attendee', 'coAdmin', []],
    ['attendee', 'attendee', ['leave']],
  ])('for the %s on the %s is %j', async (actor, target, expected) => {
    const room = await openRoom({ adminCount: 2, attendeeCount: 1 });
    const [creator, coAdmin, attendee] = room.phones;
    const phones = { creator, coAdmin, attendee };

    const actions = getActions(
      room,
      phones[actor],
      ({ userId }) => userId === phones[target].userId,
    );

    expect(actions).toEqual(expected);
  });

  test('does not offer to promote a member without an account', async () => {
    const room = await openRoom({ attendeeCount: 0 });
    const [admin] = room.phones;

    admin.account.groups.addMember(room.groupId, 'Sam Lee');

    expect(getActions(room, admin, ({ kind }) => kind === 'nameOnly')).toEqual([
      'remove',
    ]);
  });
});

test.each([
  [1, ['Bio 101']],
  [2, []],
])(
  'selectLastAdminGroupNames with adminCount %i is %j',
  async (adminCount, expected) => {
    const room = await openRoom({ adminCount, attendeeCount: 0 });

    expect(room.phones[0].select(selectLastAdminGroupNames)).toEqual(expected);
  },
);
