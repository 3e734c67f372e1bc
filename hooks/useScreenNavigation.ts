import { router, useNavigation, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

interface ScreenNavigation {
  push(href: Href): void;
  /** Goes back, or to Lists when there is no earlier screen. */
  goBack(): void;
  /** Runs `action`, which must navigate away from the screen. */
  leaveScreen(action: () => void): void;
}

function goBackOrHome(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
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

  return {
    leaveScreen,
    push: (href) => leaveScreen(() => router.push(href)),
    goBack: () => leaveScreen(goBackOrHome),
  };
}
