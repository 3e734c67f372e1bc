import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestServices } from '@/testing/createTestServices';

import { AppLoader } from './AppLoader';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageTag: 'en-GB' }] }));

function renderLoader(createServices) {
  render(
    <AppLoader createServices={createServices}>
      <Text>Started</Text>
    </AppLoader>,
  );
}

it('explains a database that fails to open', async () => {
  renderLoader(() => Promise.reject(new Error('unable to open database file')));

  expect(await screen.findByText('Your lists could not be opened')).toBeOnTheScreen();
});

it('asks for an update when the schema is newer', async () => {
  const services = createTestServices();
  await services.sqlConnection.execAsync('PRAGMA user_version = 999');

  renderLoader(async () => services);

  expect(await screen.findByText('Update Musterhorn')).toBeOnTheScreen();
});

it('starts the app when Retry succeeds', async () => {
  renderLoader(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('database is locked'))
      .mockResolvedValue(createTestServices()),
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Started')).toBeOnTheScreen();
});
