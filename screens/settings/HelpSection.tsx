import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsLink } from '@/components/settings/SettingsLink';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCommunityChat } from '@/hooks/useCommunityChat';
import { useFeedback } from '@/hooks/useFeedback';

interface HelpSectionProps {
  onBrowse: () => void;
  onContact: () => void;
}

export function HelpSection({ onBrowse, onContact }: HelpSectionProps): ReactElement {
  const { t } = useTranslation();
  const chat = useCommunityChat();
  const unsentCount = useFeedback().messages.filter(({ state }) => state !== 'sent').length;
  return (
    <>
      <SectionHeader title={t('settings.help')} />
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
          description={
            unsentCount > 0
              ? t('settings.contact.unsent', { count: unsentCount })
              : t('settings.contact.description')
          }
          onPress={onContact}
        />
        <Divider />
        <SettingsLink
          icon="forum"
          title={t('settings.chat.title')}
          description={
            chat.isAvailable ? t('settings.chat.description') : t('settings.chat.unavailable')
          }
          external
          disabled={!chat.isAvailable}
          onPress={chat.openChat}
        />
      </Card>
      {chat.error && <Notice tone="warning" message={t(`settings.chat.${chat.error}`)} />}
    </>
  );
}
