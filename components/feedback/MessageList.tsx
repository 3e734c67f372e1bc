import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Dialog } from '@/components/ui/Dialog';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { motion } from '@/constants/theme';
import type { FeedbackMessage } from '@/logic/feedback/types';

import { MessageCard } from './MessageCard';

interface MessageListProps {
  messages: FeedbackMessage[];
  onRetry: (message: FeedbackMessage) => void;
  /** Called after the player has confirmed. */
  onDelete: (message: FeedbackMessage) => void;
}

export function MessageList({ messages, onRetry, onDelete }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const messageToDelete = messages.find(({ id }) => id === idToDelete);
  return (
    <>
      <SectionHeader title={t('contact.yourMessages')} detail={`${messages.length}`} />
      {messages.map((message) => (
        <Animated.View
          key={message.id}
          entering={FadeIn.duration(motion.durationMs)}
          exiting={FadeOut.duration(motion.durationMs)}
        >
          <MessageCard
            message={message}
            onRetry={() => onRetry(message)}
            onDelete={() => setIdToDelete(message.id)}
          />
        </Animated.View>
      ))}
      {messageToDelete && (
        <Dialog
          title={t('contact.delete.title')}
          message={
            messageToDelete.state === 'sent' ? t('contact.delete.sent') : t('contact.delete.unsent')
          }
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => {
            setIdToDelete(null);
            onDelete(messageToDelete);
          }}
          onCancel={() => setIdToDelete(null)}
        />
      )}
    </>
  );
}
