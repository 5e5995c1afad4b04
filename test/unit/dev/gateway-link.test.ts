import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { openGatewayLink } from '../../../dev/network/gateway-link';

let server;
let link;
let receivedBodies;

beforeEach(async () => {
  receivedBodies = [];
  server = createServer(async (request, response) => {
    const body = await text(request);
    receivedBodies.push(body);
    response.write(`reply to ${body}`);
    if (body !== 'stream') {
      response.end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  link = await openGatewayLink({
    host: '127.0.0.1',
    authPort: port,
    firestorePort: port,
    functionsPort: port,
  });
});

afterEach(async () => {
  await link.close();
  server.closeAllConnections();
  server.close();
});

function sendRequest(body) {
  const { host, functionsPort } = link.address;
  const url = `http://${host}:${functionsPort}/demo-app/us-central1/runCommand`;
  return fetch(url, { method: 'POST', body });
}

async function fetchReply(body) {
  return (await sendRequest(body)).text();
}

test('an online link forwards a request and its reply', async () => {
  expect(await fetchReply('start')).toBe('reply to start');
});

test('an offline link fails a request before it reaches the server', async () => {
  await link.setMode('offline');

  await expect(fetchReply('start')).rejects.toThrow('fetch failed');
  expect(receivedBodies).toEqual([]);
});

test('going offline resets an open connection', async () => {
  const response = await sendRequest('stream');

  await link.setMode('offline');

  await expect(response.text()).rejects.toThrow('terminated');
});

test('a stalled link holds a request until it is online again', async () => {
  await link.setMode('stalled');
  const reply = fetchReply('start');
  await delay(200);
  expect(receivedBodies).toEqual([]);

  await link.setMode('online');

  expect(await reply).toBe('reply to start');
});

test('dropNextReply drops only the first matching reply, after the server handled the request', async () => {
  await link.dropNextReply('closeRound');

  expect(await fetchReply('startRound')).toBe('reply to startRound');
  await expect(fetchReply('closeRound')).rejects.toThrow('fetch failed');
  expect(await fetchReply('closeRound')).toBe('reply to closeRound');
  expect(receivedBodies).toEqual(['startRound', 'closeRound', 'closeRound']);
  expect(await link.getDroppedReplyCount()).toBe(1);
});
