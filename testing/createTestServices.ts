import { FakeFeedbackClient } from '@/dev/FakeFeedbackClient';
import type { AppServices, KeyValueStorage } from '@/services/types';

import { fixtureRulesetData } from './fixtureRuleset';
import { createSqlConnection } from './sqlConnection';

const START_TIME_MS = Date.parse('2026-06-01T12:00:00.000Z');

function createKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/**
 * Real SQLite, the fixture ruleset, sequential uuids and a clock that advances one second per
 * reading. Every effect on the device is a `jest.fn` that succeeds.
 */
export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  let idCount = 0;
  let clockReadCount = 0;
  return {
    rulesetData: fixtureRulesetData,
    appInfo: {
      version: '1.0.0',
      edition: '1.4',
      operatingSystem: 'Test OS 1',
      chatUrl: 'https://chat.example.org',
    },
    sqlConnection: createSqlConnection(),
    keyValueStorage: createKeyValueStorage(),
    fileExporter: {
      writeFile: jest.fn(async (fileName, mimeType) => ({ uri: `file:///${fileName}`, mimeType })),
      writePdf: jest.fn(async (fileName) => ({
        uri: `file:///${fileName}`,
        mimeType: 'application/pdf',
      })),
      deleteFiles: jest.fn(async () => {}),
    },
    shareSheet: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    clipboard: { getText: jest.fn(async () => ''), setText: jest.fn(async () => {}) },
    connectivity: { isOnline: jest.fn(async () => true), subscribe: jest.fn(() => () => {}) },
    feedbackClient: new FakeFeedbackClient(),
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    getCurrentTime: () => new Date(START_TIME_MS + 1000 * clockReadCount++).toISOString(),
    getDeviceLocale: jest.fn(() => ({ languageTag: 'en-GB', regionCode: 'GB' })),
    subscribeToForeground: jest.fn(() => () => {}),
    playHaptic: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    openWebPage: jest.fn(async () => {}),
    pickFile: jest.fn(async () => null),
    renderImage: jest.fn(async () => ({ pngBytes: new Uint8Array(8), width: 1080, height: 1600 })),
    ...overrides,
  };
}
