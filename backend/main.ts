import { existsSync } from 'node:fs';

import { parseBackendConfig } from './config';
import { createFeedbackApp } from './feedbackApp';
import { startHttpServer } from './httpServer';

function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runBackend(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const config = parseBackendConfig(process.env);
  const server = await startHttpServer(createFeedbackApp(config), config.port);
  const stopSignal = waitForStopSignal();
  console.log(`Feedback endpoint listening on port ${server.port}`);
  await stopSignal;
  await server.close();
}

runBackend().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
