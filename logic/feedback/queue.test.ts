import { buildFeedbackDraft, buildFeedbackMessage } from '@/testing/feedbackBuilders';

import {
  applyDeliveryResult,
  canRetryMessage,
  createQueuedMessage,
  requeueInterruptedMessage,
  resetAttempts,
  startDelivery,
} from './queue';

const TEMPORARY_FAILURES = ['networkError', 'timeout', 'serverError'] as const;

describe('createQueuedMessage', () => {
  const diagnostics = { appVersion: '1.0.0', edition: '1.4', operatingSystem: 'iOS 26.1' };
  const createdAt = '2026-03-14T12:00:00.000Z';

  it('starts queued with no attempts', () => {
    const message = createQueuedMessage(buildFeedbackDraft(), diagnostics, 'id', createdAt);

    expect(message).toMatchObject({ state: 'queued', attempts: 0 });
  });

  it('omits the diagnostics unless the draft includes them', () => {
    const draft = buildFeedbackDraft({ includeDiagnostics: false });

    expect(createQueuedMessage(draft, diagnostics, 'id', createdAt).diagnostics).toBeNull();
  });
});

describe('startDelivery', () => {
  it('moves a queued message to sending', () => {
    expect(startDelivery(buildFeedbackMessage({ state: 'queued' })).state).toBe('sending');
  });
});

describe('applyDeliveryResult', () => {
  it('marks an accepted message sent', () => {
    const message = buildFeedbackMessage({ state: 'sending' });

    expect(applyDeliveryResult(message, 'accepted').state).toBe('sent');
  });

  it('marks a message sent on its fifth attempt', () => {
    const message = buildFeedbackMessage({ state: 'sending', attempts: 4 });

    expect(applyDeliveryResult(message, 'accepted').state).toBe('sent');
  });

  it('fails a rejected message on its first attempt', () => {
    const message = buildFeedbackMessage({ state: 'sending', attempts: 0 });

    expect(applyDeliveryResult(message, 'rejected').state).toBe('failed');
  });

  it.each(TEMPORARY_FAILURES)('requeues after the fourth %s', (result) => {
    const message = buildFeedbackMessage({ state: 'sending', attempts: 3 });

    expect(applyDeliveryResult(message, result)).toMatchObject({ state: 'queued', attempts: 4 });
  });

  it.each(TEMPORARY_FAILURES)('fails after the fifth %s', (result) => {
    const message = buildFeedbackMessage({ state: 'sending', attempts: 4 });

    expect(applyDeliveryResult(message, result)).toMatchObject({ state: 'failed', attempts: 5 });
  });
});

describe('requeueInterruptedMessage', () => {
  it('requeues a sending message without using an attempt', () => {
    const message = buildFeedbackMessage({ state: 'sending', attempts: 2 });

    expect(requeueInterruptedMessage(message)).toMatchObject({ state: 'queued', attempts: 2 });
  });

  it.each(['queued', 'sent', 'failed'] as const)('keeps the state %s', (state) => {
    expect(requeueInterruptedMessage(buildFeedbackMessage({ state })).state).toBe(state);
  });
});

describe('resetAttempts', () => {
  it('requeues a failed message with no attempts', () => {
    const message = buildFeedbackMessage({ state: 'failed', attempts: 5 });

    expect(resetAttempts(message)).toMatchObject({ state: 'queued', attempts: 0 });
  });
});

describe('canRetryMessage', () => {
  it.each([
    ['failed', 0, true],
    ['queued', 1, true],
    ['queued', 0, false],
    ['sending', 1, false],
    ['sent', 1, false],
  ] as const)('for %s with %i attempts is %s', (state, attempts, expected) => {
    expect(canRetryMessage(buildFeedbackMessage({ state, attempts }))).toBe(expected);
  });
});
