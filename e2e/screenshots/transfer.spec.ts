import type { WarbandList } from '@/logic/lists/types';
import { redirectSystemPath } from '@/logic/transfer/redirectSystemPath';
import { buildShareLink } from '@/logic/transfer/shareLink';
import { buildEntry } from '@/testing/listBuilders';
import { buildBackupText } from '@/testing/transferBuilders';

import { defineScreenshots } from '../support/screenshots';
import { openApp } from '../support/test';
import { chooseFile, getSampleList } from '../support/transfer';

const FAIL_INSERTS_SQL = `
  CREATE TRIGGER fail_entries BEFORE INSERT ON entries
  BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`;

const raiders = getSampleList('Raiders');
const gateWatch = getSampleList('Gate Watch');
const newerList: WarbandList = {
  ...raiders,
  id: 'newer',
  name: 'The Most Honourable Company of the Western Marches and Fords',
  pointsBudget: 300,
  dataVersion: raiders.dataVersion + 1,
  entries: [...raiders.entries, buildEntry('old-guard', { modelName: 'Wulfram One-Eye' })],
};
const backupText = buildBackupText([
  getSampleList('The Cold Court'),
  newerList,
  { ...raiders, notes: 'Older version' },
  gateWatch,
]);

function getLinkUrl(list: WarbandList): string {
  return redirectSystemPath({ path: buildShareLink(list) });
}

defineScreenshots('backup', async ({ page, t, capture }) => {
  await openApp(page, '/settings', { lists: [raiders] });
  await page.getByRole('button', { name: t('transfer.backup.action') }).click();
  await page.getByText(t('transfer.backup.hint')).scrollIntoViewIfNeeded();
  await capture('backup-made');
});

defineScreenshots('restore', async ({ page, t, capture }) => {
  await openApp(page, '/restore', { lists: [raiders, gateWatch] });
  await capture('restore-start');
  await chooseFile(page, t('transfer.restore.chooseFile'), '{"roster":{}}');
  await capture('restore-other-app');
  await chooseFile(page, t('transfer.restore.chooseFile'), buildBackupText([raiders, gateWatch]));
  await capture('restore-nothing-to-add');
  await chooseFile(page, t('transfer.restore.otherFile'), backupText);
  await capture('restore-preview');
  await page.getByText(t('transfer.restore.copyHint')).scrollIntoViewIfNeeded();
  await capture('restore-preview-copies');
  await page.getByRole('button', { name: t('transfer.restore.confirm', { count: 3 }) }).click();
  await capture('restore-done');
});

defineScreenshots('import by pasting', async ({ page, t, capture }) => {
  await openApp(page, '/import');
  await capture('import-paste');
  await page.getByRole('textbox').fill(buildShareLink(raiders).slice(0, 90));
  await page.getByRole('button', { name: t('transfer.import.preview') }).click();
  await capture('import-paste-error');
  await page.getByRole('textbox').fill(buildShareLink(raiders));
  await page.getByRole('button', { name: t('transfer.import.preview') }).click();
  await capture('import-preview');
});

defineScreenshots('import from newer rules', async ({ page, capture }) => {
  await openApp(page, getLinkUrl(newerList));
  await capture('import-invalid');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await capture('import-invalid-units');
});

defineScreenshots('import failures', async ({ page, t, capture }) => {
  await openApp(page, getLinkUrl(raiders), { lists: [raiders], sql: FAIL_INSERTS_SQL });
  await page.getByRole('button', { name: t('transfer.import.add') }).click();
  await capture('import-save-failed');
  await page.goto(getLinkUrl(raiders).slice(0, 90));
  await page.getByText(t('transfer.errors.linkTruncated.title')).waitFor();
  await capture('import-truncated');
});
