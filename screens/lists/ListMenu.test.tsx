import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { openEditor } from '@/testing/editorActions';
import { buildValidList } from '@/testing/listBuilders';
import { press, renderApp, typeText } from '@/testing/renderApp';

async function chooseMenuItem(label) {
  const app = await renderApp({ lists: [buildValidList()] });
  await press('Actions for Raiders');
  await press(label);
  return app;
}

function pressAndroidBack() {
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

it('renames a list', async () => {
  await chooseMenuItem('Rename');

  await typeText('Name', '  Night watch ');
  await press('Save');

  expect(screen.getByText('Night watch')).toBeOnTheScreen();
});

it('changes the budget', async () => {
  await chooseMenuItem('Change budget');

  await typeText('Points budget', '500');
  await press('Save');

  expect(screen.getByText('190/500')).toBeOnTheScreen();
});

it('rejects a budget out of range and keeps what was typed', async () => {
  await chooseMenuItem('Change budget');

  await typeText('Points budget', '2001');
  await press('Save');

  expect(screen.getByText('The budget must be between 50 and 2000 points.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points budget')).toHaveDisplayValue('2001');
});

it('keeps the list when the delete confirmation is cancelled', async () => {
  await chooseMenuItem('Delete');

  await press('Cancel');

  expect(screen.getByText('Raiders')).toBeOnTheScreen();
});

it('does not bring a deleted list back after a restart', async () => {
  const app = await chooseMenuItem('Delete');

  await press('Delete');
  await app.restart();

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

it('shows saved notes in the editor', async () => {
  await chooseMenuItem('Notes');

  await typeText('Notes', 'Hold the ford.');
  await press('Save');
  await press(/^Raiders/);

  expect(screen.getByText('Hold the ford.')).toBeOnTheScreen();
});

it('asks before Android Back discards typed notes', async () => {
  await chooseMenuItem('Notes');
  await typeText('Notes', 'Hold the ford.');

  pressAndroidBack();
  await press('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Hold the ford.');
});

it('closes on Android Back and stays on the screen', async () => {
  const app = await openEditor(buildValidList());
  await press('List actions');

  pressAndroidBack();

  expect(screen.queryByText('Rename')).toBeNull();
  expect(app.getPathname()).toBe('/lists/raiders');
});

it('returns to Lists after deleting the open list', async () => {
  await openEditor(buildValidList());

  await press('List actions');
  await press('Delete');
  await press('Delete');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});
