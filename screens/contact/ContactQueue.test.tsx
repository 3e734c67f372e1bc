import { act, screen } from '@testing-library/react-native';

import { FakeFeedbackClient } from '@/dev/FakeFeedbackClient';
import { advanceTime, press, renderApp, typeText } from '@/testing/renderApp';

interface SendOptions {
  isOnline?: boolean;
  result?: FakeFeedbackClient['result'];
  text?: string;
}

async function sendBugReport({
  isOnline = true,
  result = 'accepted',
  text = 'The mount is charged twice.',
}: SendOptions = {}) {
  const client = new FakeFeedbackClient();
  client.result = result;
  const app = await renderApp({ url: '/contact', services: { feedbackClient: client } });
  const isOnlineMock = jest.mocked(app.services.connectivity.isOnline).mockResolvedValue(isOnline);
  await press('Bug report', 'radio');
  await typeText('Message', text);
  await press('Send');
  return { app, client, goOnline: () => isOnlineMock.mockResolvedValue(true) };
}

it('acceptance 11: a bug report written offline is queued, then sent on foreground', async () => {
  const { app, goOnline } = await sendBugReport({ isOnline: false });
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  goOnline();
  await app.moveToForeground();

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('sends a queued message on reconnection', async () => {
  const { app, goOnline } = await sendBugReport({ isOnline: false });

  goOnline();
  await act(async () => jest.mocked(app.services.connectivity.subscribe).mock.lastCall?.[0](true));
  await advanceTime();

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('shows Sending and disables Delete during the request', async () => {
  await sendBugReport({ result: new Promise(() => {}) });

  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete message' })).toBeDisabled();
});

it('sends a message at launch if the app ended during its request', async () => {
  const { app, client } = await sendBugReport({ result: new Promise(() => {}) });
  client.result = 'accepted';

  await app.restart({ url: '/contact' });

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('shows the attempt count after a timeout', async () => {
  await sendBugReport({ result: 'timeout' });

  expect(screen.getByText(/Attempt 1 of 5 failed/)).toBeOnTheScreen();
});

it('fails a message after the fifth attempt', async () => {
  const { app } = await sendBugReport({ result: 'serverError' });

  for (let attempt = 2; attempt <= 5; attempt++) await app.moveToForeground();

  expect(screen.getByText(/Not delivered after 5 attempts/)).toBeOnTheScreen();
});

it('fails a refused message at once', async () => {
  await sendBugReport({ result: 'rejected' });

  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

it('sends a failed message on Retry', async () => {
  const { client } = await sendBugReport({ result: 'rejected' });
  client.result = 'accepted';

  await press('Retry');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('never sends a deleted message', async () => {
  const { app, client, goOnline } = await sendBugReport({ isOnline: false });

  await press('Delete message');
  await press('Delete');
  goOnline();
  await app.restart({ url: '/contact' });

  expect(client.receivedMessages).toEqual([]);
});

it('keeps a message when its deletion is cancelled', async () => {
  await sendBugReport();

  await press('Delete message');
  await press('Cancel');

  expect(screen.getByText('The mount is charged twice.')).toBeOnTheScreen();
});

it('shows an error when a message cannot be deleted', async () => {
  const { app } = await sendBugReport();
  await app.services.sqlConnection.execAsync('PRAGMA query_only = ON');

  await press('Delete message');
  await press('Delete');

  expect(screen.getByText('The message could not be deleted. Try again.')).toBeOnTheScreen();
});

it('expands a long message on Show all', async () => {
  await sendBugReport({ text: `${'a'.repeat(160)} last words` });
  expect(screen.queryByText(/last words/)).toBeNull();

  await press('Show all');

  expect(screen.getByText(/last words/)).toBeOnTheScreen();
});
