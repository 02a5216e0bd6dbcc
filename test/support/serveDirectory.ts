import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv, { type Options } from 'sirv';

/** Serves `directory` on a free loopback port. By default nothing is cached, so its contents may change. */
export async function serveDirectory(directory: string, options: Options = { dev: true }) {
  const server = createServer(sirv(directory, { ...options, single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
