import { defineScreenshots } from '../support/screenshots';
import { openApp } from '../support/test';

defineScreenshots('browse search', async ({ page, language, capture }) => {
  await openApp(page, '/browse');
  await capture('browse');

  await page.getByRole('searchbox').fill({ en: 'sword', fr: 'epee', es: 'polvora' }[language]);
  await capture('browse-search');

  await page.getByRole('searchbox').fill('cap');
  await capture('browse-search-profile');

  await page.getByRole('searchbox').fill('zeppelin');
  await capture('browse-no-results');
});

defineScreenshots('browse a warband', async ({ page, t, capture }) => {
  await openApp(page, '/browse/thornwood-wardens');
  await capture('browse-units');

  for (const tabId of ['rules', 'equipment', 'spells', 'mounts', 'units'] as const) {
    await page.getByRole('radio', { name: t(`browse.tabs.${tabId}`) }).tap();
    if (tabId !== 'units') await capture(`browse-${tabId}`);
  }

  await page
    .getByRole('button', { name: t('browse.profile.options') })
    .first()
    .tap();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 350);
  await capture('browse-options');
});

defineScreenshots('browse the core rules', async ({ page, capture }) => {
  await openApp(page, '/core-rules');
  await capture('browse-core-rules');

  await page.getByRole('button', { expanded: false }).nth(1).tap();
  await capture('browse-core-rules-table');
});
