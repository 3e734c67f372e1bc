import { screen } from '@testing-library/react-native';

import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { press, renderApp } from '@/testing/renderApp';

const [captain, spearmen] = buildValidList().entries;
const variant = buildList({
  id: 'variant',
  name: 'Variant',
  entries: [captain, { ...spearmen, quantity: 4 }, buildEntry('scout')],
});

async function compareRaidersWith(secondList) {
  await renderApp({ lists: [buildValidList(), secondList] });
  await press('Actions for Raiders');
  await press('Compare with…');
  await press('Choose the second list');
  await press(new RegExp(`^${secondList.name}`));
}

it.each(['Points: 190, 153', 'Models: 6, 6', 'Wounds: 7, 7', 'Troops: 105, 48'])(
  'shows "%s" side by side',
  async (expectedLabel) => {
    await compareRaidersWith(variant);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it('lists the changed, added and removed entries', async () => {
  await compareRaidersWith(variant);

  expect(screen.getAllByText(/^(Changed|Added|Removed)$/)).toHaveLength(3);
  expect(screen.getByText('Quantity 2 → 4')).toBeOnTheScreen();
});

it('compares no entries between different warbands', async () => {
  await compareRaidersWith(buildList({ id: 'mob', name: 'Mob', warbandId: 'horde' }));

  expect(screen.getByText(/only between lists of the same warband/)).toBeOnTheScreen();
});

it('is disabled in the Lists menu until there are two lists', async () => {
  await renderApp({ lists: [buildValidList()] });

  await press('More actions');

  expect(screen.getByRole('button', { name: /^Compare lists/ })).toBeDisabled();
});
