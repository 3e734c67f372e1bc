import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/constants/theme';

const PEAK_SCALE = 1.12;
const RISE_DURATION_MS = 70;

interface PulseOnChangeProps {
  value: number;
  children: ReactNode;
}

/** Springs its children when `value` changes. The new figure itself shows at once. */
export function PulseOnChange({ value, children }: PulseOnChangeProps): ReactElement {
  const scale = useSharedValue(1);
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (previousValueRef.current === value) return;
    previousValueRef.current = value;
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, { duration: RISE_DURATION_MS }),
        withSpring(1, motion.spring),
      ),
    );
  }, [value, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
