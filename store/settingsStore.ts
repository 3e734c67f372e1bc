import { createStore, type StoreApi } from 'zustand';

import { settingsSchema, type Settings } from '@/logic/settings';
import type { KeyValueStorage } from '@/services/types';

import type { SaveStore } from './saveStore';

const STORAGE_KEY = 'settings';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

/** Unreadable settings must not keep the player from the lists, so they yield the defaults. */
async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    return settingsSchema.parse({});
  }
}

export async function createSettingsStore(
  storage: KeyValueStorage,
  saveStore: SaveStore,
): Promise<SettingsStore> {
  const settings = await loadSettings(storage);
  return createStore<SettingsState>()((set, get) => ({
    settings,
    updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      return saveStore
        .getState()
        .runWrite(STORAGE_KEY, () => storage.setItem(STORAGE_KEY, JSON.stringify(get().settings)));
    },
  }));
}
