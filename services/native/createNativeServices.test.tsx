import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import { buildFeedbackMessage } from '@/testing/feedbackBuilders';
import { fixtureRulesetData } from '@/testing/fixtureRuleset';

import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_FEEDBACK_URL;
  jest.useRealTimers();
});

it('opens the database on its own connection', async () => {
  const connection = { databasePath: 'musterhorn.db' };
  jest.mocked(openDatabaseAsync).mockResolvedValueOnce(connection as never);

  const { sqlConnection } = await createNativeServices(fixtureRulesetData);

  expect(openDatabaseAsync).toHaveBeenCalledWith('musterhorn.db', { useNewConnection: true });
  expect(sqlConnection).toBe(connection);
});

it('rejects when the database cannot be opened', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open database file'));

  await expect(createNativeServices(fixtureRulesetData)).rejects.toThrow('unable to open');
});

it('keeps key-value data in async-storage', async () => {
  const { keyValueStorage } = await createNativeServices(fixtureRulesetData);

  await keyValueStorage.setItem('settings', '{}');

  expect(await AsyncStorage.getItem('settings')).toBe('{}');
});

it('creates ids with expo-crypto', async () => {
  expect((await createNativeServices(fixtureRulesetData)).createId()).toBe('native-uuid');
});

it('returns the current time in UTC', async () => {
  const { getCurrentTime } = await createNativeServices(fixtureRulesetData);
  jest.useFakeTimers({ now: new Date('2026-06-01T14:00:00+02:00') });

  expect(getCurrentTime()).toBe('2026-06-01T12:00:00.000Z');
});

it('has no feedback client in a build without a feedback URL', async () => {
  expect((await createNativeServices(fixtureRulesetData)).feedbackClient).toBeNull();
});

it('sends feedback to the configured URL', async () => {
  process.env.EXPO_PUBLIC_FEEDBACK_URL = 'https://feedback.example.org/feedback';
  const fetchMock = jest.fn().mockResolvedValue({ ok: true, status: 204 });
  globalThis.fetch = fetchMock;
  const { feedbackClient } = await createNativeServices(fixtureRulesetData);

  await feedbackClient?.sendMessage(buildFeedbackMessage());

  expect(fetchMock.mock.lastCall[0]).toBe('https://feedback.example.org/feedback');
});
