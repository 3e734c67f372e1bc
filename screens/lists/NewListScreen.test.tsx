import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp, typeText } from '@/testing/renderApp';

it('acceptance 2: a new list opens at 0/350, invalid and without a warleader', async () => {
  await renderApp();

  await press('Create list');
  await typeText('Name', 'Raiders');
  await press('Mercenaries', 'radio');
  await press('Create');

  expect(screen.getByRole('heading', { name: 'Raiders' })).toBeOnTheScreen();
  expect(screen.getByText('0/350')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Invalid\. No warleader/ })).toBeOnTheScreen();
});

it('creates the list for the chosen warband', async () => {
  await renderApp({ url: '/new' });

  await typeText('Name', 'Raiders');
  await press('Horde', 'radio');
  await press('Create');

  expect(screen.getByText('0 models (1–250)')).toBeOnTheScreen();
});

it('reads " 400 " as 400', async () => {
  await renderApp({ url: '/new' });

  await typeText('Name', 'Raiders');
  await typeText('Points budget', ' 400 ');
  await press('Create');

  expect(screen.getByText('0/400')).toBeOnTheScreen();
});

it('fills the budget from a preset', async () => {
  await renderApp({ url: '/new' });

  await press('500', 'radio');

  expect(screen.getByLabelText('Points budget')).toHaveDisplayValue('500');
});

it.each([
  ['Name', '   ', 'Enter a name.'],
  ['Name', 'x'.repeat(61), 'Use at most 60 characters.'],
  ['Points budget', '49', 'The budget must be between 50 and 2000 points.'],
  ['Points budget', '350.5', 'Enter a whole number in digits only, such as 350.'],
  ['Points budget', 'many', 'Enter a whole number in digits only, such as 350.'],
])('explains the invalid %s "%s" and keeps it', async (label, text, expectedMessage) => {
  await renderApp({ url: '/new' });

  await typeText(label, text);
  await press('Create');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

it('creates one list on a double tap', async () => {
  const app = await renderApp({ url: '/new' });
  await typeText('Name', 'Raiders');
  const createButton = screen.getByRole('button', { name: 'Create' });

  fireEvent.press(createButton);
  fireEvent.press(createButton);
  await advanceTime();

  expect(app.listStore.getState().lists.size).toBe(1);
});

it('asks before Back discards a typed name', async () => {
  await renderApp({ url: '/new' });
  await typeText('Name', 'Raiders');

  await press('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
