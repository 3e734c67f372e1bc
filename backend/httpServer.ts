import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

export interface RunningServer {
  port: number;
  /** Refuses new connections and resolves once the open ones have ended. */
  close(): Promise<void>;
}

/** Below the app's request timeout, so that the app does not give up on a delivered message. */
export const RESPONSE_TIMEOUT_MS = 7500;

async function closeServer(server: Server): Promise<void> {
  // A client that never completes its request would otherwise block the shutdown.
  const timer = setTimeout(() => server.closeAllConnections(), RESPONSE_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timer);
}

/** Listens on every interface unless `host` is given. A `port` of 0 selects a free port. */
export async function startHttpServer(
  app: Hono,
  port: number,
  host?: string,
): Promise<RunningServer> {
  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Cannot start the feedback endpoint: port ${port} is already in use.`);
  });
  return { port: (server.address() as AddressInfo).port, close: () => closeServer(server) };
}
