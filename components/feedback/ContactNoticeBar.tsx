import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/components/ui/tones';
import { spacing } from '@/constants/theme';
import type { ContactNotice } from '@/logic/feedback/types';

const NOTICE_TONES: Record<ContactNotice, Tone> = {
  queued: 'info',
  sending: 'info',
  sent: 'success',
  failed: 'error',
  saveFailed: 'error',
  deleteFailed: 'error',
};

interface ContactNoticeBarProps {
  notice: ContactNotice;
  onDismiss: () => void;
}

/** Sits above the Send button, because the message's own card can be below the fold. */
export function ContactNoticeBar({ notice, onDismiss }: ContactNoticeBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.column, styles.bar]}>
      <Notice
        tone={NOTICE_TONES[notice]}
        message={t(`contact.notices.${notice}`)}
        action={{ label: t('common.ok'), onPress: onDismiss }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.md },
});
