import { getAuthUrl, getCallableUrl } from './address';
import { readBackendAddress } from './environment';
import { postJson } from './http';
import type { CallableName, CallableReply } from '../../src/domain/api';

/** The body of the callable protocol, which has exactly one of the two fields. */
export interface CallableResponse<Name extends CallableName> {
  result: CallableReply<Name>;
  error?: { status: string; message: string; details?: { refusal: string } };
}

/** Calls a function in the emulator over HTTP; signed out if `idToken` is undefined. */
export function callFunction<Name extends CallableName>(
  name: Name,
  data: unknown,
  idToken?: string,
): Promise<CallableResponse<Name>> {
  return postJson(
    getCallableUrl(readBackendAddress(), name),
    { data },
    idToken,
  );
}

/** Returns 'ok', the refusal code, or the status of an error that is no refusal. */
export function getResponseOutcome({
  error,
}: CallableResponse<CallableName>): string {
  return error?.details?.refusal ?? error?.status ?? 'ok';
}

export async function exchangeCustomToken(token: string): Promise<string> {
  const { idToken } = await postJson<{ idToken: string }>(
    getAuthUrl(readBackendAddress(), 'signInWithCustomToken'),
    { token, returnSecureToken: true },
  );
  return idToken;
}
