import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { AppProvider } from '@/store/AppProvider';
import { createAppContext, type AppContext, type AppServices } from '@/store/createAppContext';

import { loadFonts } from './loadFonts';
import { StartupError } from './StartupError';

export type ServicesFactory = () => Promise<AppServices>;

interface AppLoaderProps {
  createServices: ServicesFactory;
  children: ReactNode;
}

async function startApp(
  createServices: ServicesFactory,
): Promise<PromiseSettledResult<AppContext>> {
  // If the fonts fail to load, the app is still usable in the system font.
  const [result] = await Promise.allSettled([createServices().then(createAppContext), loadFonts()]);
  return result;
}

/** Keeps the splash screen up until the fonts and the stores are loaded or the database fails. */
export function AppLoader({ createServices, children }: AppLoaderProps): ReactElement | null {
  const [result, setResult] = useState<PromiseSettledResult<AppContext> | null>(null);

  useEffect(() => {
    if (result) hideSplashScreen();
    else void startApp(createServices).then(setResult);
  }, [result, createServices]);

  if (!result) return null;
  if (result.status === 'rejected') {
    return <StartupError error={result.reason} onRetry={() => setResult(null)} />;
  }
  return <AppProvider context={result.value}>{children}</AppProvider>;
}
