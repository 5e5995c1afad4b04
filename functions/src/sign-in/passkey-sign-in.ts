import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import type {
  CallableRequest,
  PasskeyChallenge,
  SignInGrant,
} from '../../../src/domain/api';
import { Refusal } from '../../../src/domain/refusal';
import { parseInput } from '../parse-input';
import { consumeRateLimits, getPasskeySignInLimits } from '../rate-limits';
import type { AnonymousCaller, Server } from '../server';
import { runTransaction } from '../store/transaction';
import { createSignInGrant } from './grant';
import { assertionRequestSchema } from './passkey-schemas';
import {
  CHALLENGE_TTL_MS,
  consumeChallenge,
  getPasskeyReference,
  requireVerified,
  saveChallenge,
} from './passkey-store';

/** Lists no credentials: they are discoverable, so the authenticator names the account. */
export function handleStartPasskeySignIn(
  server: Server,
  caller: AnonymousCaller,
): Promise<PasskeyChallenge> {
  return runTransaction(server, async transaction => {
    await consumeRateLimits(
      server,
      transaction,
      getPasskeySignInLimits(caller),
    );
    const options = await generateAuthenticationOptions({
      rpID: server.relyingParty.id,
      timeout: CHALLENGE_TTL_MS,
      userVerification: 'required',
    });
    return saveChallenge(transaction, options, null);
  });
}

export async function handleFinishPasskeySignIn(
  server: Server,
  _caller: AnonymousCaller,
  request: CallableRequest<'finishPasskeySignIn'>,
): Promise<SignInGrant> {
  const { response } = parseInput(assertionRequestSchema, request);
  const reference = getPasskeyReference(server, response.id);
  const userId = await runTransaction(server, async transaction => {
    const passkey = await transaction.getDocument(reference);
    if (!passkey) {
      throw new Refusal('passkeyRejected', 'credential is not registered');
    }
    const { authenticationInfo } = await requireVerified(
      verifyAuthenticationResponse({
        response,
        expectedChallenge: await consumeChallenge(
          transaction,
          request.challengeId,
          null,
        ),
        expectedOrigin: server.relyingParty.origins,
        expectedRPID: server.relyingParty.id,
        credential: {
          id: passkey.credentialId,
          publicKey: isoBase64URL.toBuffer(passkey.publicKey),
          counter: passkey.signatureCount,
        },
      }),
    );
    transaction.setIfUnchanged(reference, {
      ...passkey,
      signatureCount: authenticationInfo.newCounter,
    });
    return passkey.userId;
  });
  return createSignInGrant(server, userId);
}
