import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@/testing/renderApp';

it('explains an unknown route', async () => {
  await renderApp({ url: '/no-such-page' });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

it('leads back to Lists', async () => {
  const app = await renderApp({ url: '/no-such-page' });

  await press('Back to lists');

  expect(app.getPathname()).toBe('/');
});
