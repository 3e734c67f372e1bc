import { use, useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { colors, motion, radii, spacing } from '@/constants/theme';

import { BottomInsetContext } from './BottomInsetContext';
import { layout } from './layout';
import { Notice } from './Notice';

const VISIBLE_DURATION_MS = 6000;

interface SnackbarProps {
  tone?: 'info' | 'success';
  message: string;
  action?: { label: string; onPress: () => void };
  onTimeout: () => void;
}

/** Floats at the bottom of a Screen's content. Give it a new `key` to restart its timer. */
export function Snackbar({
  tone = 'info',
  message,
  action,
  onTimeout,
}: SnackbarProps): ReactElement {
  const bottom = use(BottomInsetContext) + spacing.md;
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Animated.View
      entering={FadeInDown.duration(motion.durationMs)}
      style={[layout.column, styles.snackbar, { bottom }]}
    >
      <View style={styles.frame}>
        <Notice tone={tone} message={message} action={action} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: { position: 'absolute', paddingHorizontal: spacing.xl + spacing.xs },
  frame: {
    borderRadius: radii.md,
    boxShadow: `0 0 0 2px ${colors.background}, 0 4px 14px ${colors.scrim}`,
  },
});
