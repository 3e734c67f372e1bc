import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motion, radii } from '@/constants/theme';

interface MeterProps {
  value: number;
  maxValue: number;
}

/** A decorative bar that turns red above `maxValue`. The figures beside it carry the meaning. */
export function Meter({ value, maxValue }: MeterProps): ReactElement {
  const percent = maxValue > 0 ? Math.min(100, (value / maxValue) * 100) : 0;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.durationMs }),
  }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.bar, value > maxValue && styles.exceededBar, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 13, padding: 2, borderRadius: radii.pill, backgroundColor: colors.outline },
  bar: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `inset 0 2px 0 ${colors.accentHighlight}`,
  },
  exceededBar: {
    backgroundColor: colors.statusErrorHighlight,
    boxShadow: `inset 0 -3px 0 ${colors.statusError}`,
  },
});
