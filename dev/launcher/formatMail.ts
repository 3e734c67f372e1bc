import type { ParsedMail } from 'mailparser';

const SEPARATOR = '─'.repeat(60);

export function formatMail(mail: ParsedMail): string {
  return [
    SEPARATOR,
    `Subject:    ${mail.subject}`,
    `Reply-To:   ${mail.replyTo?.text ?? '(none)'}`,
    `Message-ID: ${mail.messageId}`,
    '',
    mail.text?.trimEnd(),
    SEPARATOR,
  ].join('\n');
}
