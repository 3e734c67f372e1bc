import { useStore } from 'zustand';

import { useAppContext } from '@/store/AppProvider';
import type { SettingsState } from '@/store/settingsStore';

export function useSettings(): SettingsState {
  return useStore(useAppContext().settingsStore);
}
