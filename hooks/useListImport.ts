import { useState } from 'react';

import type { WarbandList } from '@/logic/lists/types';

import { useListActions } from './useListActions';
import { useServices } from './useServices';

interface ListImport {
  status: 'idle' | 'saving' | 'saved' | 'failed';
  /** Resolves to false, having stored none of `lists`, when the write fails. */
  storeLists(lists: WarbandList[]): Promise<boolean>;
}

/** The confirmation step of a link import and of a restore. */
export function useListImport(): ListImport {
  const { importLists } = useListActions();
  const { playHaptic } = useServices();
  const [status, setStatus] = useState<ListImport['status']>('idle');

  async function storeLists(lists: WarbandList[]): Promise<boolean> {
    setStatus('saving');
    const isStored = await importLists(lists).then(
      () => true,
      () => false,
    );
    playHaptic(isStored ? 'impact' : 'error');
    setStatus(isStored ? 'saved' : 'failed');
    return isStored;
  }

  return { status, storeLists };
}
