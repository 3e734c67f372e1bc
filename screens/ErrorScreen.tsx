import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

interface ErrorScreenProps {
  cause: 'database' | 'newerDatabase' | 'render';
  onRetry: () => void;
}

/** Needs neither the router nor the app context, because either may be what failed. */
export function ErrorScreen({ cause, onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      footer={
        <Button
          label={cause === 'render' ? t('common.backToLists') : t('common.retry')}
          onPress={onRetry}
          grow
        />
      }
    >
      <ScreenScrollView>
        <MessagePanel
          icon="report-problem"
          title={t(`common.errors.${cause}.title`)}
          message={t(`common.errors.${cause}.message`)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
