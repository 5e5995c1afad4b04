import { readFile } from 'node:fs/promises';
import { deburr } from 'es-toolkit';
import type { BackendAddress } from '../emulators/address';
import { assertNoExternalRequest } from '../emulators/external-requests';
import type { RunningEmulators } from '../emulators/start-emulators';
import { listMail } from '../mail/inbox';
import { openGatewayLink } from '../network/gateway-link';
import type { LinkMode, NetworkLink } from '../network/network-link';
import {
  connectServer,
  createSignInGrant,
  planSessions,
  seedAccounts,
  seedAttendees,
  seedGroup,
  type GroupPlan,
  type SeededAccount,
  type SessionPlan,
} from '../seed';

export interface SessionSeed extends Omit<SessionPlan, 'isPresent'> {
  /** Makes the session closed, with every other attendee absent. */
  presentUserIds?: string[];
}

export interface GroupSeed extends Omit<GroupPlan, 'sessions'> {
  /** The sessions themselves, or how many to generate. */
  sessions?: SessionSeed[] | { closedCount: number; scheduledCount: number };
}

/** What the room page and the tests can ask of the Node process. Arguments travel as JSON. */
export type RoomApi = ReturnType<typeof createRoomApi>;

function createSessionPlans({ sessions = [] }: GroupSeed): SessionPlan[] {
  if (!Array.isArray(sessions)) {
    return planSessions(sessions.closedCount, sessions.scheduledCount);
  }
  return sessions.map(({ presentUserIds, ...plan }) => ({
    ...plan,
    isPresent:
      presentUserIds && (({ userId }) => presentUserIds.includes(userId)),
  }));
}

function createSeedApi(address: BackendAddress) {
  const server = connectServer(address);
  let domainCount = 0;
  return {
    /** Each call uses a new email domain, so it always creates new accounts. */
    seedAccounts(displayNames: string[]) {
      domainCount += 1;
      const people = displayNames.map(displayName => {
        const localPart = deburr(displayName).toLowerCase().replace(/ /g, '.');
        return { displayName, email: `${localPart}@room${domainCount}.test` };
      });
      return seedAccounts(server, people);
    },
    seedGroup: (seed: GroupSeed) =>
      seedGroup(server, { ...seed, sessions: createSessionPlans(seed) }),
    seedAttendees: (groupId: string, accounts: SeededAccount[]) =>
      seedAttendees(server, groupId, accounts),
    createSignInGrant: (userId: string) => createSignInGrant(server, userId),
  };
}

function createLinkApi(address: BackendAddress) {
  const links: NetworkLink[] = [];

  function getLink(linkIndex: number): NetworkLink {
    const link = links[linkIndex];
    if (!link) {
      throw new Error(`No link has linkIndex ${linkIndex}: reload the page`);
    }
    return link;
  }

  return {
    async openLink() {
      const link = await openGatewayLink(address);
      return { linkIndex: links.push(link) - 1, address: link.address };
    },
    setLinkMode: (linkIndex: number, mode: LinkMode) =>
      getLink(linkIndex).setMode(mode),
    dropNextReply: (linkIndex: number, requestText: string) =>
      getLink(linkIndex).dropNextReply(requestText),
    getDroppedReplyCount: (linkIndex: number) =>
      getLink(linkIndex).getDroppedReplyCount(),
    closeLink: (linkIndex: number) => getLink(linkIndex).close(),
  };
}

export function createRoomApi({ address, logPath }: RunningEmulators) {
  return {
    ...createSeedApi(address),
    ...createLinkApi(address),
    listMail: (recipient?: string) => listMail(address.inboxUrl, recipient),
    async assertNoExternalRequest() {
      assertNoExternalRequest(await readFile(logPath, 'utf8'));
    },
  };
}
