import { useEffect, useRef } from 'react';

import { useServices } from './useServices';

/** Plays the error haptic when `errorCount` rises. */
export function useErrorHaptic(errorCount: number): void {
  const { playHaptic } = useServices();
  const previousCountRef = useRef(errorCount);
  useEffect(() => {
    if (errorCount > previousCountRef.current) playHaptic('error');
    previousCountRef.current = errorCount;
  }, [errorCount, playHaptic]);
}
