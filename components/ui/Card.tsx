import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

interface CardProps extends ViewProps {
  /** Removes the padding, for a card made of full-width rows. */
  flush?: boolean;
}

export function Card({ flush = false, style, ...viewProps }: CardProps): ReactElement {
  return <View {...viewProps} style={[styles.card, flush && styles.flush, style]} />;
}

interface PressableCardProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PressableCard({ style, ...pressableProps }: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.card,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
    boxShadow: `0 3px 0 ${colors.surfaceShadow}`,
  },
  flush: { padding: 0, overflow: 'hidden' },
  pressed: { backgroundColor: colors.surfaceSunken, transform: [{ translateY: 2 }] },
  disabled: { backgroundColor: colors.surfaceDisabled, borderColor: colors.outlineDisabled },
});
