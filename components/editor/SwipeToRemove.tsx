import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, motion, radii } from '@/constants/theme';

/** The leftward travel that starts the swipe, and the vertical travel that yields to scrolling. */
const ACTIVATION_DISTANCE = 12;
/** Releasing beyond this distance removes the row. It is also the width of the red label. */
const REMOVAL_DISTANCE = 96;

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

/** One pan gesture and one animated style: ReanimatedSwipeable costs several times more to mount. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const [hasSwiped, setHasSwiped] = useState(false);

  const pan = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setHasSwiped, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      'worklet';
      if (isCompleted && translationX < -REMOVAL_DISTANCE) scheduleOnRN(onRemove);
      else offset.set(withSpring(0, { ...motion.spring, overshootClamping: true }));
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <>
      {hasSwiped && (
        <View aria-hidden style={styles.background}>
          <View style={styles.label}>
            <Icon name="delete" color="textOnBackground" />
            <AppText variant="secondaryBold" color="textOnBackground" maxFontSizeMultiplier={1.2}>
              {t('common.remove')}
            </AppText>
          </View>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.statusError,
  },
  label: { width: REMOVAL_DISTANCE, alignItems: 'center' },
});
