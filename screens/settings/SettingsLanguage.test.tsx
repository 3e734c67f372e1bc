import { screen } from '@testing-library/react-native';

import { press, renderApp, type RenderedApp } from '@/testing/renderApp';

function renderOnDevice(languageTag: string): Promise<RenderedApp> {
  const getDeviceLocale = jest.fn(() => ({ languageTag, regionCode: null }));
  return renderApp({ url: '/settings', services: { getDeviceLocale } });
}

async function changeDeviceLanguage(app: RenderedApp, languageTag: string): Promise<void> {
  jest.mocked(app.services.getDeviceLocale).mockReturnValue({ languageTag, regionCode: null });
  await app.moveToForeground();
}

it('selects System on a fresh install', async () => {
  await renderOnDevice('en-GB');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/System/);
});

it.each([
  ['Français', 'Réglages'],
  ['Español', 'Ajustes'],
])('switches to %s at once', async (languageName, expectedTitle) => {
  await renderOnDevice('en-GB');

  await press(languageName, 'radio');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  const app = await renderOnDevice('en-GB');
  await press('Español', 'radio');

  await app.restart({ url: '/settings' });

  expect(screen.getByText('Ajustes')).toBeOnTheScreen();
});

it.each([
  ['fr-CA', 'Réglages'],
  ['es-419', 'Ajustes'],
  ['de-DE', 'Settings'],
])('with System on a %s device shows "%s"', async (languageTag, expectedTitle) => {
  await renderOnDevice(languageTag);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('with System follows the device while the app runs', async () => {
  const app = await renderOnDevice('en-GB');

  await changeDeviceLanguage(app, 'fr-FR');

  expect(screen.getByText('Réglages')).toBeOnTheScreen();
});

it('with a chosen language ignores a change on the device', async () => {
  const app = await renderOnDevice('en-GB');
  await press('Español', 'radio');

  await changeDeviceLanguage(app, 'fr-FR');

  expect(screen.getByText('Ajustes')).toBeOnTheScreen();
});

it("returns to the device's language on System", async () => {
  await renderOnDevice('fr-FR');
  await press('English', 'radio');

  await press(/System/, 'radio');

  expect(screen.getByText('Réglages')).toBeOnTheScreen();
});
