import { useRef } from 'react';

/** The share sheet's promise cannot end the lock: it can resolve at once, or never settle (iOS). */
const RELEASE_DELAY_MS = 1000;

interface ShareLock {
  /** Returns false when `key` is already locked. */
  acquire(key: string): boolean;
  release(key: string): void;
  /** Call it when the share sheet opens. */
  releaseAfterDelay(key: string): void;
}

/** Stops a double tap from opening two share sheets. Each key is locked independently. */
export function useShareLock(): ShareLock {
  const lockedKeysRef = useRef(new Set<string>());

  function acquire(key: string): boolean {
    if (lockedKeysRef.current.has(key)) return false;
    lockedKeysRef.current.add(key);
    return true;
  }

  function release(key: string): void {
    lockedKeysRef.current.delete(key);
  }

  function releaseAfterDelay(key: string): void {
    setTimeout(() => release(key), RELEASE_DELAY_MS);
  }

  return { acquire, release, releaseAfterDelay };
}
