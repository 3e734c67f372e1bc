import { sampleLists } from '@/dev/sampleLists';

import { buildOutdatedList, buildSampleList } from '../support/sampleStates';
import { defineScreenshots } from '../support/screenshots';
import { openApp } from '../support/test';

defineScreenshots('empty Lists and New list', async ({ page, t, capture }) => {
  await openApp(page, '/');
  await capture('lists-empty');
  await page.getByRole('button', { name: t('lists.empty.create') }).tap();
  await page.getByLabel(t('listForm.name'), { exact: true }).fill('Shield wall');
  await page
    .getByRole('radiogroup', { name: t('listForm.warband') })
    .getByRole('radio')
    .nth(3)
    .tap();
  await capture('new-list');
  await page.getByLabel(t('listForm.name'), { exact: true }).fill('');
  await page.getByLabel(t('listForm.budget')).fill('3.5');
  await page.getByRole('button', { name: t('listForm.create'), exact: true }).tap();
  await capture('new-list-errors');
});

defineScreenshots('Lists and its menus', async ({ page, t, capture }) => {
  const lists = [
    buildSampleList('free-companies-350', { updatedAt: '2026-06-04' }),
    buildSampleList('barrow-host-350', { updatedAt: '2026-06-03', pointsBudget: 500 }),
    buildSampleList('tuskborn-horde-500', { updatedAt: '2026-06-02', pointsBudget: 450 }),
    buildSampleList('deephold-clans-350', { updatedAt: '2026-06-01' }),
  ];
  const sql = `INSERT INTO game_sessions VALUES ('barrow-host-350', 2, '{}')`;
  await openApp(page, '/', { lists, sql });
  await capture('lists');
  await page.getByRole('button', { name: t('lists.more') }).tap();
  await capture('lists-more');
  await page.getByRole('button', { name: t('common.done') }).tap();
  const menuButton = page.getByRole('button', { name: t('lists.menu.open', { name: 'Raiders' }) });
  await menuButton.tap();
  await capture('list-menu');
  await page.getByRole('button', { name: t('lists.menu.changeBudget') }).tap();
  await page.getByLabel(t('listForm.budget')).fill('9000');
  await page.getByRole('button', { name: t('common.save') }).tap();
  await capture('list-budget-error');
  await page.getByRole('button', { name: t('common.cancel') }).tap();
  await menuButton.tap();
  await page.getByRole('button', { name: t('common.delete') }).tap();
  await capture('list-delete');
});

defineScreenshots('Lists search', async ({ page, t, capture }) => {
  await openApp(page, '/', { lists: sampleLists });
  await capture('lists-many');
  await page.getByRole('searchbox').fill('zzz');
  await capture('lists-no-results');
  await page.getByRole('button', { name: t('lists.sort.title') }).tap();
  await capture('lists-sort');
});

defineScreenshots('Lists notices', async ({ page, capture }) => {
  await page.addInitScript(() => localStorage.setItem('settings', '{"lastDataVersionSeen":0}'));
  const lists = [buildOutdatedList(), buildSampleList('gutter-swarm-250')];
  const sql = `UPDATE entries SET skill_ids = '[' WHERE list_id = 'gutter-swarm-250'`;
  await openApp(page, '/', { lists, sql });
  await capture('lists-notices');
});

defineScreenshots('database failure', async ({ page, capture }) => {
  await openApp(page, '/', { lists: [], sql: 'PRAGMA user_version = 999' });
  await capture('error-newer-database');
});

defineScreenshots('unknown list', async ({ page, capture }) => {
  await openApp(page, '/lists/unknown');
  await capture('list-not-found');
});
