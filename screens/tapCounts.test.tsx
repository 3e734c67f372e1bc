import { screen } from '@testing-library/react-native';

import { openEditor, openValidation } from '@/testing/editorActions';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { press, renderApp, typeText } from '@/testing/renderApp';

// Each `press` is one tap, and so is focusing a field for `typeText`.

it('creates a list in 4 taps', async () => {
  await renderApp({ lists: [buildValidList()] });

  await press('New list');
  await typeText('Name', 'Mob');
  await press('Horde', 'radio');
  await press('Create');

  expect(screen.getByText('0/350')).toBeOnTheScreen();
});

it('adds six entries in 7 taps', async () => {
  await openEditor(buildList());

  await press('Recruit');
  await press('Add Captain');
  await press('Add Champion');
  await press('Add Wizard');
  await press('Add Scout');
  await press('Add Scout');
  await press(/^Scout/);

  expect(screen.getByText('6 models (3–15)')).toBeOnTheScreen();
});

it('chooses the warleader from the banner in 2 taps', async () => {
  await openEditor(buildList({ entries: [buildEntry('captain')] }));

  await openValidation();
  await press('Make Captain the warleader');

  expect(screen.queryByText('No warleader')).toBeNull();
});

it('fixes an overspend in 2 taps', async () => {
  await openEditor(buildValidList({ pointsBudget: 170 }));

  await openValidation();
  await press('Remove 1 Archer: −27 pts');

  expect(screen.getByText('Ready for battle')).toBeOnTheScreen();
});

it('duplicates a list in 2 taps', async () => {
  await renderApp({ lists: [buildValidList()] });

  await press('Actions for Raiders');
  await press('Duplicate');

  expect(screen.getByText('Raiders (copy)')).toBeOnTheScreen();
});

it('shares a list as text in 2 taps', async () => {
  const app = await openEditor(buildValidList());

  await press('Export');
  await press('Share text');

  expect(app.services.shareSheet.shareText).toHaveBeenCalledTimes(1);
});
