import { useEffect, useState } from 'react';

import { getDataUpdate, type DataUpdate } from '@/logic/lists/dataUpdate';
import type { WarbandList } from '@/logic/lists/types';

import { useListActions } from './useListActions';
import { useRuleset } from './useRuleset';

/** Returns what a data update changed in `list`, on the first opening after that update only. */
export function useDataUpdate(list: WarbandList): {
  dataUpdate: DataUpdate | null;
  dismissDataUpdate(): void;
} {
  const ruleset = useRuleset();
  const { acknowledgeDataUpdate } = useListActions();
  const [dataUpdate, setDataUpdate] = useState(() => getDataUpdate(list, ruleset));
  useEffect(() => acknowledgeDataUpdate(list.id), [acknowledgeDataUpdate, list.id]);
  return { dataUpdate, dismissDataUpdate: () => setDataUpdate(null) };
}
