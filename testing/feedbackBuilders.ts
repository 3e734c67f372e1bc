import type { FeedbackDraft, FeedbackMessage } from '@/logic/feedback/types';

export function buildFeedbackDraft(overrides: Partial<FeedbackDraft> = {}): FeedbackDraft {
  return {
    category: 'bug',
    message: 'The mount is charged twice.',
    replyTo: null,
    includeDiagnostics: false,
    ...overrides,
  };
}

export function buildFeedbackMessage(overrides: Partial<FeedbackMessage> = {}): FeedbackMessage {
  return {
    id: '3f2b8c1e-7a44-4c0d-9b6e-5d1a2c3e4f50',
    category: 'bug',
    body: 'The mount is charged twice.',
    replyTo: null,
    diagnostics: null,
    state: 'queued',
    attempts: 0,
    createdAt: '2026-03-14T12:00:00.000Z',
    ...overrides,
  };
}
