import { useStore } from 'zustand';

import { useAppContext } from '@/store/AppProvider';

import { useSettings } from './useSettings';

interface ListNotices {
  unreadableListNames: string[];
  areRulesUpdated: boolean;
  dismissRulesUpdate(): void;
}

export function useListNotices(): ListNotices {
  const { listStore, ruleset } = useAppContext();
  const { settings, updateSettings } = useSettings();
  const { dataVersion } = ruleset.info;
  return {
    unreadableListNames: useStore(listStore, (state) => state.unreadableListNames),
    areRulesUpdated: settings.lastDataVersionSeen !== dataVersion,
    dismissRulesUpdate: () => void updateSettings({ lastDataVersionSeen: dataVersion }),
  };
}
