import type { Page, Route } from '@playwright/test';

import { sampleLists } from '@/dev/sampleLists';
import { buildNamedList } from '@/testing/exportBuilders';
import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildEntry, buildList } from '@/testing/listBuilders';

import { defineScreenshots } from '../support/screenshots';
import { openApp } from '../support/test';

async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 10_000);
}

defineScreenshots('export formats', async ({ page, t, capture }) => {
  await openApp(page, '/lists/free-companies-350/export', { lists: sampleLists });
  await capture('export-text');
  await selectTab(page, t('export.tabs.image'));
  await page.getByLabel(t('export.image.label', { name: 'Raiders' })).waitFor();
  await capture('export-image');
  await selectTab(page, t('export.tabs.pdf'));
  await capture('export-pdf');
  await page.getByRole('switch').click();
  await capture('export-pdf-rules');
  await scrollToEnd(page);
  await capture('export-pdf-glossary');
  await selectTab(page, t('export.tabs.link'));
  await capture('export-link');
  await page.getByRole('button', { name: t('export.copy') }).click();
  await capture('export-link-copied');
});

defineScreenshots('export of an invalid list', async ({ page, t, capture }) => {
  const name = 'The Most Honourable and Ancient Company of the Western March';
  const entries = [buildEntry('captain', { modelName: 'Aldric the Bold' }), buildEntry('removed')];
  const lists = [buildList({ name, entries, pointsBudget: 2000 })];
  await openApp(page, '/lists/raiders/export', { lists, rulesetData: fixtureRulesetData });
  await capture('export-invalid-text');
  await selectTab(page, t('export.tabs.image'));
  await page.getByLabel(t('export.image.label', { name })).waitFor();
  await capture('export-invalid-image');
  await selectTab(page, t('export.tabs.pdf'));
  await capture('export-invalid-pdf');
});

defineScreenshots('export of a very long list', async ({ page, t, capture }) => {
  const lists = [buildNamedList(200)];
  await openApp(page, '/lists/raiders/export', { lists, rulesetData: fixtureRulesetData });
  await selectTab(page, t('export.tabs.image'));
  await page.getByText(t('export.image.tooTall.title')).waitFor();
  await capture('export-image-too-tall');
  await selectTab(page, t('export.tabs.link'));
  await capture('export-link-too-long');
});

defineScreenshots('export failures', async ({ page, t, capture }) => {
  await openApp(page, '/lists/tuskborn-horde-350/export', { lists: sampleLists });
  // The image stays in progress until the request for CanvasKit continues.
  const routePromise = new Promise<Route>(
    (resolve) => void page.route('**/canvaskit*.wasm', resolve),
  );
  await selectTab(page, t('export.tabs.image'));
  await capture('export-image-progress');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
  await (await routePromise).continue();
  await page.getByText(t('export.notices.fileFailed')).waitFor();
  await capture('export-image-failed');
  await selectTab(page, t('export.tabs.pdf'));
  await page.getByRole('button', { name: t('export.share.pdf') }).click();
  await capture('export-pdf-failed');
});
