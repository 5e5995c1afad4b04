import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import type { RoomApi } from './room-api';

async function callMethod(api: RoomApi, request: IncomingMessage) {
  const methodName = request.url?.slice(1) ?? '';
  // This content type makes another site's request need a CORS preflight, which fails.
  if (request.headers['content-type'] !== 'application/json') {
    throw new Error('Content-Type must be application/json');
  }
  if (!Object.hasOwn(api, methodName)) {
    throw new Error(`Unknown method "${methodName}"`);
  }
  const method = api[methodName as keyof RoomApi];
  return Reflect.apply(method, api, (await json(request)) as unknown[]);
}

/** Serves each method of the API at POST /api/METHOD, with its arguments as the body. */
export function createApiPlugin(pendingApi: Promise<RoomApi>): Plugin {
  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    response.setHeader('Content-Type', 'application/json');
    try {
      const result = await callMethod(await pendingApi, request);
      response.end(JSON.stringify({ result }));
    } catch (error) {
      response.statusCode = 500;
      response.end(JSON.stringify({ error: String(error) }));
    }
  }

  function addMiddleware({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use('/api', handleRequest);
  }

  return {
    name: 'room-api',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
