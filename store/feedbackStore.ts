import { createStore, type StoreApi } from 'zustand';

import { buildDiagnostics } from '@/logic/feedback/diagnostics';
import {
  applyDeliveryResult,
  canRetryMessage,
  createQueuedMessage,
  requeueInterruptedMessage,
  resetAttempts,
  startDelivery,
} from '@/logic/feedback/queue';
import type { FeedbackDraft, FeedbackMessage } from '@/logic/feedback/types';
import { createFeedbackRepository } from '@/services/database/feedbackRepository';
import type { Database } from '@/services/database/openDatabase';
import type { AppServices } from '@/services/types';

export interface FeedbackState {
  /** Oldest first. */
  messages: FeedbackMessage[];
  /** Stores `draft`, starts a flush and resolves to the message id. Rejects on a failed write. */
  submitMessage(draft: FeedbackDraft): Promise<string>;
  /** Makes one attempt for each queued message, or none while offline. Never rejects. */
  flushQueue(): Promise<void>;
  /** Resets the attempt count of one message and sends it. Never rejects. */
  retryMessage(messageId: string): Promise<void>;
  /** Rejects on a failed write, and the message is kept. */
  deleteMessage(messageId: string): Promise<void>;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export async function createFeedbackStore(
  database: Database,
  services: AppServices,
): Promise<FeedbackStore> {
  const repository = createFeedbackRepository(database);
  const storedMessages = await repository.loadMessages();

  return createStore<FeedbackState>()((set, get) => {
    // Launch, foreground and reconnection often coincide. A message is in this set at most once,
    // so that together they use one attempt.
    const scheduledIds = new Set<string>();
    let lastDelivery = Promise.resolve();

    function findMessage(messageId: string): FeedbackMessage | undefined {
      return get().messages.find((message) => message.id === messageId);
    }

    async function updateMessage(message: FeedbackMessage): Promise<void> {
      set({ messages: get().messages.map((other) => (other.id === message.id ? message : other)) });
      // If this write fails the row keeps its earlier state. At worst the message is sent again
      // after a restart, with the same Message-ID.
      await repository.updateDeliveryState(message).catch(() => undefined);
    }

    async function deliverMessage(messageId: string): Promise<void> {
      const isOnline = await services.connectivity.isOnline();
      scheduledIds.delete(messageId);
      const message = findMessage(messageId);
      if (!isOnline || !services.feedbackClient || message?.state !== 'queued') return;
      await updateMessage(startDelivery(message));
      const result = await services.feedbackClient.sendMessage(message);
      await updateMessage(applyDeliveryResult(message, result));
    }

    /** Deliveries run one at a time, in call order. */
    function scheduleDelivery(messageId: string): void {
      if (scheduledIds.has(messageId)) return;
      scheduledIds.add(messageId);
      lastDelivery = lastDelivery.then(() => deliverMessage(messageId));
    }

    return {
      messages: storedMessages.map(requeueInterruptedMessage),

      async submitMessage(draft) {
        const message = createQueuedMessage(
          draft,
          buildDiagnostics(services.appInfo),
          services.createId(),
          services.getCurrentTime(),
        );
        await repository.insertMessage(message);
        set({ messages: [...get().messages, message] });
        void get().flushQueue();
        return message.id;
      },

      flushQueue() {
        for (const message of get().messages) {
          if (message.state === 'queued') scheduleDelivery(message.id);
        }
        return lastDelivery;
      },

      async retryMessage(messageId) {
        const message = findMessage(messageId);
        if (!message || !canRetryMessage(message)) return;
        await updateMessage(resetAttempts(message));
        scheduleDelivery(messageId);
        await lastDelivery;
      },

      async deleteMessage(messageId) {
        await repository.deleteMessage(messageId);
        set({ messages: get().messages.filter((message) => message.id !== messageId) });
      },
    };
  });
}
