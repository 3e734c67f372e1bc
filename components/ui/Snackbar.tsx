import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { motion, spacing } from '@/constants/theme';

import { layout } from './layout';
import { Notice } from './Notice';

const VISIBLE_DURATION_MS = 6000;

interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: () => void };
  onTimeout: () => void;
}

/** Floats at the bottom of a Screen's content. Give it a new `key` to restart its timer. */
export function Snackbar({ message, action, onTimeout }: SnackbarProps): ReactElement {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Animated.View
      entering={FadeInDown.duration(motion.durationMs)}
      style={[layout.column, styles.snackbar]}
    >
      <Notice tone="info" message={message} action={action} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: { position: 'absolute', bottom: spacing.md },
});
