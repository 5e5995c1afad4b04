// Fixed replies for the requests between sign-in and an admin's first group.
import { Buffer } from 'node:buffer';

const mockEmptySnapshot = {
  metadata: { fromCache: false, hasPendingWrites: false },
  exists: () => false,
  docChanges: () => [],
};

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot(_query, _options, onNext) {
    const timeoutId = setTimeout(() => onNext(mockEmptySnapshot));
    return () => clearTimeout(timeoutId);
  },
}));

export const ADMIN = {
  userId: 'a'.repeat(28),
  email: 'ada@rollwave.test',
  displayName: 'Ada',
};

const CREATED_AT = Date.UTC(2020, 0, 1);

function createIdToken() {
  const claims = JSON.stringify({ sub: ADMIN.userId });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

function createGroupChanges({ groupId, details }) {
  const group = {
    ...details,
    id: groupId,
    joinCode: 'ABC234',
    creatorId: ADMIN.userId,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deleted: false,
    secretVersion: 1,
  };
  const membership = {
    id: `${groupId}_${ADMIN.userId}`,
    groupId,
    userId: ADMIN.userId,
    displayName: ADMIN.displayName,
    role: 'admin',
    roleHistory: [{ at: CREATED_AT, role: 'admin' }],
    kind: 'account',
    active: true,
    joinedAt: CREATED_AT,
    updatedAt: CREATED_AT,
    memberNumber: 0,
    keyGeneration: 0,
    countedGeneration: 0,
    canScan: true,
  };
  return { group, memberships: [membership], sessions: [], sheets: [] };
}

function createAdminKeys(groupId: string) {
  return {
    groupId,
    groupKey: '11'.repeat(16),
    memberNumber: 0,
    generation: 0,
    secretVersion: 1,
    memberKeys: [],
    adminSecrets: [{ version: 1, key: '22'.repeat(32) }],
  };
}

/** Every other request fails as it would offline. */
export function installMockServer() {
  const groupIds: string[] = [];
  const wrapCallableResult = result => ({
    result: { result, serverTime: Date.now() },
  });
  const handlersByEndpoint = {
    'accounts:signInWithCustomToken': () => ({
      idToken: createIdToken(),
      refreshToken: 'refresh-token',
      expiresIn: '3600',
    }),
    'accounts:lookup': () => ({ users: [{ localId: ADMIN.userId }] }),
    requestCode: () => wrapCallableResult(null),
    verifyCode: () => wrapCallableResult({ ...ADMIN, token: 'custom-token' }),
    fetchKeys: () =>
      wrapCallableResult({
        isCountedPhone: true,
        groups: groupIds.map(createAdminKeys),
      }),
    createGroup: ({ data }) => {
      groupIds.push(data.groupId);
      return wrapCallableResult(createGroupChanges(data));
    },
  };

  jest.mocked(fetch).mockImplementation(async (url, { body }) => {
    const endpoint = new URL(url).pathname.split('/').pop();
    const handleRequest = handlersByEndpoint[endpoint];
    if (!handleRequest) {
      throw new TypeError('Network request failed');
    }
    const reply = handleRequest(JSON.parse(body));
    return { ok: true, status: 200, json: async () => reply };
  });
}
