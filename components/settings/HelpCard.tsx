import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';

import { SettingsLink } from './SettingsLink';

interface HelpCardProps {
  unsentMessageCount: number;
  isChatAvailable: boolean;
  onBrowse: () => void;
  onContact: () => void;
  onOpenChat: () => void;
}

export function HelpCard({
  unsentMessageCount,
  isChatAvailable,
  onBrowse,
  onContact,
  onOpenChat,
}: HelpCardProps): ReactElement {
  const { t } = useTranslation();
  const contactDescription =
    unsentMessageCount > 0
      ? t('settings.contact.unsent', { count: unsentMessageCount })
      : t('settings.contact.description');
  return (
    <Card flush>
      <SettingsLink
        icon="menu-book"
        title={t('settings.browse.title')}
        description={t('settings.browse.description')}
        onPress={onBrowse}
      />
      <Divider />
      <SettingsLink
        icon="mail"
        title={t('contact.title')}
        description={contactDescription}
        onPress={onContact}
      />
      <Divider />
      <SettingsLink
        icon="forum"
        title={t('settings.chat.title')}
        description={
          isChatAvailable ? t('settings.chat.description') : t('settings.chat.unavailable')
        }
        external
        disabled={!isChatAvailable}
        onPress={onOpenChat}
      />
    </Card>
  );
}
