import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import pg from 'pg';

/** A TCP proxy that simulates outages without control over the PostgreSQL process. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();

  const server = createServer((client) => {
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    forwardSocket(client, upstream);
    forwardSocket(upstream, client);
  });

  function forwardSocket(source: Socket, target: Socket) {
    sockets.add(source);
    source.pipe(target);
    source.on('error', () => target.destroy());
    source.on('close', () => target.destroy());
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxyPort}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    /** Drops every connection and refuses new ones, as a stopped PostgreSQL does. */
    async stop() {
      const closed = once(server.close(), 'close');
      sockets.forEach((socket) => socket.destroy());
      await closed;
    },
    async restart() {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
    /** Keeps the current connections open and forwards nothing on them. */
    stallConnections() {
      sockets.forEach((socket) => socket.unpipe());
    },
  };
}
