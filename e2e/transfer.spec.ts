import { readFile } from 'node:fs/promises';

import { redirectSystemPath } from '@/logic/transfer/redirectSystemPath';
import { buildShareLink } from '@/logic/transfer/shareLink';
import { buildBackupText } from '@/testing/transferBuilders';

import { expect, openApp, reloadApp, test } from './support/test';
import { chooseFile, getSampleList } from './support/transfer';

const raiders = getSampleList('Raiders');
const lists = [raiders, getSampleList('Red Tusks')];

test('the downloaded backup holds every stored list', async ({ page }) => {
  await openApp(page, '/settings', { lists });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up lists' }).click();
  const backupText = await readFile(await (await download).path(), 'utf8');

  await page.getByRole('button', { name: 'Restore' }).click();
  await chooseFile(page, 'Choose file', backupText);

  await expect(page.getByText('Nothing to add')).toBeVisible();
  expect(JSON.parse(backupText).lists).toHaveLength(2);
});

test('a re-saved backup restores on an empty phone and survives a restart', async ({ page }) => {
  const indentedText = JSON.stringify(JSON.parse(buildBackupText(lists)), null, 4);
  await openApp(page, '/restore');
  await chooseFile(page, 'Choose file', `\uFEFF${indentedText.replaceAll('\n', '\r\n')}`);

  await page.getByRole('button', { name: 'Restore 2 lists' }).click();
  await page.getByRole('button', { name: 'Back to lists' }).click();
  await reloadApp(page);

  await expect(page.getByText('Raiders')).toBeVisible();
  await expect(page.getByText('Red Tusks')).toBeVisible();
});

test('Back from a link opened on a cold start leads to Lists, with nothing added', async ({
  page,
}) => {
  await openApp(page, redirectSystemPath({ path: buildShareLink(raiders) }));
  await expect(page.getByText('Raiders')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('No lists yet')).toBeVisible();
});

test('a link pasted inside a message is added from the empty state', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: 'Import a shared list' }).click();
  await page.getByRole('textbox').fill(`Saturday’s list:\n${buildShareLink(raiders)}.`);
  await page.getByRole('button', { name: 'Preview' }).click();

  await page.getByRole('button', { name: 'Add to my lists' }).click();
  await page.getByRole('button', { name: 'Recruit' }).waitFor();
  await page.goto('/');

  await expect(page.getByText('Raiders')).toBeVisible();
});
