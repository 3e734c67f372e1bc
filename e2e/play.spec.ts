import { sampleLists } from '@/dev/sampleLists';
import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildValidList } from '@/testing/listBuilders';

import { expect, openApp, reloadApp, test } from './support/test';

test('plays a short game across a reload', async ({ page }) => {
  await openApp(page, '/lists/raiders', {
    lists: [buildValidList()],
    rulesetData: fixtureRulesetData,
  });
  await page.getByRole('button', { name: 'Play', exact: true }).tap();

  await page.getByRole('button', { name: 'Hold the Line' }).tap();
  await expect(page.getByText('Allies use this Ld.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('checkbox', { name: 'Spearman 1, wound 1 lost' }).tap();
  await expect(page.getByText('1 loss from a rout test')).toBeVisible();
  await page.getByRole('button', { name: 'Next round' }).tap();
  await page.getByRole('checkbox', { name: 'Archer 2, wound 1 lost' }).tap();
  await expect(page.getByText('Rout test due')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('Game in progress')).toBeVisible();

  await reloadApp(page);
  await page.getByText('Game in progress').tap();
  await expect(page.getByText('4 of 6 standing')).toBeVisible();
  await expect(page.getByText('39 pts lost')).toBeVisible();

  await page.getByRole('button', { name: 'End game' }).tap();
  await page.getByRole('button', { name: 'End and reset' }).tap();
  await expect(page.getByText('6 of 6 standing')).toBeVisible();
});

test('keeps the hearts in position when a model is lost', async ({ page }) => {
  const list = sampleLists.find(({ id }) => id === 'gutter-swarm-500')!;
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, `/lists/${list.id}/play`, { lists: [list] });
  const hearts = page.getByRole('checkbox', { name: /^Gutter Baron/ });
  const boxBefore = await hearts.first().boundingBox();

  await hearts.first().tap();
  await hearts.last().tap();

  await expect(page.getByText('Out of action').first()).toBeVisible();
  expect(await hearts.first().boundingBox()).toEqual(boxBefore);
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es' });

  test('acceptance 10: the bundled rule without Spanish text opens in English', async ({
    page,
  }) => {
    await openApp(page, '/browse');
    await page.getByRole('searchbox').fill('barril de polvora');

    await page.getByRole('button', { name: 'Barril de pólvora' }).tap();

    await expect(page.getByRole('dialog')).toContainText('Solo en inglés');
    await expect(page.getByRole('dialog')).toContainText('Once per game, as an action');
  });
});
