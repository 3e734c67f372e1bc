import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppLoader, type ServicesFactory } from './AppLoader';

const routeContext = require.context('../app');

/** Starts the app on the services that the entry point provides. */
export function registerApp(createServices: ServicesFactory): void {
  function App(): ReactElement {
    return (
      <AppLoader createServices={createServices}>
        <ExpoRoot context={routeContext} />
      </AppLoader>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
