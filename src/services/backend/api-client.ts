import type { HeadlessDevice } from '../../device/device';
import type {
  CallableName,
  CallableRequest,
  CallableResults,
} from '../../domain/api';
import { Refusal } from '../../domain/refusal';
import { ConnectionError } from '../errors';
import type { ServerClock } from '../time/server-clock';
import { applyTimeout } from '../time/timeout';
import type { Backend } from './backend';

// Our own timer, because a callable's timeout does not cover the token refresh before it.
const REQUEST_TIMEOUT_MS = 20_000;

/** Every method rejects with either a Refusal or a ConnectionError. */
export interface ApiClient {
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResults[Name]>;
  /** Runs any other request to the server under the same timeout. */
  runRequest<Value>(sendRequest: () => Promise<Value>): Promise<Value>;
}

export function createApiClient(
  device: HeadlessDevice,
  backend: Backend,
  clock: ServerClock,
): ApiClient {
  async function runRequest<Value>(sendRequest: () => Promise<Value>) {
    if (!device.connectivity.isConnected()) {
      throw new ConnectionError('The OS reports no network');
    }
    try {
      return await applyTimeout(
        sendRequest(),
        REQUEST_TIMEOUT_MS,
        device.clock,
      );
    } catch (error) {
      throw error instanceof Refusal ? error : new ConnectionError(`${error}`);
    }
  }

  return {
    runRequest,
    async call(name, request) {
      const steadySentAt = clock.getSteadyTime();
      const reply = await runRequest(() => backend.call(name, request));
      clock.recordReply(reply.serverTime, steadySentAt);
      return reply.result;
    },
  };
}
