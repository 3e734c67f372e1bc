import { openBrowserAsync } from 'expo-web-browser';

import { openWebPage } from './openWebPage';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('opens the URL in the in-app browser', async () => {
  await openWebPage('https://chat.test/musterhorn');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://chat.test/musterhorn');
});

it('rejects when no browser is installed', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity'));

  await expect(openWebPage('https://chat.test')).rejects.toThrow('No matching browser activity');
});
