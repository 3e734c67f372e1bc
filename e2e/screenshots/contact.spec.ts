import type { Locator, Page } from '@playwright/test';

import { defineScreenshots } from '../support/screenshots';
import { openApp } from '../support/test';

const feedbackUrl = '/feedback';
const MESSAGE = 'My Captain’s warhorse is charged twice after I duplicate the list.';

const INSERT_MESSAGES = `
  INSERT INTO feedback_messages (id, category, body, reply_to, state, attempts, created_at) VALUES
    ('1', 'question', 'Can a mounted hero charge through woods?',
      'a.very.long.address.for.a.player@example.org', 'sent', 0, '2026-03-02T12:00:00.000Z'),
    ('2', 'bug', '${'The PDF cuts off the last line of my warband. '.repeat(8)}',
      NULL, 'failed', 5, '2026-03-09T12:00:00.000Z'),
    ('3', 'question', 'Does Iron Will apply to rout tests? 🐗',
      NULL, 'queued', 1, '2026-03-14T12:00:00.000Z')`;

const FAIL_INSERTS = `
  CREATE TRIGGER fail_feedback BEFORE INSERT ON feedback_messages
  BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`;

function respondWith(page: Page, status: number): Promise<unknown> {
  return page.route(`**${feedbackUrl}`, (route) => route.fulfill({ status }));
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

defineScreenshots('contact form', async ({ page, t, capture }) => {
  const messageField = page.getByRole('textbox', { name: t('contact.message') });
  const replyToField = page.getByRole('textbox', { name: t('contact.replyTo') });
  const sendButton = page.getByRole('button', { name: t('contact.send') });
  await respondWith(page, 204);
  await openApp(page, '/contact', { feedbackUrl });
  await capture('contact-empty');

  await messageField.fill('Help');
  await replyToField.fill('ana@');
  await sendButton.click();
  await capture('contact-invalid');

  await page.getByRole('radio', { name: t('contact.categories.bug') }).click();
  await messageField.fill(MESSAGE);
  await replyToField.fill('ana@example.org');
  await page.getByRole('checkbox').click();
  await capture('contact-filled');

  await page.getByRole('button', { name: t('common.back') }).click();
  await capture('contact-discard');
  await page.getByRole('button', { name: t('listForm.discard.cancel') }).click();

  await page.context().setOffline(true);
  await sendButton.click();
  await scrollToTop(page.getByRole('heading', { name: t('contact.yourMessages') }));
  await capture('contact-queued');

  await page.context().setOffline(false);
  await page.getByText(t('contact.notices.sent')).waitFor();
  await capture('contact-sent');
});

defineScreenshots('contact messages', async ({ page, t, capture }) => {
  const retryButtons = page.getByRole('button', { name: t('common.retry') });
  await respondWith(page, 503);
  await openApp(page, '/contact', { feedbackUrl, lists: [], sql: INSERT_MESSAGES });
  await scrollToTop(page.getByRole('heading', { name: t('contact.yourMessages') }));
  await capture('contact-messages');

  await respondWith(page, 400);
  await retryButtons.last().click();
  await scrollToTop(retryButtons.last());
  await capture('contact-refused');

  await page.route(`**${feedbackUrl}`, () => undefined);
  await retryButtons.first().click();
  await capture('contact-sending');

  await page
    .getByRole('button', { name: t('contact.delete.label') })
    .last()
    .click();
  await capture('contact-delete');
});

defineScreenshots('contact failed write', async ({ page, t, capture }) => {
  await openApp(page, '/contact', { feedbackUrl, lists: [], sql: FAIL_INSERTS });
  await page.getByRole('textbox', { name: t('contact.message') }).fill(MESSAGE);
  await page.getByRole('button', { name: t('contact.send') }).click();
  await capture('contact-save-failed');
});

defineScreenshots('contact without an endpoint', async ({ page, capture }) => {
  await openApp(page, '/contact', { feedbackUrl: null });
  await capture('contact-unavailable');
});
