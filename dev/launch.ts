import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { DEFAULT_PORT } from '@/backend/config';

import { formatMail } from './launcher/formatMail';
import { startLocalEndpoint } from './launcher/localEndpoint';

/** Runs `expo start dev` until it exits or this process is stopped; resolves to its exit code. */
async function runExpo(expoArguments: string[]): Promise<number> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', ...expoArguments],
    {
      stdio: 'inherit',
      env: {
        // Stops the CLI from calling Expo's servers, so that it starts without a network.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Without a terminal, skips the DevTools download and the Bonjour advertisement.
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        ...process.env,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  return expo.killed ? 0 : (expo.exitCode ?? 1);
}

async function launchServers(): Promise<void> {
  const endpoint = await startLocalEndpoint(DEFAULT_PORT, (mail) => console.log(formatMail(mail)));
  console.log(
    `Feedback endpoint: http://localhost:${endpoint.port}/feedback (mail is printed here)`,
  );
  try {
    process.exitCode = await runExpo(process.argv.slice(2));
  } finally {
    await endpoint.close();
  }
}

launchServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
