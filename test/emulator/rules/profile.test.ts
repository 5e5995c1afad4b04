import { deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';
import { seedAccounts } from '../../../dev/seed';
import { displayNameSchema } from '../../../src/domain/inputs';
import {
  connectClient,
  disconnectClients,
  isAllowed,
} from '../../support/backend/client-firestore';
import {
  connectTestServer,
  createRandomId,
} from '../../support/backend/fixtures';

const server = connectTestServer();

afterAll(disconnectClients);

async function isUpdateAllowed(fields, storedName = 'Ada') {
  const email = `${createRandomId()}@rollwave.test`;
  const [{ userId }] = await seedAccounts(server, [
    { email, displayName: storedName },
  ]);
  return isAllowed(
    updateDoc(doc(connectClient(userId), 'users', userId), fields),
  );
}

test.each([
  ['one character', 'A', true],
  ['accents and CJK', 'Zoë 李明', true],
  ['60 characters', 'a'.repeat(60), true],
  ['60 astral characters', '😀'.repeat(60), true],
  ['61 characters', 'a'.repeat(61), false],
  ['61 astral characters', '😀'.repeat(61), false],
  ['no characters', '', false],
  ['only spaces', '   ', false],
  ['only Unicode spaces', '\u00a0\u2003\u3000\ufeff\v', false],
  ['only invisible characters', '\u00ad\u200b\u2060', false],
  ['a number', 7, false],
])(
  'the rules and displayNameSchema agree on %s',
  async (_, displayName, expected) => {
    expect(displayNameSchema.safeParse(displayName).success).toBe(expected);
    expect(await isUpdateAllowed({ displayName })).toBe(expected);
  },
);

test.each([
  ['a line break in displayName', { displayName: 'Ada\nLovelace' }],
  ['a deleted displayName', { displayName: deleteField() }],
  ['an oversized pushToken', { pushToken: 'a'.repeat(4097) }],
  ['a numeric pushToken', { pushToken: 7 }],
  ['a deleted pushToken', { pushToken: deleteField() }],
  ['a changed createdAt', { createdAt: 0 }],
  ['an unknown field', { role: 'admin' }],
])('an update with %s is denied', async (_, fields) => {
  expect(await isUpdateAllowed(fields)).toBe(false);
});

test.each(['token', null])(
  'pushToken can be set to %j before a name is chosen',
  async pushToken => {
    expect(await isUpdateAllowed({ pushToken }, '')).toBe(true);
  },
);

test('a user without a profile cannot create one', async () => {
  const userId = createRandomId();
  const user = {
    id: userId,
    displayName: 'Ada',
    createdAt: 0,
    pushToken: null,
  };

  const request = setDoc(doc(connectClient(userId), 'users', userId), user);

  expect(await isAllowed(request)).toBe(false);
});
