import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createHttpApi } from '@/services/api/httpApi';
import { createTokenStore } from '@/services/tokenStore/tokenStore';
import { createFakeSecureStore, createMemoryRecordStore } from '@dev/fakeRecordStores';

export const OLD_TOKENS = { accessToken: 'old-access', refreshToken: 'old-refresh' };

let server;

export function replyWith(status, body?) {
  return (response) => response.writeHead(status).end(body && JSON.stringify(body));
}

export function dropConnection(response) {
  response.destroy();
}

/** `routes` lists each path's replies in order. The last one repeats. */
export async function startServer(routes) {
  const requests = [];
  server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push({ path: request.url, body: body && JSON.parse(body) });
    const replies = routes[request.url];
    const reply = replies.length > 1 ? replies.shift() : replies[0];
    reply(response, request);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const secureStore = createFakeSecureStore(createMemoryRecordStore());
  const tokenStore = createTokenStore(secureStore);
  tokenStore.set(OLD_TOKENS);
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const api = createHttpApi(baseUrl, tokenStore, secureStore);
  return { api, baseUrl, requests, secureStore, tokenStore };
}

export function stopServer() {
  server.closeAllConnections();
  server.close();
}
