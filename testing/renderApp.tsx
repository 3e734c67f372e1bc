import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import type { WarbandList } from '@/logic/lists/types';
import type { LanguageSetting } from '@/logic/settings';
import { createListRepository } from '@/services/database/listRepository';
import { openDatabase } from '@/services/database/openDatabase';
import type { AppServices } from '@/services/types';
import { AppProvider } from '@/store/AppProvider';
import { createAppContext, type AppContext } from '@/store/createAppContext';

import { createTestServices } from './createTestServices';

interface RenderAppOptions {
  /** Stored, exactly as given, before the app starts. */
  lists?: WarbandList[];
  url?: string;
  language?: LanguageSetting;
  services?: Partial<AppServices>;
}

export interface RenderedApp extends AppContext {
  getPathname(): string;
  /** Unmounts the app and starts a new one on the same database and settings storage. */
  restart(options?: Pick<RenderAppOptions, 'url' | 'services'>): Promise<RenderedApp>;
  moveToForeground(): Promise<void>;
}

/** Runs the promise callbacks and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs: number = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with the accessible name `name`, then waits for the resulting writes. */
export async function press(name: string | RegExp, role: string = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Mounts the whole app: the real router, stores and SQLite, on fake timers. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const services = createTestServices(options.services);
  if (options.lists) {
    await createListRepository(await openDatabase(services.sqlConnection)).saveLists(options.lists);
  }
  const context = await createAppContext(services);
  if (options.language) {
    await context.settingsStore.getState().updateSettings({ language: options.language });
  }

  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    return <AppProvider context={context}>{children}</AppProvider>;
  }

  const { getPathname, unmount } = renderRouter('./app', {
    initialUrl: options.url,
    wrapper: Wrapper,
  });
  await advanceTime();

  return {
    ...context,
    getPathname,
    async restart({ url, services: overrides } = {}) {
      await advanceTime();
      unmount();
      return renderApp({ url, services: { ...services, ...overrides } });
    },
    async moveToForeground() {
      const onForeground = jest.mocked(services.subscribeToForeground).mock.lastCall?.[0];
      await act(async () => onForeground?.());
      await advanceTime();
    },
  };
}
