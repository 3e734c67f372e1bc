import { createTransport } from 'nodemailer';

import type { FeedbackCategory, FeedbackRequest } from '@/logic/feedback/types';

import type { BackendConfig } from './config';

/** Resolves once the SMTP server has accepted the mail. */
export type SendFeedbackMail = (request: FeedbackRequest, messageId: string) => Promise<void>;

const SMTP_TIMEOUT_MS = 7000;

const SUBJECTS: Record<FeedbackCategory, string> = {
  question: '[Musterhorn] Question',
  bug: '[Musterhorn] Bug report',
};

function formatMailText({ message, diagnostics }: FeedbackRequest): string {
  if (!diagnostics) return message;
  return [
    message,
    '',
    '---',
    `App version: ${diagnostics.appVersion}`,
    `Edition: ${diagnostics.edition}`,
    `System: ${diagnostics.operatingSystem}`,
  ].join('\n');
}

export function createFeedbackMailer(config: BackendConfig): SendFeedbackMail {
  const transport = createTransport({
    url: config.smtpUrl,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const senderDomain = config.senderAddress.split('@')[1];

  return async (request, messageId) => {
    await transport.sendMail({
      from: config.senderAddress,
      to: config.recipientAddress,
      replyTo: request.replyTo ?? undefined,
      subject: SUBJECTS[request.category],
      text: formatMailText(request),
      // A retry has the same Message-ID, so that the mailbox can drop the duplicate.
      messageId: `<${messageId}@${senderDomain}>`,
      signal: AbortSignal.timeout(SMTP_TIMEOUT_MS),
    });
  };
}
