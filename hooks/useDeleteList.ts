import { useAppContext } from '@/store/AppProvider';

/** Returns a function that deletes a list together with its game. */
export function useDeleteList(): (listId: string) => void {
  const { listStore, gameSessionStore } = useAppContext();
  return (listId) => {
    listStore.getState().deleteList(listId);
    void gameSessionStore.getState().endGame(listId);
  };
}
