import type { Page } from '@playwright/test';

import { sampleLists } from '@/dev/sampleLists';
import type { WarbandList } from '@/logic/lists/types';

import { defineScreenshots } from '../support/screenshots';
import { openApp } from '../support/test';

/** Has 20 models or more. */
const swarmList = sampleLists.find((list) => list.id === 'gutter-swarm-500')!;
const companyList = sampleLists.find((list) => list.id === 'free-companies-500')!;

async function openPlay(page: Page, list: WarbandList): Promise<void> {
  await openApp(page, `/lists/${list.id}/play`, { lists: [list] });
}

async function scrollCards(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(300);
}

defineScreenshots('play a game', async ({ page, t, capture }) => {
  await openPlay(page, swarmList);
  await capture('play-start');

  await page.getByRole('button', { name: t('play.nextRound') }).tap();
  await page.getByRole('checkbox').first().tap();
  await scrollCards(page, 300);
  await capture('play-mount');

  await scrollCards(page, 9000);
  await scrollCards(page, 9000);
  for (let count = 0; count < 8; count++) {
    await page.getByRole('checkbox', { checked: false }).last().tap();
  }
  await capture('play-losses');

  await page.getByRole('button', { name: t('play.endGame.action') }).tap();
  await capture('play-end-game');
});

defineScreenshots('play rules', async ({ page, t, capture }) => {
  const closeButton = page.getByRole('button', { name: t('common.done') });
  await openPlay(page, companyList);

  await page
    .getByRole('button', { name: /^Lan(ce|za)/ })
    .first()
    .tap();
  await capture('play-rule');
  await closeButton.tap();

  await page.getByRole('button', { name: t('play.warbandRules'), exact: true }).tap();
  await capture('play-warband-rules');
  await closeButton.tap();

  await page.getByRole('button', { name: t('play.coreRules'), exact: true }).tap();
  await page.getByRole('button', { expanded: false }).nth(6).tap();
  await capture('play-core-rules');
  await closeButton.tap();

  await page.getByRole('button', { name: t('play.search.action') }).tap();
  await page.getByRole('searchbox').fill('arm');
  await capture('play-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await capture('play-search-no-results');
});

defineScreenshots('play an invalid list', async ({ page, capture }) => {
  const [leader, , , , , spearmen] = companyList.entries;
  const entries = [
    { ...spearmen, profileId: 'removed', equipmentIds: [] },
    { ...leader, id: 'pair', isWarleader: false, quantity: 2, mountId: null },
    { ...leader, modelName: 'Aldegonde von Hohenzollern-Sigmaringen I' },
  ];
  const name = 'The Most Honourable Company of the Very Last Coin of Ostmark';
  await openPlay(page, { ...companyList, name, entries });
  await capture('play-invalid');

  await scrollCards(page, 450);
  await capture('play-long-names');
});

defineScreenshots('play a rout', async ({ page, capture }) => {
  await openPlay(page, { ...companyList, entries: companyList.entries.slice(-1) });
  await page.getByRole('checkbox').first().tap();
  await capture('play-rout-test');
});

defineScreenshots('play an empty list', async ({ page, capture }) => {
  await openPlay(page, { ...companyList, entries: [] });
  await capture('play-empty');
});
