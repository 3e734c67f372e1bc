import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface LocalSmtpServer {
  url: string;
  close(): Promise<void>;
}

/**
 * Starts an SMTP server on a free loopback port. It accepts a mail once `onMail` has returned or
 * resolved, refuses it if `onMail` fails, and relays nothing.
 */
export async function startLocalSmtpServer(
  onMail: (mail: ParsedMail) => unknown,
): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error: Error) => console.error(`Local SMTP server: ${error.message}`));
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
