import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePanel } from '@/components/ui/MessagePanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useServices } from '@/hooks/useServices';

import { ContactFormScreen } from './ContactFormScreen';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { feedbackClient } = useServices();
  if (feedbackClient) return <ContactFormScreen />;
  return (
    <Screen title={t('contact.title')} onBack={navigation.goBack}>
      <ScreenScrollView>
        <MessagePanel
          icon="unsubscribe"
          title={t('contact.unavailable.title')}
          message={t('contact.unavailable.message')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
