import { useState } from 'react';

import type { WarbandList } from '@/logic/lists/types';
import type { ListContent } from '@/logic/transfer/contentSchema';
import { createImportedList, hasEqualList } from '@/logic/transfer/importedList';
import { useAppContext } from '@/store/AppProvider';

interface SharedList {
  list: WarbandList;
  hasStoredEqual: boolean;
}

/** Creates the unstored list for `content` on mount, so that its ids are stable across retries. */
export function useSharedList(content: ListContent): SharedList {
  const { listStore, ruleset, services } = useAppContext();
  const [sharedList] = useState(() => ({
    list: createImportedList(content, ruleset, services.createId, services.getCurrentTime()),
    hasStoredEqual: hasEqualList([...listStore.getState().lists.values()], content),
  }));
  return sharedList;
}
