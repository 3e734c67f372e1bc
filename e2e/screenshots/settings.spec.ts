import { defineScreenshots } from '../support/screenshots';
import { openApp } from '../support/test';

defineScreenshots('settings', async ({ page, t, capture }) => {
  await openApp(page, '/settings', { chatUrl: 'https://chat.test' });
  await capture('settings-top');

  for (const section of ['privacy', 'credits'] as const) {
    const heading = page.getByRole('heading', { name: t(`settings.${section}.title`) });
    await heading.evaluate((element) => element.scrollIntoView());
    await capture(`settings-${section}`);
  }

  await page.context().setOffline(true);
  await page.getByRole('link', { name: t('settings.chat.title') }).click();
  await capture('settings-chat-offline');
});

defineScreenshots('settings without a chat', async ({ page, capture }) => {
  await openApp(page, '/settings');
  await page.getByRole('link').scrollIntoViewIfNeeded();
  await capture('settings-no-chat');
});
