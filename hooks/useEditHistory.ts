import { useStore } from 'zustand';

import { EMPTY_HISTORY, type EditHistory } from '@/logic/lists/editHistory';
import { useAppContext } from '@/store/AppProvider';

export function useEditHistory(listId: string): EditHistory {
  return useStore(
    useAppContext().listStore,
    (state) => state.histories.get(listId) ?? EMPTY_HISTORY,
  );
}
