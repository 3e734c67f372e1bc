import { useDeferredValue } from 'react';

/**
 * True for a component's first render, and false from a low-priority render just after it.
 * A long screen uses it to paint its first screenful before it mounts the rest.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
