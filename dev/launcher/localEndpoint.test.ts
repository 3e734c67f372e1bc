import type { RunningServer } from '@/backend/httpServer';

import { formatMail } from './formatMail';
import { startLocalEndpoint } from './localEndpoint';

let endpoint: RunningServer;
let printedMail: string;

beforeEach(async () => {
  endpoint = await startLocalEndpoint(0, (mail) => (printedMail = formatMail(mail)), '127.0.0.1');
});

afterEach(() => endpoint.close());

it('prints the text of each mail', async () => {
  await fetch(`http://127.0.0.1:${endpoint.port}/feedback`, {
    method: 'POST',
    body: JSON.stringify({ category: 'question', message: 'Où est le caudillo ?' }),
  });

  expect(printedMail).toContain('\n\nOù est le caudillo ?\n');
});

it("allows the browser preview's preflight request", async () => {
  const response = await fetch(`http://127.0.0.1:${endpoint.port}/feedback`, {
    method: 'OPTIONS',
    headers: { 'Access-Control-Request-Headers': 'idempotency-key' },
  });

  expect(response.headers.get('Access-Control-Allow-Headers')).toBe('idempotency-key');
});

it('names the port when it is in use', async () => {
  await expect(startLocalEndpoint(endpoint.port, jest.fn(), '127.0.0.1')).rejects.toThrow(
    `Cannot start the feedback endpoint: port ${endpoint.port} is already in use.`,
  );
});
