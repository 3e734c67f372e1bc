import { useStore } from 'zustand';

import { useAppContext } from '@/store/AppProvider';

export function useGameInProgress(listId: string): boolean {
  return useStore(useAppContext().gameSessionStore, (state) => state.sessions.has(listId));
}
