import { rulesetData } from '@/data/rulesetData';

import { dragLeft } from '../support/gestures';
import { buildOutdatedList, buildSampleList, getProfileName } from '../support/sampleStates';
import { defineScreenshots } from '../support/screenshots';
import { openApp } from '../support/test';

const raiders = buildSampleList('free-companies-350', { id: 'raiders' });

defineScreenshots('List editor', async ({ page, language, t, capture }) => {
  await openApp(page, '/lists/raiders', { lists: [raiders] });
  await capture('editor');
  await page.getByRole('button', { name: t('editor.menu') }).tap();
  await page.getByRole('button', { name: t('lists.menu.reorder') }).tap();
  await capture('editor-reorder');
  await page.getByRole('button', { name: t('common.done') }).tap();
  await page.getByRole('button', { name: getProfileName('scout', language) }).click({ delay: 700 });
  await capture('entry-menu');
  await page.getByRole('button', { name: t('common.remove'), exact: true }).tap();
  await capture('editor-snackbar');
  await page.getByRole('button', { name: t('editor.menu') }).tap();
  await page.getByRole('button', { name: t('lists.menu.notes') }).tap();
  await capture('editor-notes');
});

defineScreenshots('empty list', async ({ page, t, capture }) => {
  await openApp(page, '/lists/empty', {
    lists: [buildSampleList('thornwood-wardens-350', { id: 'empty', entries: [] })],
  });
  await capture('editor-empty');
  await page.getByRole('button', { name: t('validation.WARLEADER_MISSING.title') }).tap();
  await capture('validation-empty-list');
});

defineScreenshots('Recruit', async ({ page, t, capture }) => {
  await openApp(page, '/lists/raiders/recruit', { lists: [raiders] });
  await capture('recruit');
  await page.getByRole('radio', { name: t('common.archetypeGroups.troop') }).tap();
  await capture('recruit-troops');
});

defineScreenshots('Unit editor', async ({ page, language, t, capture }) => {
  await openApp(page, '/lists/raiders', { lists: [raiders] });
  await page.getByRole('button', { name: getProfileName('captain', language) }).tap();
  await capture('unit');
  await page
    .getByRole('radio', { name: t('unit.noMount') })
    .last()
    .scrollIntoViewIfNeeded();
  await capture('unit-mount');
  await page.getByRole('button', { name: t('common.save') }).tap();
  await page.getByRole('button', { name: getProfileName('spearman', language) }).tap();
  await capture('unit-troop');
  await page.getByRole('button', { name: t('unit.menu') }).tap();
  await page.getByRole('button', { name: t('unit.costBreakdown') }).tap();
  await capture('unit-cost-breakdown');
});

defineScreenshots('outdated list', async ({ page, language, t, capture }) => {
  await openApp(page, '/lists/outdated', { lists: [buildOutdatedList()] });
  await capture('editor-outdated');
  await page.getByRole('button', { name: getProfileName('spearman', language) }).tap();
  await capture('unit-invalid-option');
  await page.getByRole('button', { name: t('common.save') }).tap();
  await page.getByRole('button', { name: 'Old Guard' }).tap();
  await capture('unit-removed-profile');
  await page.getByRole('button', { name: t('common.back') }).tap();
  await page.getByRole('button', { name: t('validation.WARLEADER_MISSING.title') }).tap();
  await capture('validation');
  await page.getByRole('button', { name: /−/ }).first().tap();
  await capture('validation-fix-applied');
});

defineScreenshots('list over budget', async ({ page, capture }) => {
  const list = buildSampleList('tuskborn-horde-350', { pointsBudget: 330 });
  const entries = list.entries.map((entry) => ({ ...entry, isWarleader: false }));
  await openApp(page, `/lists/${list.id}/validation`, { lists: [{ ...list, entries }] });
  await capture('validation-over-budget');
});

defineScreenshots('valid list', async ({ page, capture }) => {
  await openApp(page, '/lists/raiders/validation', { lists: [raiders] });
  await capture('validation-valid');
});

defineScreenshots('removed warband', async ({ page, capture }) => {
  const list = buildOutdatedList();
  await openApp(page, '/lists/outdated', {
    lists: [{ ...list, name: 'Sea wolves', warbandId: 'removed', entries: list.entries.slice(-1) }],
  });
  await capture('editor-removed-warband');
});

defineScreenshots('failed save', async ({ page, t, capture }) => {
  const sql = `CREATE TRIGGER fail BEFORE INSERT ON entries BEGIN SELECT RAISE(ABORT, 'full'); END`;
  await openApp(page, `/lists/raiders/entries/${raiders.entries[0].id}`, { lists: [raiders], sql });
  await page.getByRole('switch', { name: t('common.warleader') }).tap();
  await capture('error-save-failed');
});

defineScreenshots('Compare', async ({ page, t, capture }) => {
  const largerList = buildSampleList('free-companies-500');
  await openApp(page, '/compare?firstListId=raiders', {
    lists: [raiders, largerList, buildSampleList('barrow-host-350')],
  });
  await capture('compare-empty');
  await page.getByRole('button', { name: t('compare.pickSecond') }).tap();
  await capture('compare-picker');
  await page.getByRole('button', { name: largerList.name }).tap();
  await capture('compare');
  await page.getByText(t('compare.changeTypes.added')).last().scrollIntoViewIfNeeded();
  await capture('compare-differences');
});

defineScreenshots('swipe', async ({ page, language, capture }) => {
  await openApp(page, '/lists/raiders', { lists: [raiders] });
  await dragLeft(page.getByRole('button', { name: getProfileName('hedge-wizard', language) }));
  await capture('editor-swipe');
});

defineScreenshots('render error', async ({ page, capture }) => {
  const profiles = rulesetData.profiles.map((profile) => ({ ...profile, stats: undefined }));
  await openApp(page, '/lists/raiders/recruit', {
    lists: [raiders],
    rulesetData: { ...rulesetData, profiles },
  });
  await capture('error-render');
});
