import { parseBackendConfig } from './config';

const ENVIRONMENT = {
  SMTP_URL: 'smtps://user:secret@smtp.test:465',
  FEEDBACK_FROM: 'app@musterhorn.test',
  FEEDBACK_TO: 'maintainers@musterhorn.test',
};

it('defaults to port 8787 and no trusted proxy', () => {
  expect(parseBackendConfig(ENVIRONMENT)).toEqual({
    smtpUrl: 'smtps://user:secret@smtp.test:465',
    senderAddress: 'app@musterhorn.test',
    recipientAddress: 'maintainers@musterhorn.test',
    port: 8787,
    trustedProxyCount: 0,
  });
});

it.each([
  ['SMTP_URL', undefined, 'SMTP_URL must be set to an smtp:// or smtps:// URL'],
  ['SMTP_URL', 'https://smtp.test', 'SMTP_URL must be set to an smtp:// or smtps:// URL'],
  ['SMTP_URL', 'smtp://', 'SMTP_URL must be set to an smtp:// or smtps:// URL'],
  ['FEEDBACK_FROM', '', 'FEEDBACK_FROM must be set to one e-mail address'],
  ['FEEDBACK_TO', undefined, 'FEEDBACK_TO must be set to one e-mail address'],
  ['PORT', '70000', 'PORT must be an integer from 1 to 65535'],
  ['TRUSTED_PROXY_COUNT', 'true', 'TRUSTED_PROXY_COUNT must be a non-negative integer'],
])('rejects %s=%s', (name, value, expectedMessage) => {
  expect(() => parseBackendConfig({ ...ENVIRONMENT, [name]: value })).toThrow(expectedMessage);
});

it('keeps the password out of the error', () => {
  const environment = { ...ENVIRONMENT, SMTP_URL: 'imap://user:secret@smtp.test' };

  expect(() => parseBackendConfig(environment)).toThrow(/^(?!.*secret)/s);
});
