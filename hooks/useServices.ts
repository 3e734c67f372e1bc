import { useAppContext } from '@/store/AppProvider';
import type { AppServices } from '@/store/createAppContext';

export function useServices(): AppServices {
  return useAppContext().services;
}
