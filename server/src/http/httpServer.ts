import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { SECOND_MS } from '../clock.js';
import type { MessageClasses } from './messageClasses.js';
import { StartupError } from '../startupError.js';

const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host: string | undefined,
  messageClasses?: MessageClasses,
): Promise<RunningServer> {
  const server = createServer(
    {
      ...messageClasses,
      headersTimeout: 10 * SECOND_MS,
      requestTimeout: 15 * SECOND_MS,
      connectionsCheckingInterval: 5 * SECOND_MS,
      // Above the usual 60 s of a load balancer, so that it never reuses a closing connection.
      keepAliveTimeout: 65 * SECOND_MS,
    },
    listener,
  );
  // Ends a download whose client has stopped reading.
  server.setTimeout(60 * SECOND_MS);

  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new StartupError(`Cannot listen on PORT ${port}`, error);
  });
  return { port: (server.address() as AddressInfo).port, close: () => drainServer(server) };
}

async function drainServer(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
