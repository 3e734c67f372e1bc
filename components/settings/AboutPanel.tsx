import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { layout } from '@/components/ui/layout';

interface AboutPanelProps {
  appVersion: string;
  edition: string;
}

export function AboutPanel({ appVersion, edition }: AboutPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FramedPanel>
      <View style={layout.row}>
        <Image
          aria-hidden
          source={require('@/assets/images/adaptive-icon.png')}
          style={styles.icon}
        />
        <View style={layout.fill}>
          <AppText variant="screenTitle">{t('common.appName')}</AppText>
          <AppText variant="secondaryBold" color="textMutedOnSurface">
            {`${t('common.edition', { edition })} · ${t('settings.version', { appVersion })}`}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" color="textMutedOnSurface">
        {t('settings.disclaimer')}
      </AppText>
    </FramedPanel>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the transparent border of the adaptive icon.
  icon: { width: 112, height: 112, marginVertical: -27, marginHorizontal: -29 },
});
