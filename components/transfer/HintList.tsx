import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';

interface HintListProps {
  hints: { icon: IconName; text: string }[];
}

/** Short explanations on the dark background, each with an icon. */
export function HintList({ hints }: HintListProps): ReactElement {
  return (
    <View style={styles.list}>
      {hints.map(({ icon, text }) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} color="accent" />
          <AppText variant="secondary" color="textMutedOnBackground" style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, padding: spacing.sm },
});
