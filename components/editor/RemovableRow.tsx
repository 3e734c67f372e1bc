import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  LinearTransition,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, motion, radii, spacing } from '@/constants/theme';

/** The leftward travel that starts the swipe, and the vertical travel that yields to scrolling. */
const ACTIVATION_DISTANCE = 12;
/** Releasing beyond this distance removes the row. It is also the width of the red label. */
const REMOVAL_DISTANCE = 96;

const ROW_ENTERING = FadeIn.duration(motion.durationMs);
const ROW_EXITING = FadeOut.duration(motion.durationMs);
const ROW_TRANSITION = LinearTransition.duration(motion.durationMs);

interface RemovableRowProps {
  onRemove: () => void;
  children: ReactNode;
}

/**
 * A row that animates in and out, and that a leftward swipe removes. It is one pan gesture on one
 * animated view, because the editor mounts many rows and ReanimatedSwipeable has several of each.
 */
export function RemovableRow({ onRemove, children }: RemovableRowProps): ReactElement {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  const pan = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      'worklet';
      if (isCompleted && translationX < -REMOVAL_DISTANCE) {
        scheduleOnRN(onRemove);
        return;
      }
      offset.set(withSpring(0, { ...motion.spring, overshootClamping: true }));
      scheduleOnRN(setIsSwiping, false);
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        entering={ROW_ENTERING}
        exiting={ROW_EXITING}
        layout={ROW_TRANSITION}
        style={[styles.row, offsetStyle]}
      >
        {children}
        {isSwiping && (
          <View aria-hidden style={styles.action}>
            <View style={styles.label}>
              <Icon name="delete" color="textOnBackground" />
              <AppText variant="secondaryBold" color="textOnBackground" maxFontSizeMultiplier={1.2}>
                {t('common.remove')}
              </AppText>
            </View>
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md + 2 },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.statusError,
  },
  label: { width: REMOVAL_DISTANCE, alignItems: 'center' },
});
