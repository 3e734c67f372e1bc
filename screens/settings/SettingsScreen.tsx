import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutPanel } from '@/components/settings/AboutPanel';
import { HelpCard } from '@/components/settings/HelpCard';
import { InfoCard } from '@/components/settings/InfoCard';
import { LanguageCard } from '@/components/settings/LanguageCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Snackbar } from '@/components/ui/Snackbar';
import { useCommunityChat } from '@/hooks/useCommunityChat';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { BackupSection } from '@/screens/transfer/BackupSection';

const PRIVACY_ITEMS = [
  { key: 'tracking', icon: 'visibility-off' },
  { key: 'lists', icon: 'smartphone' },
  { key: 'network', icon: 'wifi-off' },
] as const;

const CREDIT_ITEMS = [
  { key: 'art', icon: 'shield' },
  { key: 'fonts', icon: 'text-fields' },
  { key: 'icons', icon: 'interests' },
  { key: 'text', icon: 'translate' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const { appInfo } = useServices();
  const { settings, updateSettings } = useSettings();
  const { messages } = useFeedback();
  const chat = useCommunityChat();
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ScreenScrollView>
        <AboutPanel appVersion={appInfo.version} edition={appInfo.edition} />
        <SectionHeader title={t('settings.language.title')} />
        <LanguageCard
          selectedSetting={settings.language}
          onSelect={(language) => updateSettings({ language })}
        />
        <SectionHeader title={t('settings.help')} />
        <HelpCard
          unsentMessageCount={messages.filter(({ state }) => state !== 'sent').length}
          isChatAvailable={chat.isAvailable}
          onBrowse={() => navigation.push('/browse')}
          onContact={() => navigation.push('/contact')}
          onOpenChat={chat.openChat}
        />
        <BackupSection />
        <SectionHeader title={t('settings.privacy.title')} />
        <InfoCard
          items={PRIVACY_ITEMS.map(({ key, icon }) => ({
            icon,
            title: t(`settings.privacy.${key}.title`),
            text: t(`settings.privacy.${key}.text`),
          }))}
        />
        <SectionHeader title={t('settings.credits.title')} />
        <InfoCard
          items={CREDIT_ITEMS.map(({ key, icon }) => ({
            icon,
            title: t(`settings.credits.${key}.title`),
            text: t(`settings.credits.${key}.text`),
          }))}
        />
      </ScreenScrollView>
      {chat.error && (
        <Snackbar message={t(`settings.chat.${chat.error}`)} onTimeout={chat.dismissError} />
      )}
    </Screen>
  );
}
