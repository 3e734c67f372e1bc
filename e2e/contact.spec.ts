import type { Page } from '@playwright/test';
import type { ParsedMail } from 'mailparser';

import type { RunningServer } from '@/backend/httpServer';
import { startLocalEndpoint } from '@/dev/launcher/localEndpoint';

import { expect, openApp, reloadApp, test } from './support/test';

const MESSAGE = 'L’épée est comptée deux fois 🐗';

let endpoint: RunningServer;
let feedbackUrl: string;
let mails: ParsedMail[];

test.beforeEach(async () => {
  mails = [];
  endpoint = await startLocalEndpoint(0, (mail) => mails.push(mail), '127.0.0.1');
  feedbackUrl = `http://127.0.0.1:${endpoint.port}/feedback`;
});

test.afterEach(async ({ page }) => {
  // The page holds connections that would delay the endpoint's shutdown.
  await page.context().close();
  await endpoint.close();
});

async function sendBugReport(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Bug report' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('acceptance 11: a bug report written offline reaches the mailbox', async ({
  page,
  context,
}) => {
  await openApp(page, '/contact', { feedbackUrl });
  await context.setOffline(true);
  await sendBugReport(page);
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect(mails).toMatchObject([{ subject: '[Musterhorn] Bug report', text: `${MESSAGE}\n` }]);
});

test('a message that could not be delivered is sent at the next launch', async ({ page }) => {
  await page.route(feedbackUrl, (route) => route.abort());
  await openApp(page, '/contact', { feedbackUrl });
  await sendBugReport(page);
  await expect(page.getByText('Attempt 1 of 5 failed')).toBeVisible();
  await page.unroute(feedbackUrl);

  await reloadApp(page);

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});

test('the app makes no network request other than the feedback', async ({ page, baseURL }) => {
  const requests: string[] = [];
  page.on('request', (request) => {
    const { protocol, origin, pathname } = new URL(request.url());
    // The preview loads its page, scripts and assets over HTTP; a phone has them in the bundle.
    const isBundleFile =
      origin === baseURL && (request.isNavigationRequest() || /^\/(_expo|assets)\//.test(pathname));
    if (protocol.startsWith('http') && !isBundleFile)
      requests.push(`${request.method()} ${request.url()}`);
  });
  await page.clock.install();
  await openApp(page, '/?samples', { feedbackUrl });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Browse warbands' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Contact' }).click();
  await sendBugReport(page);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  // Longer than the 60 s interval of netinfo's reachability probe.
  await page.clock.fastForward('02:00');

  expect(requests).toEqual([`POST ${feedbackUrl}`]);
});
