import { fireEvent, screen } from '@testing-library/react-native';

import { FakeFeedbackClient } from '@/dev/FakeFeedbackClient';
import { advanceTime, press, renderApp, typeText } from '@/testing/renderApp';
import { failInserts } from '@/testing/sqlConnection';

const MESSAGE = 'The mount is charged twice.';

async function renderContact() {
  const client = new FakeFeedbackClient();
  const app = await renderApp({ url: '/contact', services: { feedbackClient: client } });
  return { app, client };
}

async function sendMessage(text: string = MESSAGE): Promise<void> {
  await typeText('Message', text);
  await press('Send');
}

describe('sending', () => {
  it('confirms a sent message', async () => {
    await renderContact();

    await sendMessage();

    expect(screen.getByText('Message sent. Thank you!')).toBeOnTheScreen();
  });

  it('sends a question with no address or device summary by default', async () => {
    const { client } = await renderContact();

    await sendMessage();

    expect(client.receivedMessages).toMatchObject([
      { category: 'question', body: MESSAGE, replyTo: null, diagnostics: null },
    ]);
  });

  it('sends the chosen category and the reply address', async () => {
    const { client } = await renderContact();
    await press('Bug report', 'radio');
    await typeText('Reply address', ' Ana@example.org ');

    await sendMessage();

    expect(client.receivedMessages).toMatchObject([
      { category: 'bug', replyTo: 'Ana@example.org' },
    ]);
  });

  it('attaches exactly the device summary that it shows', async () => {
    const { client } = await renderContact();
    for (const value of ['1.0.0', '1.4', 'Test OS 1'])
      expect(screen.getByText(value)).toBeOnTheScreen();
    await press(/Attach a device summary/, 'checkbox');

    await sendMessage();

    expect(client.receivedMessages[0]?.diagnostics).toEqual({
      appVersion: '1.0.0',
      edition: '1.4',
      operatingSystem: 'Test OS 1',
    });
  });

  it('empties the form', async () => {
    await renderContact();

    await sendMessage();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('sends once for a double tap', async () => {
    const { client } = await renderContact();
    await typeText('Message', MESSAGE);

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await advanceTime();

    expect(client.receivedMessages).toHaveLength(1);
  });

  it('keeps the text and shows an error when the message cannot be stored', async () => {
    const { app } = await renderContact();
    await failInserts(app.services.sqlConnection, 'feedback_messages');

    await sendMessage();

    expect(screen.getByText(/Your message could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  it('says so in a build without an endpoint', async () => {
    await renderApp({ url: '/contact', services: { feedbackClient: null } });

    expect(screen.getByText('Contact is unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });
});

describe('validation', () => {
  it('counts an emoji as one character', async () => {
    await renderContact();

    await typeText('Message', 'Boar 🐗');

    expect(screen.getByText('6/2000')).toBeOnTheScreen();
  });

  it.each([
    [9, 'Write at least 10 characters.'],
    [2001, 'Use at most 2000 characters.'],
  ])('refuses a message of %i characters', async (length, expectedError) => {
    const { client } = await renderContact();

    await sendMessage('a'.repeat(length));

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(client.receivedMessages).toEqual([]);
  });

  it('refuses a malformed reply address', async () => {
    await renderContact();
    await typeText('Reply address', 'ana@');

    await sendMessage();

    expect(screen.getByText('Enter one e-mail address, or leave this empty.')).toBeOnTheScreen();
  });

  it('clears an error as soon as the text is valid', async () => {
    await renderContact();
    await sendMessage('Too short');

    await typeText('Message', MESSAGE);

    expect(screen.queryByText('Write at least 10 characters.')).toBeNull();
  });
});

describe('Back', () => {
  it('leaves an empty form without a question', async () => {
    const { app } = await renderContact();

    await press('Back');

    expect(app.getPathname()).toBe('/');
  });

  it('keeps typed text on Keep editing', async () => {
    await renderContact();
    await typeText('Message', MESSAGE);

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  it('asks again after Keep editing and leaves on Discard', async () => {
    const { app } = await renderContact();
    await typeText('Message', MESSAGE);
    await press('Back');
    await press('Keep editing');

    await press('Back');
    await press('Discard');

    expect(app.getPathname()).toBe('/');
  });
});
