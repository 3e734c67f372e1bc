import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '@/locales/createI18n';
import { NewerSchemaError } from '@/logic/errors';
import { resolveLanguage } from '@/logic/ruleset/localization';
import { ErrorScreen } from '@/screens/ErrorScreen';

interface StartupErrorProps {
  error: unknown;
  onRetry: () => void;
}

/** There is no app context at this point, so the screen uses the device's language. */
export function StartupError({ error, onRetry }: StartupErrorProps): ReactElement {
  const [deviceLocale] = useLocales();
  const cause = error instanceof NewerSchemaError ? 'newerDatabase' : 'database';
  return (
    <I18nextProvider i18n={createI18n(resolveLanguage(deviceLocale.languageTag))}>
      <SafeAreaProvider>
        <ErrorScreen cause={cause} onRetry={onRetry} />
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
