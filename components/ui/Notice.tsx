import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  message: string;
  /** A button after the message, such as Retry or OK. */
  action?: { label: string; onPress: () => void };
}

/** An inline message that screen readers announce. */
export function Notice({ tone, message, action }: NoticeProps): ReactElement {
  const { backgroundColor, textColor, defaultIcon } = TONES[tone];
  useAnnouncement(message);
  return (
    <View role="alert" style={[layout.row, styles.notice, { backgroundColor }]}>
      <Icon name={tone === 'error' ? 'error' : defaultIcon} size={20} color={textColor} />
      <AppText
        variant="secondaryBold"
        color={textColor}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          style={({ pressed }) => [styles.action, pressed && layout.pressed]}
        >
          <AppText variant="sectionHeader" color={textColor} maxFontSizeMultiplier={1.2} centered>
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
