import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { isoBase64URL, isoUint8Array } from '@simplewebauthn/server/helpers';
import type {
  CallableRequest,
  PasskeyChallenge,
} from '../../../src/domain/api';
import { Refusal } from '../../../src/domain/refusal';
import {
  loadDisplayName,
  requireAccount,
  saveAccount,
} from '../accounts/account-store';
import { parseInput } from '../parse-input';
import {
  consumeRateLimits,
  getPasskeyRegistrationLimits,
} from '../rate-limits';
import type { Caller, Server } from '../server';
import { runTransaction } from '../store/transaction';
import { registrationRequestSchema } from './passkey-schemas';
import {
  CHALLENGE_TTL_MS,
  consumeChallenge,
  getPasskeyReference,
  loadPasskeys,
  requireVerified,
  saveChallenge,
} from './passkey-store';

export function handleStartPasskeyRegistration(
  server: Server,
  caller: Caller,
): Promise<PasskeyChallenge> {
  const { userId } = caller;
  return runTransaction(server, async transaction => {
    const { email } = await requireAccount(transaction, userId);
    const [displayName, passkeys] = await Promise.all([
      loadDisplayName(transaction, userId),
      loadPasskeys(transaction, userId),
      consumeRateLimits(
        server,
        transaction,
        getPasskeyRegistrationLimits(caller),
      ),
    ]);
    const options = await generateRegistrationOptions({
      rpName: 'Rollwave',
      rpID: server.relyingParty.id,
      userID: isoUint8Array.fromUTF8String(userId),
      userName: email,
      userDisplayName: displayName,
      timeout: CHALLENGE_TTL_MS,
      excludeCredentials: passkeys.map(({ credentialId }) => ({
        id: credentialId,
      })),
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
    });
    return saveChallenge(transaction, options, userId);
  });
}

export async function handleFinishPasskeyRegistration(
  server: Server,
  { userId }: Caller,
  request: CallableRequest<'finishPasskeyRegistration'>,
): Promise<null> {
  const { response } = parseInput(registrationRequestSchema, request);
  await runTransaction(server, async transaction => {
    const account = await requireAccount(transaction, userId);
    const { registrationInfo } = await requireVerified(
      verifyRegistrationResponse({
        response,
        expectedChallenge: await consumeChallenge(
          transaction,
          request.challengeId,
          userId,
        ),
        expectedOrigin: server.relyingParty.origins,
        expectedRPID: server.relyingParty.id,
      }),
    );
    const { id, publicKey, counter } = registrationInfo.credential;
    const reference = getPasskeyReference(server, id);
    if (await transaction.getDocument(reference)) {
      throw new Refusal('passkeyRejected', 'credential is already registered');
    }
    saveAccount(transaction, account);
    transaction.setIfUnchanged(reference, {
      userId,
      credentialId: id,
      publicKey: isoBase64URL.fromBuffer(publicKey),
      signatureCount: counter,
    });
  });
  return null;
}
