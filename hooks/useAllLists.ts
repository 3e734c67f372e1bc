import { useFocusEffect } from 'expo-router';
import { useState } from 'react';

import type { WarbandList } from '@/logic/lists/types';
import { useAppContext } from '@/store/AppProvider';

/**
 * Returns every list by id. The result is updated only while the screen has focus, so that an edit
 * on a screen above it does no work proportional to the number of lists.
 */
export function useAllLists(): ReadonlyMap<string, WarbandList> {
  const { listStore } = useAppContext();
  const [lists, setLists] = useState(() => listStore.getState().lists);
  useFocusEffect(() => {
    setLists(listStore.getState().lists);
    return listStore.subscribe((state) => setLists(state.lists));
  });
  return lists;
}
