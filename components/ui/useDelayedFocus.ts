import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

const FOCUS_DELAY_MS = 150;

/**
 * Replaces `autoFocus` inside a sheet or dialog. On Android, a new modal's window has no focus yet
 * when the field mounts, so `autoFocus` would not open the keyboard.
 */
export function useDelayedFocus(isEnabled: boolean = true): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);
  return inputRef;
}
