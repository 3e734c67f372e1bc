import { MAX_DELIVERY_ATTEMPTS } from './limits';
import type {
  FeedbackDeliveryResult,
  FeedbackDiagnostics,
  FeedbackDraft,
  FeedbackMessage,
} from './types';

export function createQueuedMessage(
  draft: FeedbackDraft,
  diagnostics: FeedbackDiagnostics,
  id: string,
  createdAt: string,
): FeedbackMessage {
  return {
    id,
    category: draft.category,
    body: draft.message,
    replyTo: draft.replyTo,
    diagnostics: draft.includeDiagnostics ? diagnostics : null,
    state: 'queued',
    attempts: 0,
    createdAt,
  };
}

export function startDelivery(message: FeedbackMessage): FeedbackMessage {
  return { ...message, state: 'sending' };
}

export function applyDeliveryResult(
  message: FeedbackMessage,
  result: FeedbackDeliveryResult,
): FeedbackMessage {
  if (result === 'accepted') return { ...message, state: 'sent' };
  if (result === 'rejected') return { ...message, state: 'failed' };
  const attempts = message.attempts + 1;
  return { ...message, attempts, state: attempts < MAX_DELIVERY_ATTEMPTS ? 'queued' : 'failed' };
}

/** Requeues a message whose request was in progress when the app's process ended. */
export function requeueInterruptedMessage(message: FeedbackMessage): FeedbackMessage {
  return message.state === 'sending' ? { ...message, state: 'queued' } : message;
}

/** True for a failed message, and for a queued one that has already used an attempt. */
export function canRetryMessage(message: FeedbackMessage): boolean {
  return message.state === 'failed' || (message.state === 'queued' && message.attempts > 0);
}

export function resetAttempts(message: FeedbackMessage): FeedbackMessage {
  return { ...message, state: 'queued', attempts: 0 };
}
