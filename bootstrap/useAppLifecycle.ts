import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { useAppContext } from '@/store/AppProvider';

/** Runs the work that follows launch, foregrounding, reconnection and a device locale change. */
export function useAppLifecycle(): void {
  const { services, feedbackStore, refreshLanguage } = useAppContext();
  const deviceLocales = useLocales();

  useEffect(refreshLanguage, [refreshLanguage, deviceLocales]);

  useEffect(() => {
    // Files that cannot be deleted are in the cache directory, which the system also purges.
    services.fileExporter.deleteFiles().catch(() => undefined);

    const { flushQueue } = feedbackStore.getState();
    void flushQueue();
    const unsubscribeFromForeground = services.subscribeToForeground(() => {
      refreshLanguage();
      void flushQueue();
    });
    const unsubscribeFromConnectivity = services.connectivity.subscribe((isOnline) => {
      if (isOnline) void flushQueue();
    });
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromConnectivity();
    };
  }, [services, feedbackStore, refreshLanguage]);
}
