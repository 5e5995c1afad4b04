import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { DEV_RELYING_PARTY } from '../../../dev/emulators/server-settings';
import type { PasskeyChallenge } from '../../../src/domain/api';

const FLAG_USER_PRESENT = 0x01;
const FLAG_USER_VERIFIED = 0x04;
const FLAG_ATTESTED_DATA = 0x40;
const AAGUID_BYTES = 16;

function computeSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

/** A WebAuthn authenticator with one ES256 credential. Tests alter its public fields. */
export class SoftwareAuthenticator {
  origin = DEV_RELYING_PARTY.origins[0];
  relyingPartyId = DEV_RELYING_PARTY.id;
  isUserVerified = true;
  signatureCount = 0;
  credentialId = randomBytes(16);
  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  /** Returns the request for finishPasskeyRegistration. */
  createCredential({ challengeId, options }: PasskeyChallenge) {
    const authData = Buffer.concat([
      this.encodeAuthenticatorData(FLAG_ATTESTED_DATA),
      Buffer.alloc(AAGUID_BYTES),
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      this.encodePublicKey(),
    ]);
    const attestation = isoCBOR.encode(
      new Map<string, string | Buffer | Map<string, string>>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authData],
      ]),
    );
    const clientData = this.encodeClientData(
      'webauthn.create',
      options.challenge,
    );
    return this.createRequest(challengeId, {
      clientDataJSON: clientData.toString('base64url'),
      attestationObject: Buffer.from(attestation).toString('base64url'),
    });
  }

  /** Returns the request for finishPasskeySignIn. */
  getAssertion({ challengeId, options }: PasskeyChallenge) {
    const authenticatorData = this.encodeAuthenticatorData(0);
    const clientData = this.encodeClientData('webauthn.get', options.challenge);
    const message = Buffer.concat([
      authenticatorData,
      computeSha256(clientData),
    ]);
    return this.createRequest(challengeId, {
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign('sha256', message, this.keyPair.privateKey).toString(
        'base64url',
      ),
    });
  }

  private createRequest(challengeId: string, response: Record<string, string>) {
    const id = this.credentialId.toString('base64url');
    return {
      challengeId,
      response: { id, rawId: id, type: 'public-key', response },
    };
  }

  private encodeClientData(type: string, challenge: unknown): Buffer {
    return Buffer.from(
      JSON.stringify({ type, challenge, origin: this.origin }),
    );
  }

  private encodeAuthenticatorData(extraFlags: number): Buffer {
    const flags =
      FLAG_USER_PRESENT +
      (this.isUserVerified ? FLAG_USER_VERIFIED : 0) +
      extraFlags;
    const counter = Buffer.alloc(4);
    counter.writeUInt32BE(this.signatureCount);
    return Buffer.concat([
      computeSha256(this.relyingPartyId),
      Buffer.from([flags]),
      counter,
    ]);
  }

  private encodePublicKey(): Uint8Array {
    const { x = '', y = '' } = this.keyPair.publicKey.export({ format: 'jwk' });
    // A COSE key (RFC 9053): type EC2, algorithm ES256, curve P-256, x, y.
    return isoCBOR.encode(
      new Map<number, number | Buffer>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]),
    );
  }
}
