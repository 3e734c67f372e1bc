import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorScreen } from './ErrorScreen';

/** The stores are above the router, so remounting it loses no edit. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function returnToLists(): void {
    router.replace('/');
    void retry();
  }

  return <ErrorScreen cause="render" onRetry={returnToLists} />;
}
