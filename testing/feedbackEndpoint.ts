import type { ParsedMail } from 'mailparser';

import { createFeedbackApp } from '@/backend/feedbackApp';
import { startHttpServer, type RunningServer } from '@/backend/httpServer';
import { startLocalSmtpServer, type LocalSmtpServer } from '@/dev/launcher/localSmtpServer';

export interface TestEndpoint {
  origin: string;
  mails: ParsedMail[];
  httpServer: RunningServer;
  smtpServer: LocalSmtpServer;
}

interface TestEndpointOptions {
  trustedProxyCount?: number;
  /** The SMTP server accepts a mail when this resolves, and refuses it when this rejects. */
  acceptMail?: () => Promise<void>;
}

const runningEndpoints: TestEndpoint[] = [];

/** Starts the real endpoint and a real SMTP server, both on free loopback ports. */
export async function startTestEndpoint(options: TestEndpointOptions = {}): Promise<TestEndpoint> {
  const mails: ParsedMail[] = [];
  const smtpServer = await startLocalSmtpServer(async (mail) => {
    await options.acceptMail?.();
    mails.push(mail);
  });
  const app = createFeedbackApp({
    smtpUrl: smtpServer.url,
    senderAddress: 'app@sender.test',
    recipientAddress: 'maintainers@recipient.test',
    port: 0,
    trustedProxyCount: options.trustedProxyCount ?? 0,
  });
  const httpServer = await startHttpServer(app, 0, '127.0.0.1');
  const endpoint = { origin: `http://127.0.0.1:${httpServer.port}`, mails, httpServer, smtpServer };
  runningEndpoints.push(endpoint);
  return endpoint;
}

export async function stopTestEndpoints(): Promise<void> {
  for (const { httpServer, smtpServer } of runningEndpoints.splice(0)) {
    await httpServer.close();
    await smtpServer.close();
  }
}
