import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii, spacing } from '@/constants/theme';

import { NavigationCard } from './NavigationCard';

interface CoreRulesCardProps {
  edition: string;
  onPress: () => void;
}

export function CoreRulesCard({ edition, onPress }: CoreRulesCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationCard
      emblem={
        <View style={styles.emblem}>
          <Icon name="menu-book" size={26} color="accent" />
        </View>
      }
      title={t('browse.coreRules.title')}
      caption={t('common.edition', { edition })}
      description={t('browse.coreRules.description')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  emblem: {
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.outline,
  },
});
