import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { FramedPanel } from './FramedPanel';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Open while it is rendered. It scrolls when the keyboard leaves too little height. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onCancel}>
      <Animated.View
        entering={FadeIn.duration(motion.durationMs)}
        style={[styles.dialog, { paddingTop: insets.top }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <FramedPanel style={styles.panel}>
            <AppText role="heading" variant="cardTitle" centered>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textMutedOnSurface" centered>
                {message}
              </AppText>
            )}
            {children}
            <View style={styles.buttons}>
              <View style={styles.button}>
                <Button
                  variant="secondary"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={onCancel}
                />
              </View>
              <View style={styles.button}>
                <Button
                  variant={destructive ? 'destructive' : 'primary'}
                  label={confirmLabel}
                  onPress={onConfirm}
                />
              </View>
            </View>
          </FramedPanel>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    marginVertical: 'auto',
  },
  content: { padding: spacing.lg },
  panel: { padding: spacing.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
});
