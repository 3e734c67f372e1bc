import { useFocusEffect } from 'expo-router';

import { useServices } from './useServices';

/** Follows focus, not mounting: a screen stays mounted under the one that covers it. */
export function useKeepAwakeWhileFocused(): void {
  const services = useServices();
  useFocusEffect(() => services.keepScreenAwake());
}
