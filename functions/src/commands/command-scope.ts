import { keyBy } from 'es-toolkit';
import {
  applyCommand,
  authorizeCommand,
} from '../../../src/domain/commands/apply-command';
import type {
  Command,
  CommandOf,
  IssuedCommand,
} from '../../../src/domain/commands/command';
import type { CommandContext } from '../../../src/domain/commands/context';
import { getSessionMemberId } from '../../../src/domain/ids';
import { hasValidSeal } from '../../../src/domain/mesh/sealed-result';
import type { CheckIn, Membership } from '../../../src/domain/models';
import { Refusal } from '../../../src/domain/refusal';
import { loadGroupSecrets } from '../groups/group-secrets';
import {
  includeAdmins,
  includeMemberships,
  loadGroup,
  loadMembershipsByNumber,
  loadRoster,
  type StoredState,
} from '../groups/load-group';
import type { OptimisticTransaction } from '../store/transaction';

export function getNamedSessionId(command: Command): string | undefined {
  return 'sessionId' in command ? command.sessionId : undefined;
}

export function getNamedUserIds(command: Command): string[] {
  return 'userId' in command ? [command.userId] : [];
}

async function loadSession(
  transaction: OptimisticTransaction,
  groupId: string,
  sessionId: string,
): Promise<Pick<StoredState, 'sessions' | 'sheets'>> {
  const { sessions, attendanceSheets } = transaction.collections;
  const [session, sheet] = await Promise.all([
    transaction.getDocument(sessions.doc(sessionId)),
    transaction.getDocument(attendanceSheets.doc(sessionId)),
  ]);
  if ([session, sheet].some(stored => stored && stored.groupId !== groupId)) {
    throw new Refusal(
      'forbidden',
      `sessionId ${sessionId} belongs to another group`,
    );
  }
  return {
    sessions: session ? { [sessionId]: session } : {},
    sheets: sheet ? { [sessionId]: sheet } : {},
  };
}

/** Reads the group, the actor and the documents that the command names: 6 at most. */
export async function loadNamedDocuments(
  transaction: OptimisticTransaction,
  { groupId, command }: IssuedCommand,
  actorId: string,
): Promise<StoredState> {
  const sessionId = getNamedSessionId(command);
  const [stored, sessionDocuments] = await Promise.all([
    loadGroup(transaction, groupId, [actorId, ...getNamedUserIds(command)]),
    sessionId ? loadSession(transaction, groupId, sessionId) : undefined,
  ]);
  return { ...stored, ...sessionDocuments };
}

async function includeCapturingSessions(
  transaction: OptimisticTransaction,
  stored: StoredState,
): Promise<StoredState> {
  const capturing = await transaction.runQuery(
    transaction.collections.sessions
      .where('groupId', '==', stored.group.id)
      .where('state', '==', 'capturing'),
  );
  return {
    ...stored,
    sessions: { ...stored.sessions, ...keyBy(capturing, ({ id }) => id) },
  };
}

function includeAttendance(
  stored: StoredState,
  sessionId: string,
  memberships: Membership[],
  checkIns: CheckIn[],
): StoredState {
  return {
    ...includeMemberships(stored, memberships),
    checkIns: { [sessionId]: keyBy(checkIns, ({ userId }) => userId) },
  };
}

async function includeCheckedInMembers(
  transaction: OptimisticTransaction,
  stored: StoredState,
  command: CommandOf<'addCheckIns'>,
): Promise<StoredState> {
  const { sessionId } = command;
  const memberships = await loadMembershipsByNumber(
    transaction,
    stored.group.id,
    command.checkIns.map(({ memberNumber }) => memberNumber),
  );
  const checkIns = await transaction.getDocuments(
    memberships.map(({ userId }) =>
      transaction.collections.checkIns.doc(
        getSessionMemberId(sessionId, userId),
      ),
    ),
  );
  return includeAttendance(stored, sessionId, memberships, checkIns);
}

async function includeAllMembers(
  transaction: OptimisticTransaction,
  stored: StoredState,
  sessionId: string,
): Promise<StoredState> {
  const [roster, checkIns] = await Promise.all([
    loadRoster(transaction, stored.group.id),
    transaction.runQuery(
      transaction.collections.checkIns.where('sessionId', '==', sessionId),
    ),
  ]);
  return includeAttendance(stored, sessionId, roster, checkIns);
}

/** Accepts only the current secret, because a former admin knows the earlier ones. */
async function verifySeal(
  transaction: OptimisticTransaction,
  groupId: string,
  sealedResult: string,
): Promise<void> {
  const { adminSecrets } = await loadGroupSecrets(transaction, groupId);
  const [{ key, version }] = adminSecrets;
  if (!hasValidSeal(sealedResult, key)) {
    throw new Refusal(
      'invalidSeal',
      `sealedResult does not match secret version ${version}`,
    );
  }
}

function isRoleChange({ type }: Command): boolean {
  return type === 'setRole' || type === 'removeMember' || type === 'leaveGroup';
}

/** Authorizes `command`, then adds to `named` whatever else applyCommand reads for it. */
export async function loadCommandScope(
  transaction: OptimisticTransaction,
  named: StoredState,
  command: Command,
  context: CommandContext,
): Promise<StoredState> {
  // authorizeCommand needs the admins to answer two who demote each other at once.
  const stored =
    isRoleChange(command) && context.actorId in named.memberships
      ? await includeAdmins(transaction, named)
      : named;
  authorizeCommand(stored, command, context.actorId);
  if (command.type === 'submitResult') {
    await verifySeal(transaction, stored.group.id, command.sealedResult);
  }
  switch (command.type) {
    case 'startRound':
      return includeCapturingSessions(transaction, stored);
    case 'addCheckIns':
      return includeCheckedInMembers(transaction, stored, command);
    case 'closeRound':
    case 'abandonRound':
    case 'submitResult': {
      // A dry run detects a refusal or an already closed round without reading the roster.
      const hasEffect = applyCommand(stored, command, context) !== stored;
      return hasEffect
        ? includeAllMembers(transaction, stored, command.sessionId)
        : stored;
    }
    default:
      return stored;
  }
}
