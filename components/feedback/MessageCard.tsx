import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { useLanguage } from '@/components/ui/useLocalize';
import { spacing } from '@/constants/theme';
import { MAX_DELIVERY_ATTEMPTS } from '@/logic/feedback/limits';
import { canRetryMessage } from '@/logic/feedback/queue';
import type { FeedbackMessage } from '@/logic/feedback/types';

import { MessageBody } from './MessageBody';

const STATE_BADGES = {
  queued: { tone: 'warning', icon: 'schedule' },
  sending: { tone: 'info', icon: 'sync' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'close' },
} as const;

function describeDelivery({ state, attempts, replyTo }: FeedbackMessage, t: TFunction): string {
  const counts = { attempts, maxAttempts: MAX_DELIVERY_ATTEMPTS };
  switch (state) {
    case 'queued':
      return attempts === 0
        ? t('contact.delivery.offline')
        : t('contact.delivery.retrying', counts);
    case 'sending':
      return t('contact.delivery.sending');
    case 'sent':
      return replyTo === null
        ? t('contact.delivery.sent')
        : t('contact.delivery.sentWithReplyTo', { replyTo });
    case 'failed':
      return attempts < MAX_DELIVERY_ATTEMPTS
        ? t('contact.delivery.rejected')
        : t('contact.delivery.exhausted', counts);
  }
}

interface MessageCardProps {
  message: FeedbackMessage;
  onRetry: () => void;
  onDelete: () => void;
}

export function MessageCard({ message, onRetry, onDelete }: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="rowTitle">{t(`contact.categories.${message.category}`)}</AppText>
          <AppText variant="caption" color="textMutedOnSurface">
            {new Date(message.createdAt).toLocaleDateString(language, {
              day: 'numeric',
              month: 'long',
              year: 'numeric',
            })}
          </AppText>
        </View>
        <Badge {...STATE_BADGES[message.state]} label={t(`contact.states.${message.state}`)} />
      </View>
      <MessageBody body={message.body} />
      <Divider />
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <AppText
            variant="secondary"
            color={message.state === 'failed' ? 'statusError' : 'textMutedOnSurface'}
          >
            {describeDelivery(message, t)}
          </AppText>
        </View>
        <IconButton
          variant="plain"
          icon="delete-outline"
          color="textMutedOnSurface"
          label={t('contact.delete.label')}
          disabled={message.state === 'sending'}
          onPress={onDelete}
        />
      </View>
      {canRetryMessage(message) && (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.md + 2 },
});
