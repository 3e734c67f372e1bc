import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';

interface InfoCardProps {
  items: { icon: IconName; title: string; text: string }[];
}

export function InfoCard({ items }: InfoCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {items.map(({ icon, title, text }) => (
        <View key={title} accessible style={[layout.row, styles.item]}>
          <Icon name={icon} color="textMutedOnSurface" />
          <View style={layout.fill}>
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="secondary" color="textMutedOnSurface">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md + 2, padding: spacing.md + 2 },
  item: { alignItems: 'flex-start' },
});
