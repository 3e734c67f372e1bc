import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeaderIllustration } from '@/components/ui/HeaderIllustration';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { spacing } from '@/constants/theme';

const ILLUSTRATION_HEIGHT = 212;
/** The ground at the bottom of the illustration lies behind the content that follows. */
const GROUND_OVERLAP = 30;

interface ListsHeaderProps {
  edition: string;
  onBrowse: () => void;
  onOpenSettings: () => void;
}

export function ListsHeader({ edition, onBrowse, onOpenSettings }: ListsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View style={styles.header}>
      <HeaderIllustration warband={null} height={ILLUSTRATION_HEIGHT} variant="full" />
      <View style={[layout.column, layout.tightRow]}>
        <AppText
          role="heading"
          variant={isCompact ? 'figure' : 'wordmark'}
          color="textOnBackground"
          maxFontSizeMultiplier={1}
          shadowed
          style={layout.fill}
        >
          {t('common.appName')}
        </AppText>
        <IconButton icon="menu-book" label={t('lists.browse')} onPress={onBrowse} />
        <IconButton icon="settings" label={t('lists.settings')} onPress={onOpenSettings} />
      </View>
      <AppText
        variant="secondary"
        color="textOnBackground"
        maxFontSizeMultiplier={1.3}
        style={layout.column}
      >
        {t('lists.subtitle', { edition })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: ILLUSTRATION_HEIGHT - GROUND_OVERLAP, paddingTop: spacing.xs },
});
