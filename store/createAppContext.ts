import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/locales/createI18n';
import type { Language } from '@/logic/ruleset/constants';
import { indexRuleset, type Ruleset } from '@/logic/ruleset/indexRuleset';
import { resolveLanguage } from '@/logic/ruleset/localization';
import { createListRepository } from '@/services/database/listRepository';
import { openDatabase } from '@/services/database/openDatabase';
import type { AppServices } from '@/services/types';

import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createGameSessionStore, type GameSessionStore } from './gameSessionStore';
import { createListStore, type ListStore } from './listStore';
import { createSaveStore, type SaveStore } from './saveStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export type { AppServices };

export interface AppContext {
  services: AppServices;
  ruleset: Ruleset;
  i18n: I18n;
  saveStore: SaveStore;
  settingsStore: SettingsStore;
  listStore: ListStore;
  gameSessionStore: GameSessionStore;
  feedbackStore: FeedbackStore;
  /** Applies the language setting again; call it when the device locale may have changed. */
  refreshLanguage(): void;
}

/** Opens the database and loads the stores. Rejects, changing no data, if the database fails. */
export async function createAppContext(services: AppServices): Promise<AppContext> {
  const ruleset = indexRuleset(services.rulesetData);
  const database = await openDatabase(services.sqlConnection);
  const saveStore = createSaveStore();
  const [settingsStore, listStore, gameSessionStore, feedbackStore] = await Promise.all([
    createSettingsStore(services.keyValueStorage, saveStore),
    createListStore(createListRepository(database), ruleset, saveStore, services),
    createGameSessionStore(database, saveStore),
    createFeedbackStore(database, services),
  ]);

  const { settings, hasReadFailed, updateSettings } = settingsStore.getState();
  if (!hasReadFailed && settings.lastDataVersionSeen === null) {
    void updateSettings({ lastDataVersionSeen: ruleset.info.dataVersion });
  }

  function getLanguage(): Language {
    const { language } = settingsStore.getState().settings;
    if (language !== 'system') return language;
    return resolveLanguage(services.getDeviceLocale().languageTag);
  }

  const i18n = createI18n(getLanguage());

  function refreshLanguage(): void {
    if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
  }

  settingsStore.subscribe(refreshLanguage);
  return {
    services,
    ruleset,
    i18n,
    saveStore,
    settingsStore,
    listStore,
    gameSessionStore,
    feedbackStore,
    refreshLanguage,
  };
}
