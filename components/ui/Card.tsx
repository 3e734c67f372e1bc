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
  invalid?: boolean;
}

export function Card({
  flush = false,
  invalid = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.card, flush && styles.flush, invalid && styles.invalid, style]}
    />
  );
}

interface PressableCardProps extends Omit<PressableProps, 'style' | 'children'> {
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PressableCard({
  invalid = false,
  style,
  ...pressableProps
}: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.card,
        invalid && styles.invalid,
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
  invalid: { borderColor: colors.statusErrorHighlight, backgroundColor: colors.surfaceError },
  pressed: { backgroundColor: colors.surfaceSunken, transform: [{ translateY: 2 }] },
  disabled: { backgroundColor: colors.surfaceDisabled, borderColor: colors.outlineDisabled },
});
