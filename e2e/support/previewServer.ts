import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface PreviewServer {
  origin: string;
  close(): void;
}

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const directory = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';
  const server = createServer(sirv(directory, { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://127.0.0.1:${port}`, close: () => server.close() };
}
