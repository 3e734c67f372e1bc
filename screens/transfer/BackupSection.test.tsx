import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { parseBackup } from '@/logic/transfer/backup';
import { buildList, buildValidList } from '@/testing/listBuilders';
import { advanceTime, press, renderApp, type RenderedApp } from '@/testing/renderApp';
import { unwrapResult } from '@/testing/transferBuilders';

function renderSettings(): Promise<RenderedApp> {
  const lists = [buildValidList(), buildList({ id: 'reserves', name: 'Reserves' })];
  return renderApp({ url: '/settings', lists });
}

it('writes every list into the backup', async () => {
  const app = await renderSettings();

  await press(/Back up lists/);

  const [, , bytes] = jest.mocked(app.services.fileExporter.writeFile).mock.calls[0];
  const { lists } = unwrapResult(parseBackup(strFromU8(bytes)));
  expect(lists.map((list) => list.name)).toEqual(['Raiders', 'Reserves']);
});

it('opens one share sheet on a double tap', async () => {
  const app = await renderSettings();

  await press(/Back up lists/);
  await press(/Back up lists/);

  expect(app.services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

it('shares a dated JSON file', async () => {
  const app = await renderSettings();

  await press(/Back up lists/);

  expect(jest.mocked(app.services.shareSheet.shareFile).mock.calls).toEqual([
    [{ uri: 'file:///musterhorn-backup-2026-06-01.json', mimeType: 'application/json' }],
  ]);
});

it('shows the date of the last backup file after a restart', async () => {
  const app = await renderSettings();
  await press(/Back up lists/);

  await app.restart({ url: '/settings' });

  expect(
    screen.getByText('Backup file last created on June 1, 2026. Check that it was saved.'),
  ).toBeOnTheScreen();
});

it('allows another backup when the share sheet never settles', async () => {
  const app = await renderSettings();
  jest.mocked(app.services.shareSheet.shareFile).mockReturnValue(new Promise(() => {}));
  await press(/Back up lists/);
  await advanceTime(1000);

  await press(/Back up lists/);

  expect(app.services.shareSheet.shareFile).toHaveBeenCalledTimes(2);
});

it('retries a failed file write', async () => {
  const app = await renderSettings();
  jest.mocked(app.services.fileExporter.writeFile).mockRejectedValueOnce(new Error('ENOSPC'));
  await press(/Back up lists/);
  expect(screen.getByText('Could not create file')).toBeOnTheScreen();

  await press('Retry');

  expect(screen.queryByText('Could not create file')).toBeNull();
  expect(app.services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

it('records no backup when the share sheet fails', async () => {
  const app = await renderSettings();
  jest.mocked(app.services.shareSheet.shareFile).mockRejectedValue(new Error('No activity'));

  await press(/Back up lists/);

  expect(screen.getByText(/^Could not open the share sheet/)).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('states the limits instead of writing a backup that cannot be restored', async () => {
  const lists = [buildList({ notes: 'a'.repeat(21_000_000) })];
  const app = await renderApp({ url: '/settings', lists });

  await press(/Back up lists/);

  expect(screen.getByText(/at most 10,000 lists and 20 MB/)).toBeOnTheScreen();
  expect(app.services.fileExporter.writeFile).not.toHaveBeenCalled();
});

it('disables the backup, with the reason, when there are no lists', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByRole('button', { name: /no lists to back up/ })).toBeDisabled();
});

it('leads to Restore', async () => {
  const app = await renderSettings();

  await press(/Add the lists from a backup file/);

  expect(app.getPathname()).toBe('/restore');
});
