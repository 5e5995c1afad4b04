/** WebAuthn options or a response in their standard JSON form; only the server reads it. */
export type WebAuthnJson = Record<string, unknown>;

/** Both ceremonies resolve to null when the user cancels, and reject on any other failure. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getAssertion(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
