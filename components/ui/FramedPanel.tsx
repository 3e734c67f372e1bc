import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/constants/theme';

const GEM_SIZE = 15;
const GEM_OFFSET = -3;

const GEM_POSITIONS = [
  { top: GEM_OFFSET, left: GEM_OFFSET },
  { top: GEM_OFFSET, right: GEM_OFFSET },
  { bottom: GEM_OFFSET, left: GEM_OFFSET },
  { bottom: GEM_OFFSET, right: GEM_OFFSET },
];

interface FramedPanelProps {
  children: ReactNode;
  /** Applies to the parchment inside the frame. */
  style?: StyleProp<ViewStyle>;
}

/** Parchment in a gold frame with corner gems. Use it once per screen, for the summary. */
export function FramedPanel({ children, style }: FramedPanelProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={[styles.parchment, style]}>{children}</View>
      {GEM_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.gem, position]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginBottom: spacing.xs,
    padding: 5,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.accent,
    boxShadow: `inset 0 2px 0 ${colors.accentHighlight}, inset 0 -4px 3px ${colors.surfaceBorder}, 0 5px 0 ${colors.outline}`,
  },
  parchment: {
    gap: spacing.md,
    padding: spacing.md + 2,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.surfaceShadow,
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 18px ${colors.surfaceDivider}`,
  },
  gem: {
    position: 'absolute',
    width: GEM_SIZE,
    height: GEM_SIZE,
    borderRadius: 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.selection,
    boxShadow: `inset 3px 3px 0 ${colors.selectionHighlight}, 0 0 0 1px ${colors.outline}`,
    transform: [{ rotate: '45deg' }],
  },
});
