import { useStore } from 'zustand';

import { useAppContext } from '@/store/AppProvider';

import { useSettings } from './useSettings';

interface ListNotices {
  /** Empty once the notice is dismissed. */
  unreadableListNames: string[];
  dismissUnreadableNotice(): void;
  areRulesUpdated: boolean;
  dismissRulesUpdate(): void;
}

export function useListNotices(): ListNotices {
  const { listStore, ruleset } = useAppContext();
  const { settings, updateSettings } = useSettings();
  const { dataVersion } = ruleset.info;
  const { lastDataVersionSeen } = settings;
  const unreadableLists = useStore(listStore, (state) => state.unreadableLists);
  const isDismissed = useStore(listStore, (state) => state.isUnreadableNoticeDismissed);
  return {
    unreadableListNames: isDismissed ? [] : unreadableLists.map((list) => list.name),
    dismissUnreadableNotice: () => listStore.getState().dismissUnreadableNotice(),
    areRulesUpdated: lastDataVersionSeen !== null && lastDataVersionSeen !== dataVersion,
    dismissRulesUpdate: () => void updateSettings({ lastDataVersionSeen: dataVersion }),
  };
}
