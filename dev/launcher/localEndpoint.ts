import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { ParsedMail } from 'mailparser';

import { createFeedbackApp } from '@/backend/feedbackApp';
import { startHttpServer, type RunningServer } from '@/backend/httpServer';

import { startLocalSmtpServer } from './localSmtpServer';

/** Starts the production endpoint in front of a local SMTP server that calls `onMail`. */
export async function startLocalEndpoint(
  port: number,
  onMail: (mail: ParsedMail) => unknown,
  host?: string,
): Promise<RunningServer> {
  const smtpServer = await startLocalSmtpServer(onMail);
  const feedbackApp = createFeedbackApp({
    smtpUrl: smtpServer.url,
    senderAddress: 'app@musterhorn.test',
    recipientAddress: 'maintainers@musterhorn.test',
    trustedProxyCount: 0,
    port,
  });
  // Only the browser preview needs CORS; a phone does not.
  const app = new Hono().use(cors()).route('/', feedbackApp);
  try {
    const httpServer = await startHttpServer(app, port, host);
    return { port: httpServer.port, close: () => httpServer.close().then(smtpServer.close) };
  } catch (error) {
    await smtpServer.close();
    throw error;
  }
}
