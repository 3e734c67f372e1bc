import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SaveErrorBar } from '@/components/ui/SaveErrorBar';
import { colors } from '@/constants/theme';
import { useFailedWrites } from '@/hooks/useFailedWrites';

import { useAppLifecycle } from './useAppLifecycle';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

// iOS 26's full-screen back swipe would conflict with swiping an entry row closed.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function RootLayout(): ReactElement {
  const { hasFailedWrites, retryWrites } = useFailedWrites();
  useAppLifecycle();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="light" />
          <Stack screenOptions={screenOptions} />
          {hasFailedWrites && <SaveErrorBar onRetry={retryWrites} />}
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
