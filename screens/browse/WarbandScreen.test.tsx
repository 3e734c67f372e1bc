import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, typeText } from '@/testing/renderApp';

const WARBAND_URL = '/browse/mercenaries';

it('acceptance 10: shows the English text of a rule that has no Spanish text', async () => {
  await renderApp({ url: WARBAND_URL, language: 'es' });

  await press('Infiltrate (es)');

  expect(screen.getByText('Deploy after the enemy.')).toBeOnTheScreen();
  expect(screen.getByText('Regla especial · Solo en inglés')).toBeOnTheScreen();
});

it.each([
  ['en', 'Leaders', 'Exactly 1'],
  ['fr', 'Meneurs', 'Exactement 1'],
  ['es', 'Líderes', 'Exactamente 1'],
] as const)('heads an archetype with its limit in %s', async (language, title, limit) => {
  await renderApp({ url: WARBAND_URL, language });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(limit)).toBeOnTheScreen();
});

it('shows the stat block of a profile', async () => {
  await renderApp({ url: WARBAND_URL });

  expect(screen.getByLabelText('Leadership 9')).toBeOnTheScreen();
});

it.each([
  ['Rules', 'Reroll one rout test.'],
  ['Equipment', 'Lance rules.'],
  ['Skills', 'Duellist rules.'],
  ['Spells', 'Ember Bolt rules.'],
  ['Mounts', 'Warhorse'],
])('shows the tab %s', async (tabName, expectedText) => {
  await renderApp({ url: WARBAND_URL });

  await press(tabName, 'radio');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens a mount from the options of a profile', async () => {
  await renderApp({ url: WARBAND_URL });
  fireEvent.press(screen.getAllByRole('button', { name: 'Options' })[0]);

  await press(/Warhorse/);

  expect(screen.getByLabelText('Movement 8')).toBeOnTheScreen();
  expect(screen.getByText('+1 S on the charge.')).toBeOnTheScreen();
});

it('explains an unknown warband id', async () => {
  await renderApp({ url: '/browse/unknown' });

  expect(screen.getByText('Warband not found')).toBeOnTheScreen();
});

describe('Start a list', () => {
  it('opens New list with the warband selected', async () => {
    await renderApp({ url: '/browse/horde' });

    await press('Start a list');

    expect(screen.getByRole('radio', { name: 'Horde' })).toBeChecked();
  });

  it('returns to an open New list form with what was typed', async () => {
    await renderApp({ url: '/new' });
    await typeText('Name', 'Boar rush');
    await press(/Browse/);
    await press('Horde');

    await press('Start a list');

    expect(screen.getByDisplayValue('Boar rush')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Horde' })).toBeChecked();
  });
});
