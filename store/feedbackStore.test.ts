import { FakeFeedbackClient } from '@/dev/FakeFeedbackClient';
import type { FeedbackDeliveryResult, FeedbackMessage } from '@/logic/feedback/types';
import { createFeedbackRepository } from '@/services/database/feedbackRepository';
import { openDatabase } from '@/services/database/openDatabase';
import { createTestServices } from '@/testing/createTestServices';
import { buildFeedbackDraft, buildFeedbackMessage } from '@/testing/feedbackBuilders';
import { failInserts } from '@/testing/sqlConnection';

import { createFeedbackStore } from './feedbackStore';

async function createFixture(storedMessages: Partial<FeedbackMessage>[] = []) {
  const client = new FakeFeedbackClient();
  const services = createTestServices({ feedbackClient: client });
  const database = await openDatabase(services.sqlConnection);
  for (const message of storedMessages) {
    await createFeedbackRepository(database).insertMessage(buildFeedbackMessage(message));
  }
  const store = await createFeedbackStore(database, services);
  return {
    ...store.getState(),
    client,
    services,
    getMessages: () => store.getState().messages,
    getMessagesAfterRestart: async () =>
      (await createFeedbackStore(database, services)).getState().messages,
    goOffline: () => jest.mocked(services.connectivity.isOnline).mockResolvedValue(false),
  };
}

function runPendingCallbacks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

describe('submitMessage', () => {
  it('sends the message when online', async () => {
    const feedback = await createFixture();

    await feedback.submitMessage(buildFeedbackDraft());
    await runPendingCallbacks();

    expect(feedback.getMessages()).toMatchObject([{ state: 'sent' }]);
  });

  it('stores every field of the message', async () => {
    const feedback = await createFixture();
    feedback.goOffline();

    await feedback.submitMessage({
      category: 'question',
      message: 'Où est l’épée ? 🐗',
      replyTo: 'ana@example.org',
      includeDiagnostics: true,
    });

    expect(await feedback.getMessagesAfterRestart()).toEqual([
      {
        id: '00000000-0000-4000-8000-000000000001',
        category: 'question',
        body: 'Où est l’épée ? 🐗',
        replyTo: 'ana@example.org',
        diagnostics: { appVersion: '1.0.0', edition: '1.4', operatingSystem: 'Test OS 1' },
        state: 'queued',
        attempts: 0,
        createdAt: '2026-06-01T12:00:00.000Z',
      },
    ]);
  });

  it('rejects and queues nothing when the write fails', async () => {
    const feedback = await createFixture();
    await failInserts(feedback.services.sqlConnection, 'feedback_messages');

    await expect(feedback.submitMessage(buildFeedbackDraft())).rejects.toMatchObject({
      message: 'database or disk is full',
    });
    expect(feedback.getMessages()).toEqual([]);
  });
});

describe('flushQueue', () => {
  it('uses no attempt while offline', async () => {
    const feedback = await createFixture([{ state: 'queued' }]);
    feedback.goOffline();

    await feedback.flushQueue();

    expect(feedback.getMessages()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it('keeps a message queued in a build without an endpoint', async () => {
    const feedback = await createFixture([{ state: 'queued' }]);
    feedback.services.feedbackClient = null;

    await feedback.flushQueue();

    expect(feedback.getMessages()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it('sends only the queued messages, oldest first', async () => {
    const feedback = await createFixture([
      { id: 'older', state: 'queued' },
      { id: 'sent', state: 'sent' },
      { id: 'failed', state: 'failed' },
      { id: 'newer', state: 'queued' },
    ]);

    await feedback.flushQueue();

    expect(feedback.client.receivedMessages.map(({ id }) => id)).toEqual(['older', 'newer']);
  });

  it('sends one message at a time', async () => {
    const feedback = await createFixture([{ id: 'older' }, { id: 'newer' }]);
    feedback.client.result = new Promise(() => {});

    void feedback.flushQueue();
    await runPendingCallbacks();

    expect(feedback.getMessages()).toMatchObject([{ state: 'sending' }, { state: 'queued' }]);
  });

  it('uses one attempt for simultaneous flushes', async () => {
    const feedback = await createFixture([{ state: 'queued' }]);
    feedback.client.result = 'timeout';

    await Promise.all([feedback.flushQueue(), feedback.flushQueue(), feedback.flushQueue()]);

    expect(feedback.getMessages()).toMatchObject([{ state: 'queued', attempts: 1 }]);
  });

  it('stops after 5 attempts', async () => {
    const feedback = await createFixture([{ state: 'queued' }]);
    feedback.client.result = 'serverError';

    for (let flushCount = 0; flushCount < 7; flushCount++) await feedback.flushQueue();

    expect(feedback.client.receivedMessages).toHaveLength(5);
  });

  it('sends a message that was submitted during a request', async () => {
    const feedback = await createFixture([{ state: 'queued' }]);
    let resolveRequest = (_result: FeedbackDeliveryResult) => {};
    feedback.client.result = new Promise((resolve) => (resolveRequest = resolve));
    void feedback.flushQueue();
    await feedback.submitMessage(buildFeedbackDraft());

    resolveRequest('accepted');
    await runPendingCallbacks();

    expect(feedback.getMessages()).toMatchObject([{ state: 'sent' }, { state: 'sent' }]);
  });

  it('delivers a message although its state cannot be stored', async () => {
    const feedback = await createFixture([{ state: 'queued' }]);
    await feedback.services.sqlConnection.execAsync('PRAGMA query_only = ON');

    await feedback.flushQueue();

    expect(feedback.getMessages()).toMatchObject([{ state: 'sent' }]);
  });
});

describe('retryMessage', () => {
  it('counts the attempts from zero again', async () => {
    const feedback = await createFixture([{ id: 'a', state: 'failed', attempts: 5 }]);
    feedback.client.result = 'timeout';

    await feedback.retryMessage('a');

    expect(feedback.getMessages()).toMatchObject([{ state: 'queued', attempts: 1 }]);
  });

  it('sends once for a double tap', async () => {
    const feedback = await createFixture([{ id: 'a', state: 'failed' }]);
    feedback.client.result = 'timeout';

    await Promise.all([feedback.retryMessage('a'), feedback.retryMessage('a')]);

    expect(feedback.client.receivedMessages).toHaveLength(1);
  });
});

describe('deleteMessage', () => {
  it('does not restore a message deleted during its request', async () => {
    const feedback = await createFixture([{ id: 'a' }]);
    jest.spyOn(feedback.client, 'sendMessage').mockImplementation(async () => {
      await feedback.deleteMessage('a');
      return 'timeout';
    });

    await feedback.flushQueue();

    expect(feedback.getMessages()).toEqual([]);
    expect(await feedback.getMessagesAfterRestart()).toEqual([]);
  });
});

describe('a restart', () => {
  it.each([
    ['accepted', { state: 'sent', attempts: 0 }],
    ['rejected', { state: 'failed', attempts: 0 }],
    ['timeout', { state: 'queued', attempts: 1 }],
  ] as const)('keeps the state after the result %s', async (result, expectedMessage) => {
    const feedback = await createFixture([{ state: 'queued' }]);
    feedback.client.result = result;

    await feedback.flushQueue();

    expect(await feedback.getMessagesAfterRestart()).toMatchObject([expectedMessage]);
  });

  it('requeues a message left in sending', async () => {
    const feedback = await createFixture([{ state: 'sending' }]);

    expect(feedback.getMessages()).toMatchObject([{ state: 'queued' }]);
  });

  it('loads the other messages beside a malformed row', async () => {
    const feedback = await createFixture([
      { id: 'malformed', createdAt: 'yesterday' },
      { id: 'valid' },
    ]);

    expect(feedback.getMessages()).toMatchObject([{ id: 'valid' }]);
  });
});
