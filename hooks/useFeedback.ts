import { useState } from 'react';
import { useStore } from 'zustand';

import type { ContactNotice, FeedbackDraft, FeedbackMessage } from '@/logic/feedback/types';
import { useAppContext } from '@/store/AppProvider';

import { useServices } from './useServices';

interface Feedback {
  /** Newest first. */
  messages: FeedbackMessage[];
  /** After Send, follows the state of that message. */
  notice: ContactNotice | undefined;
  dismissNotice(): void;
  /** Resolves to false if `draft` could not be stored. */
  sendDraft(draft: FeedbackDraft): Promise<boolean>;
  retryMessage(message: FeedbackMessage): void;
  deleteMessage(message: FeedbackMessage): void;
}

/** The message that the last action sent, or the error with which it failed. */
interface Outcome {
  messageId?: string;
  error?: ContactNotice;
}

export function useFeedback(): Feedback {
  const feedback = useStore(useAppContext().feedbackStore);
  const { playHaptic } = useServices();
  const [outcome, setOutcome] = useState<Outcome>();

  function reportError(error: ContactNotice): void {
    playHaptic('error');
    setOutcome({ error });
  }

  return {
    messages: [...feedback.messages].reverse(),
    notice: outcome?.error ?? feedback.messages.find(({ id }) => id === outcome?.messageId)?.state,
    dismissNotice: () => setOutcome(undefined),

    async sendDraft(draft) {
      const messageId = await feedback.submitMessage(draft).catch(() => null);
      if (messageId === null) {
        reportError('saveFailed');
        return false;
      }
      playHaptic('impact');
      setOutcome({ messageId });
      return true;
    },

    retryMessage({ id }) {
      setOutcome(undefined);
      void feedback.retryMessage(id);
    },

    deleteMessage({ id }) {
      setOutcome(undefined);
      feedback.deleteMessage(id).catch(() => reportError('deleteFailed'));
    },
  };
}
