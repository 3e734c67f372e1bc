import { fireEvent, screen } from '@testing-library/react-native';

import { openEditor, recruitProfile } from '@/testing/editorActions';
import { buildEntry, buildList } from '@/testing/listBuilders';
import { advanceTime, press } from '@/testing/renderApp';

async function openRecruit(list) {
  const app = await openEditor(list);
  await press('Recruit');
  return app;
}

function getCard(profileName) {
  return screen.getByRole('button', { name: new RegExp(`^${profileName}`) });
}

it('acceptance 6: with two heroes taken, heroes are disabled and give the reason', async () => {
  await openRecruit(buildList({ entries: [buildEntry('champion', { quantity: 2 })] }));

  for (const card of [getCard('Champion'), getCard('Wizard')]) {
    expect(card).toBeDisabled();
    expect(card).toHaveTextContent(/You already have 2 heroes, the limit\./);
  }
});

it('adds a tapped profile with its default equipment and returns to the editor', async () => {
  await openEditor(buildList());

  await recruitProfile('Champion');

  expect(screen.getByText('Hero · Sword')).toBeOnTheScreen();
});

it('stays on Recruit after "+" and counts the entry', async () => {
  await openRecruit(buildList());

  await press('Add Champion');

  expect(getCard('Champion')).toHaveTextContent(/1\/2 taken/);
  expect(screen.getByText('310 left')).toBeOnTheScreen();
});

it('adds one entry on a double tap of the card', async () => {
  await openRecruit(buildList());
  const card = getCard('Champion');

  fireEvent.press(card);
  fireEvent.press(card);
  await advanceTime();

  expect(screen.getByText('40/350')).toBeOnTheScreen();
});

it('does not disable a profile that costs more than the points left', async () => {
  await openRecruit(buildList({ pointsBudget: 50 }));

  expect(getCard('Captain')).toBeEnabled();
});

it('filters by archetype', async () => {
  await openRecruit(buildList());

  await press('Troops', 'radio');

  expect(screen.getByText('Spearman')).toBeOnTheScreen();
  expect(screen.queryByText('Captain')).toBeNull();
});

it('reads a stat cell by its full name', async () => {
  await openRecruit(buildList());

  expect(screen.getByLabelText('Weapon Skill 5')).toBeOnTheScreen();
});
