import { createStore, type StoreApi } from 'zustand';

import { settingsSchema, type Settings } from '@/logic/settings';
import type { KeyValueStorage } from '@/services/types';

import type { SaveStore } from './saveStore';

const STORAGE_KEY = 'settings';

export interface SettingsState {
  settings: Settings;
  /** True when the read at launch failed, so `settings` started from the defaults. */
  hasReadFailed: boolean;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

/** Malformed settings yield the defaults. Rejects when `storage` fails. */
async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const json = await storage.getItem(STORAGE_KEY);
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return settingsSchema.parse({});
  }
}

export async function createSettingsStore(
  storage: KeyValueStorage,
  saveStore: SaveStore,
): Promise<SettingsStore> {
  // A failed read must not keep the player from the lists.
  const launchSettings = await readSettings(storage).catch(() => null);
  const changesSinceLaunch: Partial<Settings> = {};

  /** Repeats a failed launch read, so that the defaults never replace stored values. */
  async function writeSettings(): Promise<void> {
    const baseSettings = launchSettings ?? (await readSettings(storage));
    await storage.setItem(STORAGE_KEY, JSON.stringify({ ...baseSettings, ...changesSinceLaunch }));
  }

  return createStore<SettingsState>()((set, get) => ({
    settings: launchSettings ?? settingsSchema.parse({}),
    hasReadFailed: launchSettings === null,
    updateSettings(changes) {
      Object.assign(changesSinceLaunch, changes);
      set({ settings: { ...get().settings, ...changes } });
      return saveStore.getState().runWrite(STORAGE_KEY, writeSettings);
    },
  }));
}
