import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';

import type { Passkeys, WebAuthnJson } from '../src/device/passkeys';

async function getCeremonyResponse(
  ceremony: Promise<object>,
): Promise<WebAuthnJson | null> {
  try {
    // WebAuthn requires `clientExtensionResults`; iOS omits it when empty.
    return { clientExtensionResults: {}, ...(await ceremony) };
  } catch (rejection) {
    // The library rejects with a plain object, not an Error.
    const { error: code, message } = rejection as PasskeyError;
    if (code === 'UserCancelled') {
      return null;
    }
    throw new Error(`Passkey ceremony failed with code ${code}: ${message}`);
  }
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    getCeremonyResponse(
      Passkey.create(options as unknown as PasskeyCreateRequest),
    ),
  getAssertion: options =>
    getCeremonyResponse(Passkey.get(options as unknown as PasskeyGetRequest)),
};
