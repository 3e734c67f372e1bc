import { useAppContext } from '@/store/AppProvider';
import type { ListState } from '@/store/listStore';

type ListActions = Omit<
  ListState,
  'lists' | 'histories' | 'unreadableLists' | 'isUnreadableNoticeDismissed'
>;

/** Returns the list store's actions without subscribing to its state. */
export function useListActions(): ListActions {
  return useAppContext().listStore.getInitialState();
}
