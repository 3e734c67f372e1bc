import { screen } from '@testing-library/react-native';

import { buildList } from '@/testing/listBuilders';
import { press, renderApp } from '@/testing/renderApp';

it('recruits a profile with the language set to Spanish', async () => {
  await renderApp({ lists: [buildList()], url: '/lists/raiders', language: 'es' });

  await press('Reclutar');
  await press(/^Champion \(es\)/);

  expect(screen.getByRole('button', { name: /^Champion \(es\)/ })).toHaveTextContent(/Espada/);
  expect(screen.getByText('40/350')).toBeOnTheScreen();
});
