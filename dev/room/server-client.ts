import type { RoomApi } from '../server/room-api';

/** Runs in Node and in a browser. */
export function createServerClient(roomUrl: string) {
  return async function callServer<Name extends keyof RoomApi>(
    methodName: Name,
    ...args: Parameters<RoomApi[Name]>
  ): Promise<Awaited<ReturnType<RoomApi[Name]>>> {
    const response = await fetch(`${roomUrl}/api/${methodName}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(args),
      // Links are closed while the page unloads.
      keepalive: methodName === 'closeLink',
    });
    const { result, error } = await response.json();
    if (!response.ok) {
      throw new Error(`${methodName} failed: ${error}`);
    }
    return result;
  };
}

export type ServerClient = ReturnType<typeof createServerClient>;
