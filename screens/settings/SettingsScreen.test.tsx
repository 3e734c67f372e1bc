import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { press, renderApp, typeText } from '@/testing/renderApp';

describe('about', () => {
  it.each([
    ['the edition and the app version', 'Edition 1.4 · Version 1.0.0'],
    ['the disclaimer', /fan-made.*not affiliated with, or endorsed by/],
    ['the privacy statement', /device backup can include them\. Uninstalling the app deletes them/],
    ['the credit for the art', /game-icons\.net.*CC BY 3\.0/],
  ])('shows %s', async (_description, expectedText) => {
    await renderApp({ url: '/settings' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('links', () => {
  it.each([
    [/Browse warbands/, '/browse'],
    [/^Contact/, '/contact'],
  ])('%s opens %s', async (name, expectedPathname) => {
    const app = await renderApp({ url: '/settings' });

    await press(name);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it('counts the messages that are not sent yet', async () => {
    const app = await renderApp({ url: '/settings' });
    jest.mocked(app.services.connectivity.isOnline).mockResolvedValue(false);
    await press(/^Contact/);
    await typeText('Message', 'Can a hero ride a boar?');
    await press('Send');

    await press('Back');

    expect(screen.getByText('1 message not sent yet')).toBeOnTheScreen();
  });
});

describe('community chat', () => {
  it('opens in the in-app browser', async () => {
    const { services } = await renderApp({ url: '/settings' });

    await press(/Community chat/, 'link');

    expect(services.openWebPage).toHaveBeenCalledWith('https://chat.example.org');
  });

  it('explains that it needs a connection when offline', async () => {
    const { services } = await renderApp({ url: '/settings' });
    jest.mocked(services.connectivity.isOnline).mockResolvedValue(false);

    await press(/Community chat/, 'link');

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(services.openWebPage).not.toHaveBeenCalled();
  });

  it('shows an error when the browser fails to open', async () => {
    const openWebPage = () => Promise.reject(new Error('No matching browser activity'));
    await renderApp({ url: '/settings', services: { openWebPage } });

    await press(/Community chat/, 'link');

    expect(screen.getByText(/The chat could not be opened/)).toBeOnTheScreen();
  });

  it('is disabled with the reason in a build without a chat URL', async () => {
    const appInfo = { ...createTestServices().appInfo, chatUrl: null };

    await renderApp({ url: '/settings', services: { appInfo } });

    expect(screen.getByRole('link', { name: /has no chat link/ })).toBeDisabled();
  });
});
