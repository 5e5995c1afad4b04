import { millisecondsInWeek } from 'date-fns/constants';
import { createEmptyGroup } from '../../functions/src/groups/create-group';
import { findGroup, loadGroup } from '../../functions/src/groups/load-group';
import { saveGroup } from '../../functions/src/groups/save-group';
import { createRandomHex } from '../../functions/src/random';
import type { Server } from '../../functions/src/server';
import { runTransaction } from '../../functions/src/store/transaction';
import { admitMember } from '../../src/domain/commands/member-commands';
import type { GroupState } from '../../src/domain/group-state';
import { RANDOM_ID_BYTES } from '../../src/domain/ids';
import { createMembership } from '../../src/domain/membership';
import type {
  Group,
  MemberKind,
  Membership,
  Role,
  Session,
} from '../../src/domain/models';
import { seedSessions, type SessionPlan } from './seed-sessions';

type Member = Pick<Membership, 'userId' | 'displayName'>;

export interface GroupPlan {
  name: string;
  description?: string;
  /** The first is the creator. */
  admins: Member[];
  attendees?: Member[];
  /** The names of attendees without an account. */
  nameOnlyMembers?: string[];
  sessions?: SessionPlan[];
  /** Defaults to a week before now or before the first session, whichever is earlier. */
  joinedAt?: number;
}

export interface SeededGroup {
  group: Group;
  /** By member number from 1: admins, attendees, then name-only members. */
  memberships: Membership[];
  /** In schedule order. */
  sessions: Session[];
}

function admitMembers(
  initial: GroupState,
  plan: Pick<GroupPlan, 'admins' | 'attendees' | 'nameOnlyMembers'>,
): GroupState {
  const { admins, attendees = [], nameOnlyMembers = [] } = plan;
  let state = initial;

  function addMember(
    { userId, displayName }: Member,
    role: Role,
    kind: MemberKind,
  ) {
    const membership = createMembership({
      groupId: state.group.id,
      joinedAt: state.group.createdAt,
      memberNumber: state.counters.lastMemberNumber + 1,
      userId,
      displayName,
      role,
      kind,
    });
    state = admitMember(state, membership);
  }

  admins.forEach(admin => addMember(admin, 'admin', 'account'));
  attendees.forEach(attendee => addMember(attendee, 'attendee', 'account'));
  for (const displayName of nameOnlyMembers) {
    const userId = createRandomHex(RANDOM_ID_BYTES);
    addMember({ userId, displayName }, 'attendee', 'nameOnly');
  }
  return state;
}

export async function seedGroup(
  server: Server,
  plan: GroupPlan,
): Promise<SeededGroup> {
  const { name, description = '', sessions = [] } = plan;
  const [creator] = plan.admins;
  if (!creator) {
    throw new Error('plan.admins must not be empty');
  }
  const groupId = createRandomHex(RANDOM_ID_BYTES);
  const earliestTime = Math.min(
    server.getTime(),
    ...sessions.map(({ scheduledAt }) => scheduledAt),
  );
  const saved = await runTransaction(server, async transaction => {
    if (await findGroup(transaction, groupId, [])) {
      throw new Error(`groupId ${groupId} is in use`);
    }
    const empty = await createEmptyGroup(transaction, {
      id: groupId,
      name,
      description,
      creatorId: creator.userId,
      createdAt: plan.joinedAt ?? earliestTime - millisecondsInWeek,
    });
    return saveGroup(transaction, empty, admitMembers(empty, plan));
  });
  return {
    group: saved.group,
    memberships: Object.values(saved.memberships),
    sessions: await seedSessions(server, groupId, sessions),
  };
}

/** Adds new members to an existing group, as if they had joined when it was created. */
export async function seedAttendees(
  server: Server,
  groupId: string,
  attendees: Member[],
): Promise<Membership[]> {
  const saved = await runTransaction(server, async transaction => {
    const stored = await loadGroup(transaction, groupId, []);
    return saveGroup(
      transaction,
      stored,
      admitMembers(stored, { admins: [], attendees }),
    );
  });
  return Object.values(saved.memberships);
}
