import { useStore } from 'zustand';

import { useAppContext } from '@/store/AppProvider';

export function useFailedWrites(): { hasFailedWrites: boolean; retryWrites(): Promise<void> } {
  const { failedWrites, retryWrites } = useStore(useAppContext().saveStore);
  return { hasFailedWrites: failedWrites.size > 0, retryWrites };
}
