import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';

interface NotFoundScreenProps {
  subject?: 'page' | 'list' | 'entry' | 'warband';
}

export function NotFoundScreen({ subject = 'page' }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  return (
    <Screen
      title={t('common.notFound.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('common.backToLists')} onPress={navigation.goHome} grow />}
    >
      <ScreenScrollView>
        <MessagePanel
          icon="explore-off"
          title={t(`common.notFound.${subject}.title`)}
          message={t(`common.notFound.${subject}.message`)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
