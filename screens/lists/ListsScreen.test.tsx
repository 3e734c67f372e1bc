import { fireEvent, screen } from '@testing-library/react-native';

import { getTexts, openEntry } from '@/testing/editorActions';
import { buildList, buildValidList } from '@/testing/listBuilders';
import { advanceTime, press, renderApp, typeText } from '@/testing/renderApp';

it('acceptance 1: a fresh install shows "No lists yet" and a Create list button', async () => {
  await renderApp();

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create list' })).toBeOnTheScreen();
});

it('acceptance 8: editing a duplicate leaves the original unchanged', async () => {
  await renderApp({ lists: [buildValidList()] });

  await press('Actions for Raiders');
  await press('Duplicate');
  await press(/^Raiders \(copy\)/);
  await openEntry('3× Archer');
  await press('Decrease quantity');
  await press('Save');
  await press('Back');

  expect(screen.getByRole('button', { name: /^Raiders \(copy\)/ })).toHaveTextContent(/163\/200/);
  expect(screen.getByRole('button', { name: /^Raiders$/ })).toHaveTextContent(/190\/200/);
});

it('acceptance 12: deleting the only list shows the empty state', async () => {
  await renderApp({ lists: [buildValidList()] });

  await press('Actions for Raiders');
  await press('Delete');
  await press('Delete');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

describe('a list card', () => {
  it('shows the warband, the model count and the points', async () => {
    await renderApp({ lists: [buildValidList()] });

    expect(screen.getByText('Mercenaries · 6 models')).toBeOnTheScreen();
    expect(screen.getByText('190/200')).toBeOnTheScreen();
  });

  it.each([
    [200, 'Valid'],
    [350, 'Warnings'],
    [100, 'Invalid'],
  ])('at a budget of %i has the badge %s', async (pointsBudget, expectedBadge) => {
    await renderApp({ lists: [buildValidList({ pointsBudget })] });

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });

  it('shows the evaluated status and not the stored one', async () => {
    await renderApp({ lists: [buildList({ status: 'valid' })] });

    expect(screen.getByText('Invalid')).toBeOnTheScreen();
  });

  it('opens its menu on a long press', async () => {
    await renderApp({ lists: [buildValidList()] });

    fireEvent(screen.getByText('Raiders'), 'longPress');

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });

  it('opens one editor on a double tap', async () => {
    const app = await renderApp({ lists: [buildValidList()] });
    const card = screen.getByText('Raiders');

    fireEvent.press(card);
    fireEvent.press(card);
    await advanceTime();
    await press('Back');

    expect(app.getPathname()).toBe('/');
  });
});

describe('search and sorting', () => {
  const lists = ['Zealots', 'Épée brisée', 'Band 10', 'Band 2', 'Mob', 'Ash'].map((name, index) =>
    buildList({ id: name, name, updatedAt: `2026-01-0${9 - index}T00:00:00.000Z` }),
  );
  const anyName = /^(Zealots|Épée brisée|Band \d+|Mob|Ash)$/;

  it('are hidden for five lists', async () => {
    await renderApp({ lists: lists.slice(1) });

    expect(screen.queryByLabelText('Search lists')).toBeNull();
  });

  it('finds a list without its accents', async () => {
    await renderApp({ lists });

    await typeText('Search lists', 'EPEE');

    expect(getTexts(anyName)).toEqual(['Épée brisée']);
  });

  it('explains a search without results', async () => {
    await renderApp({ lists });

    await typeText('Search lists', 'dragons');

    expect(screen.getByText('No matching lists')).toBeOnTheScreen();
  });

  it('keeps the chosen order after a restart', async () => {
    const app = await renderApp({ lists });

    await press('Sort lists');
    await press('Name', 'radio');
    await app.restart();

    expect(getTexts(anyName)).toEqual([
      'Ash',
      'Band 2',
      'Band 10',
      'Épée brisée',
      'Mob',
      'Zealots',
    ]);
  });
});

it('names an unreadable list and shows the others', async () => {
  const app = await renderApp({
    lists: [buildValidList(), buildValidList({ id: 'broken', name: 'Broken' })],
  });
  await app.services.sqlConnection.execAsync(
    `UPDATE entries SET skill_ids = '[' WHERE list_id = 'broken'`,
  );

  await app.restart();

  expect(screen.getByText(/“Broken” could not be read/)).toBeOnTheScreen();
  expect(screen.getByText('Raiders')).toBeOnTheScreen();
});
