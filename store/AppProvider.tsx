import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { AppContext } from './createAppContext';

const ReactAppContext = createContext<AppContext | null>(null);

interface AppProviderProps {
  context: AppContext;
  children: ReactNode;
}

export function AppProvider({ context, children }: AppProviderProps): ReactElement {
  return (
    <ReactAppContext value={context}>
      <I18nextProvider i18n={context.i18n}>{children}</I18nextProvider>
    </ReactAppContext>
  );
}

export function useAppContext(): AppContext {
  const context = use(ReactAppContext);
  if (!context) throw new Error('useAppContext requires an AppProvider ancestor');
  return context;
}
