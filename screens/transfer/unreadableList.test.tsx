import { screen } from '@testing-library/react-native';

import { buildValidList } from '@/testing/listBuilders';
import { press, renderApp, type RenderedApp } from '@/testing/renderApp';
import { buildBackupText } from '@/testing/transferBuilders';

const WARNING_PATTERN = /“Raiders” could not be read/;

/** Opens `url` with one stored list, "Raiders", whose rows are malformed. */
async function renderWithUnreadableList(url: string): Promise<RenderedApp> {
  const app = await renderApp({ lists: [buildValidList()] });
  await app.services.sqlConnection.execAsync(`UPDATE entries SET skill_ids = '['`);
  return app.restart({ url });
}

it('dismisses the warning on Lists', async () => {
  await renderWithUnreadableList('/');

  await press('OK');

  expect(screen.queryByText(WARNING_PATTERN)).toBeNull();
});

it('shows a dismissed warning again at the next launch', async () => {
  const app = await renderWithUnreadableList('/');
  await press('OK');

  await app.restart();

  expect(screen.getByText(WARNING_PATTERN)).toBeOnTheScreen();
});

it('says in Settings that the backup omits the list', async () => {
  await renderWithUnreadableList('/settings');

  expect(screen.getByText(/“Raiders”.*missing from the backup/)).toBeOnTheScreen();
});

it('restores a list with the same id beside the unreadable one', async () => {
  const app = await renderWithUnreadableList('/restore');
  const text = buildBackupText([buildValidList()]);
  const file = { byteCount: text.length, readText: async () => text };
  jest.mocked(app.services.pickFile).mockResolvedValue(file);

  await press('Choose file');
  await press(/1 list/);

  const { lists, unreadableLists } = (await app.restart()).listStore.getState();
  expect([...lists.values()]).toMatchObject([{ name: 'Raiders' }]);
  expect(unreadableLists).toEqual([{ id: 'raiders', name: 'Raiders' }]);
});
