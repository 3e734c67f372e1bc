import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface MessagePanelProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** The empty, no-results, not-found or error state of a screen. */
export function MessagePanel({ icon, title, message, children }: MessagePanelProps): ReactElement {
  return (
    <Card style={styles.panel}>
      <View style={styles.iconDisc}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <AppText role="heading" variant="cardTitle" centered>
        {title}
      </AppText>
      <AppText color="textMutedOnSurface" centered>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  iconDisc: {
    alignSelf: 'center',
    padding: spacing.md + 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.outline,
  },
});
