import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** `flush` suits ListRows, which have their own padding. `list` is for a list that scrolls itself. */
  content?: 'padded' | 'flush' | 'list';
  children: ReactNode;
}

/** Open while it is rendered. */
export function BottomSheet({
  title,
  onClose,
  content = 'padded',
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <Animated.View
        entering={FadeInDown.duration(motion.durationMs)}
        style={[
          styles.sheet,
          content === 'list' && styles.listSheet,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={[layout.row, styles.header]}>
          <AppText role="heading" variant="cardTitle" style={layout.fill}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            variant="plain"
            color="textMutedOnSurface"
            label={t('common.done')}
            onPress={onClose}
          />
        </View>
        {content === 'list' ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[content]}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '85%',
    alignSelf: 'center',
    marginTop: 'auto',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: `0 -3px 0 ${colors.accent}`,
  },
  listSheet: { height: '85%' },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  flush: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
