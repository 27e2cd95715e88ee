import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { WebSocketServer } from 'ws';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, If-None-Match',
  'Access-Control-Allow-Methods': '*',
};

async function createResponse(api, incomingMessage) {
  const { method, url, headers } = incomingMessage;
  const body = await buffer(incomingMessage);
  if (method === 'OPTIONS') return new Response(null, { status: 204 });
  if (method === 'PATCH' && url === '/switches') {
    return Response.json(Object.assign(api.switches, JSON.parse(body)));
  }
  const requestOptions = { method, headers, body: body.length > 0 ? body : undefined };
  return api.fetch(new Request(`http://127.0.0.1${url}`, requestOptions));
}

function subscribeSocket(api, socket, token) {
  function notifySocket(changedUser, changedToken) {
    const user = api.findUser(token);
    if (!user) socket.close(UNAUTHORIZED_CLOSE_CODE);
    else if (changedUser === user && changedToken !== token) socket.send('changed');
  }
  api.changeListeners.add(notifySocket);
  socket.on('close', () => api.changeListeners.delete(notifySocket));
  notifySocket(api.findUser(token));
}

/** Returns an HTTP server, not yet listening, for the result of `createMemoryApi`. */
export function createMemoryServer(api) {
  const server = createServer(async (incomingMessage, serverResponse) => {
    try {
      const response = await createResponse(api, incomingMessage);
      const headers = { ...CORS_HEADERS, ...Object.fromEntries(response.headers) };
      serverResponse.writeHead(response.status, headers);
      serverResponse.end(Buffer.from(await response.arrayBuffer()));
    } catch (error) {
      if (!api.switches.isOffline) console.error(error);
      serverResponse.destroy();
    }
  });

  const verifyClient = () => !api.switches.isOffline;
  new WebSocketServer({ server, path: '/sync/notifications', verifyClient }).on(
    'connection',
    (socket) => socket.once('message', (token) => subscribeSocket(api, socket, String(token))),
  );
  return server;
}
