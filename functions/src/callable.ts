import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest as HttpsCall,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import {
  REQUEST_SCHEMAS,
  type CallableName,
  type CallableReply,
  type CallableRequest,
  type CallableResults,
} from '../../src/domain/api';
import { Refusal, type RefusalCode } from '../../src/domain/refusal';
import { parseInput } from './parse-input';
import type { AnonymousCaller, Caller, Server } from './server';

/** About twice the largest valid request, a closeRound with 2,000 check-ins. */
export const MAX_REQUEST_BYTES = 512 * 1024;

const ERROR_CODES: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  invalidRequest: 'invalid-argument',
  forbidden: 'permission-denied',
  notMember: 'permission-denied',
  notAdmin: 'permission-denied',
  rateLimited: 'resource-exhausted',
};

type Handler<Name extends CallableName, Identity> = (
  server: Server,
  caller: Identity,
  request: CallableRequest<Name>,
) => Promise<CallableResults[Name]>;

export function allowAnonymous({ rawRequest }: HttpsCall): AnonymousCaller {
  // Google's front end writes the last entry; a client can forge any earlier one.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1);
  return { ipAddress: forwardedAddress?.trim() ?? 'unknown' };
}

/** Throws no Refusal: a phone whose token refresh failed must retry, not roll back. */
export function requireSignIn(call: HttpsCall): Caller {
  if (!call.auth) {
    throw new HttpsError('unauthenticated', 'The request has no ID token');
  }
  return { ...allowAnonymous(call), userId: call.auth.uid };
}

function parseRequest<Name extends CallableName>(
  name: Name,
  call: HttpsCall,
): CallableRequest<Name> {
  const byteCount = call.rawRequest.rawBody.length;
  if (byteCount > MAX_REQUEST_BYTES) {
    throw new Refusal(
      'invalidRequest',
      `request: ${byteCount} bytes exceeds the limit of ${MAX_REQUEST_BYTES}`,
    );
  }
  const request = parseInput<unknown>(REQUEST_SCHEMAS[name], call.data);
  return request as CallableRequest<Name>;
}

function convertRefusal({ code, message }: Refusal): HttpsError {
  const errorCode = ERROR_CODES[code] ?? 'failed-precondition';
  return new HttpsError(errorCode, message, { refusal: code });
}

export function createCallableFactory(getServer: () => Server) {
  return function defineCallable<Name extends CallableName, Identity>(
    name: Name,
    identifyCaller: (call: HttpsCall) => Identity,
    handleRequest: Handler<Name, Identity>,
    options: CallableOptions = {},
  ) {
    return onCall(options, async (call): Promise<CallableReply<Name>> => {
      const server = getServer();
      const caller = identifyCaller(call);
      try {
        const request = parseRequest(name, call);
        const result = await handleRequest(server, caller, request);
        return { result, serverTime: server.getTime() };
      } catch (error) {
        throw error instanceof Refusal ? convertRefusal(error) : error;
      }
    });
  };
}
