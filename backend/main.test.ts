import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import { startTestEndpoint, stopTestEndpoints } from '@/testing/feedbackEndpoint';

let workingDirectory: string;

/** Runs outside the project, so that a developer's own .env file is not loaded. */
function spawnBackend() {
  const tsxArguments = ['--tsconfig', resolve('tsconfig.json'), resolve('backend/main.ts')];
  return spawn(process.execPath, [require.resolve('tsx/cli'), ...tsxArguments], {
    cwd: workingDirectory,
    env: { NODE_ENV: 'test' },
  });
}

beforeEach(() => {
  workingDirectory = mkdtempSync(join(tmpdir(), 'musterhorn-backend-'));
});

afterEach(async () => {
  rmSync(workingDirectory, { recursive: true });
  await stopTestEndpoints();
});

it('refuses to start without its environment variables', async () => {
  const backend = spawnBackend();

  const [errorOutput, [exitCode]] = await Promise.all([
    text(backend.stderr),
    once(backend, 'exit'),
  ]);

  expect(errorOutput).toContain('SMTP_URL must be set');
  expect(exitCode).toBe(1);
});

it('starts from a .env file and exits with code 0 on SIGTERM', async () => {
  const { smtpServer, httpServer } = await startTestEndpoint();
  // Releases a port for the process.
  await httpServer.close();
  writeFileSync(
    join(workingDirectory, '.env'),
    `SMTP_URL=${smtpServer.url}
    FEEDBACK_FROM=app@sender.test
    FEEDBACK_TO=maintainers@recipient.test
    PORT=${httpServer.port}`,
  );
  const backend = spawnBackend();
  await once(backend.stdout, 'data');

  backend.kill('SIGTERM');

  expect(await once(backend, 'exit')).toEqual([0, null]);
});
