import { router, useNavigation, type Href } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

/** The path of the List editor's file in app/. */
const EDITOR_ROUTE_NAME = 'lists/[listId]/index';

interface ScreenNavigation {
  push(href: Href): void;
  goBack(): void;
  /** Returns to Lists. */
  goHome(): void;
  /**
   * Returns to the List editor and runs `action` in the same render, so that this screen never
   * shows its result.
   */
  returnToEditor(listId: string, action?: () => void): void;
  /** Like `returnToEditor`, but returns to Lists. */
  goHomeAndRun(action: () => void): void;
  /** Runs `action`, which must navigate away from the screen. */
  leaveScreen(action: () => void): void;
}

/** After one navigation, further ones are ignored until the screen has focus again (double taps). */
export function useScreenNavigation(): ScreenNavigation {
  const isLeavingRef = useRef(false);
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        isLeavingRef.current = false;
      }),
    [navigation],
  );

  function leaveScreen(action: () => void): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    action();
  }

  // `navigation` acts at once, whereas `router` queues its actions until after the next render.
  function returnToEditor(listId: string, action?: () => void): void {
    leaveScreen(() => {
      navigation.dispatch(StackActions.popTo(EDITOR_ROUTE_NAME, { listId }));
      action?.();
    });
  }

  function goHomeAndRun(action: () => void): void {
    leaveScreen(() => {
      navigation.dispatch(StackActions.popToTop());
      action();
    });
  }

  return {
    push: (href) => leaveScreen(() => router.push(href)),
    goBack: () =>
      leaveScreen(() => (navigation.canGoBack() ? navigation.goBack() : router.replace('/'))),
    goHome: () => leaveScreen(() => router.dismissTo('/')),
    returnToEditor,
    goHomeAndRun,
    leaveScreen,
  };
}
