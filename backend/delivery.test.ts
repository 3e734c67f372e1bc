import type { FeedbackMessage } from '@/logic/feedback/types';
import { createHttpFeedbackClient } from '@/services/httpFeedbackClient';
import { buildFeedbackMessage } from '@/testing/feedbackBuilders';
import {
  startTestEndpoint,
  stopTestEndpoints,
  type TestEndpoint,
} from '@/testing/feedbackEndpoint';

function sendMessage(endpoint: TestEndpoint, overrides: Partial<FeedbackMessage> = {}) {
  const client = createHttpFeedbackClient(`${endpoint.origin}/feedback`);
  return client.sendMessage(buildFeedbackMessage(overrides));
}

async function deliverMail(overrides: Partial<FeedbackMessage>) {
  const endpoint = await startTestEndpoint();
  expect(await sendMessage(endpoint, overrides)).toBe('accepted');
  return endpoint.mails[0];
}

afterEach(stopTestEndpoints);

describe("the app's client, the endpoint and an SMTP server", () => {
  it('deliver accents and emoji intact', async () => {
    const mail = await deliverMail({ body: 'L’épée coûte 5 pts 🐗\n¿Y el cañón?' });

    expect(mail?.text).toBe('L’épée coûte 5 pts 🐗\n¿Y el cañón?\n');
  });

  it('address the mail as configured, with a fixed subject', async () => {
    expect(await deliverMail({ category: 'question' })).toMatchObject({
      from: { text: 'app@sender.test' },
      to: { text: 'maintainers@recipient.test' },
      subject: '[Musterhorn] Question',
    });
  });

  it('set Reply-To to the reply address', async () => {
    const mail = await deliverMail({ replyTo: ' Ana@Player.test ' });

    expect(mail?.replyTo?.text).toBe('Ana@player.test');
  });

  it('derive the Message-ID from the message id', async () => {
    const mail = await deliverMail({ id: '11111111-2222-4333-8444-555555555555' });

    expect(mail?.messageId).toBe('<11111111-2222-4333-8444-555555555555@sender.test>');
  });

  it('append the device summary', async () => {
    const mail = await deliverMail({
      body: 'It crashed on export.',
      diagnostics: { appVersion: '1.0.0', edition: '1.4', operatingSystem: 'Android 16' },
    });

    expect(mail?.text).toBe(
      'It crashed on export.\n\n---\nApp version: 1.0.0\nEdition: 1.4\nSystem: Android 16\n',
    );
  });

  it('keep markup and header-like lines as plain text', async () => {
    const mail = await deliverMail({ body: 'Subject: Other\n\n<b>Bold</b>' });

    expect(mail).toMatchObject({
      subject: '[Musterhorn] Bug report',
      text: 'Subject: Other\n\n<b>Bold</b>\n',
      html: false,
    });
  });
});

describe('an SMTP failure', () => {
  let errorLog: jest.SpyInstance;
  beforeEach(() => {
    errorLog = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => errorLog.mockRestore());

  it('is a serverError when the SMTP server is down', async () => {
    const endpoint = await startTestEndpoint();
    await endpoint.smtpServer.close();

    expect(await sendMessage(endpoint)).toBe('serverError');
  });

  it('is a serverError within 8 s when the SMTP server stalls', async () => {
    const endpoint = await startTestEndpoint({ acceptMail: () => new Promise(() => {}) });
    const startTime = Date.now();

    expect(await sendMessage(endpoint)).toBe('serverError');
    expect(Date.now() - startTime).toBeLessThan(8000);
  });

  it("is logged without the SMTP server's reply", async () => {
    const acceptMail = () => Promise.reject(new Error('Refused: The mount is charged twice.'));

    await sendMessage(await startTestEndpoint({ acceptMail }));

    expect(errorLog.mock.calls).toEqual([['Feedback delivery failed: EMESSAGE 450']]);
  });
});

describe('a shutdown', () => {
  it('lets a request in progress finish', async () => {
    const endpoint: TestEndpoint = await startTestEndpoint({
      acceptMail: async () => void endpoint.httpServer.close(),
    });

    expect(await sendMessage(endpoint)).toBe('accepted');
  });

  it('refuses later requests', async () => {
    const endpoint = await startTestEndpoint();
    await endpoint.httpServer.close();

    expect(await sendMessage(endpoint)).toBe('networkError');
  });
});
