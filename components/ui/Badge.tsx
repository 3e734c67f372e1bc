import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  tone: Tone;
  label: string;
  /** Replaces the tone's own icon. */
  icon?: IconName;
}

export function Badge({ tone, label, icon }: BadgeProps): ReactElement {
  const { backgroundColor, textColor, defaultIcon } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon ?? defaultIcon} size={14} color={textColor} />
      <AppText variant="caption" color={textColor} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
