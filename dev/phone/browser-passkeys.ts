import type { Passkeys, WebAuthnJson } from '../../src/device/passkeys';

async function getCredentialJson(
  ceremony: Promise<Credential | null>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = (await ceremony) as PublicKeyCredential;
    return credential.toJSON();
  } catch (error) {
    // WebAuthn reports a cancelled ceremony as NotAllowedError.
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

export const browserPasskeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: options =>
    getCredentialJson(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
          options as unknown as PublicKeyCredentialCreationOptionsJSON,
        ),
      }),
    ),
  getAssertion: options =>
    getCredentialJson(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
          options as unknown as PublicKeyCredentialRequestOptionsJSON,
        ),
      }),
    ),
};
