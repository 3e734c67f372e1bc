import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useScreenNavigation } from './useScreenNavigation';

interface DiscardGuard {
  /** True while a navigation is blocked until `discard` or `keepEditing` is called. */
  isConfirmingDiscard: boolean;
  /** The handler of the header's Back button. */
  goBack(): void;
  discard(): void;
  keepEditing(): void;
}

/** Blocks Back, the back swipe and Android's back button while `hasUnsavedText` is true. */
export function useDiscardGuard(hasUnsavedText: boolean): DiscardGuard {
  const navigation = useNavigation();
  const screenNavigation = useScreenNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));
  return {
    isConfirmingDiscard: blockedAction !== null,
    // After a blocked call, `screenNavigation.goBack` would ignore every later one as a double tap.
    goBack: hasUnsavedText ? () => router.back() : screenNavigation.goBack,
    discard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
  };
}
