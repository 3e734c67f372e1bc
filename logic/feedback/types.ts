import type { z } from 'zod';

import type { feedbackFormSchema, feedbackMessageSchema, feedbackRequestSchema } from './schema';

export type FeedbackMessage = z.infer<typeof feedbackMessageSchema>;
export type FeedbackCategory = FeedbackMessage['category'];
export type FeedbackMessageState = FeedbackMessage['state'];
export type FeedbackDiagnostics = NonNullable<FeedbackMessage['diagnostics']>;

export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
export type FeedbackFormInput = z.input<typeof feedbackFormSchema>;
export type FeedbackDraft = z.output<typeof feedbackFormSchema>;

/** `accepted` is a 2xx response, `rejected` a 4xx response and `serverError` any other. */
export type FeedbackDeliveryResult =
  'accepted' | 'rejected' | 'serverError' | 'networkError' | 'timeout';

/** The outcome of the player's last action on the Contact screen. */
export type ContactNotice = FeedbackMessageState | 'saveFailed' | 'deleteFailed';
