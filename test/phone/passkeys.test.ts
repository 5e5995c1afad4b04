import { NativeModules } from 'react-native';

import { passkeys } from '../../native/passkeys';

const { Passkey } = NativeModules;

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };

test('adds the clientExtensionResults that iOS omits', async () => {
  Passkey.create.mockResolvedValue({ id: 'credential-1' });

  expect(await passkeys.createCredential(OPTIONS)).toEqual({
    id: 'credential-1',
    clientExtensionResults: {},
  });
});

test('resolves to null when the user cancels', async () => {
  Passkey.get.mockRejectedValue({ code: 'UserCancelled' });

  expect(await passkeys.getAssertion(OPTIONS)).toBeNull();
});

test('rejects with an Error that names any other code', async () => {
  Passkey.get.mockRejectedValue({ code: 'BadConfiguration' });

  await expect(passkeys.getAssertion(OPTIONS)).rejects.toThrow(
    'BadConfiguration',
  );
});
