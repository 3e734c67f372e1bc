import type { KeyValueStorage } from '@/services/types';
import { createTestServices } from '@/testing/createTestServices';

import { createSaveStore } from './saveStore';
import { createSettingsStore } from './settingsStore';

let storage: KeyValueStorage;

beforeEach(() => {
  storage = createTestServices().keyValueStorage;
});

async function loadSettings() {
  return (await createSettingsStore(storage, createSaveStore())).getState().settings;
}

it.each([
  ['nothing', async () => null],
  ['malformed JSON', async () => '{'],
  ['JSON that is not an object', async () => 'null'],
  ['an error', () => Promise.reject(new Error('Read failed'))],
])('uses the defaults when the storage returns %s', async (_, getItem) => {
  storage.getItem = getItem;

  expect(await loadSettings()).toMatchObject({ language: 'system', lastDataVersionSeen: null });
});

it('keeps the valid fields beside a malformed one', async () => {
  await storage.setItem('settings', '{"language":"de","listSortOrder":"name"}');

  expect(await loadSettings()).toMatchObject({ language: 'system', listSortOrder: 'name' });
});

it('stores successive changes together', async () => {
  const { updateSettings } = (await createSettingsStore(storage, createSaveStore())).getState();

  await updateSettings({ language: 'fr' });
  await updateSettings({ listSortOrder: 'name' });

  expect(await loadSettings()).toMatchObject({ language: 'fr', listSortOrder: 'name' });
});

it('stores a failed change on retry', async () => {
  const saveStore = createSaveStore();
  const store = await createSettingsStore(storage, saveStore);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Write failed'));
  await store.getState().updateSettings({ language: 'fr' });

  await saveStore.getState().retryWrites();

  expect((await loadSettings()).language).toBe('fr');
});

it('keeps the other stored fields when a change follows a failed read', async () => {
  await storage.setItem('settings', '{"language":"fr"}');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));
  const store = await createSettingsStore(storage, createSaveStore());

  await store.getState().updateSettings({ listSortOrder: 'name' });

  expect(await loadSettings()).toMatchObject({ language: 'fr', listSortOrder: 'name' });
});
