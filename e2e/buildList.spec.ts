import { dragLeft } from './support/gestures';
import { buildSampleList } from './support/sampleStates';
import { expect, openApp, reloadApp, test } from './support/test';

test('builds a valid list from an empty app and finds it after a reload', async ({ page }) => {
  const tapButton = (name) => page.getByRole('button', { name }).tap();
  await openApp(page, '/');

  await tapButton('Create list');
  await page.getByLabel('Name', { exact: true }).fill('Raiders');
  await page.getByRole('radio', { name: 'Free Companies' }).tap();
  await page.getByLabel('Points budget').fill('100');
  await tapButton(/^Create$/);
  await tapButton('Recruit');
  await tapButton('Add Captain');
  await page.getByRole('radio', { name: 'Troops' }).tap();
  await tapButton(/^Spearman/);
  await tapButton(/^Spearman/);
  for (let quantity = 1; quantity < 4; quantity++) await tapButton('Increase quantity');
  await tapButton('Save');
  await tapButton(/No warleader/);
  await tapButton('Make Captain the warleader');
  await expect(page.getByText('Ready for battle')).toBeVisible();

  await reloadApp(page);
  await tapButton('Back');
  await expect(page.getByRole('button', { name: /^Raiders/ })).toContainText(/Valid.*95\/100/);
});

test('removes an entry with a touch swipe', async ({ page }) => {
  await openApp(page, '/lists/raiders', {
    lists: [buildSampleList('free-companies-350', { id: 'raiders' })],
  });

  const release = await dragLeft(page.getByRole('button', { name: /^Scout/ }));
  await release();

  await expect(page.getByText('Scout removed')).toBeVisible();
});

test('shows the error screen in a second tab, which cannot open the database', async ({
  page,
  context,
}) => {
  await openApp(page, '/');
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(secondPage.getByText('Your lists could not be opened')).toBeVisible();
});
