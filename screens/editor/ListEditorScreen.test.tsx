import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import {
  getTexts,
  openEditor,
  openEntry,
  openValidation,
  recruitProfile,
} from '@/testing/editorActions';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { advanceTime, press, renderApp, typeText } from '@/testing/renderApp';
import { failInserts } from '@/testing/sqlConnection';

const anyTitle = /^(Captain|2× Spearman|3× Archer)$/;

async function swipeEntry(index, translationX = -150) {
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector)[index].props;
  act(() =>
    fireGestureHandler(gesture, [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceTime();
}

async function chooseEntryAction(title, label) {
  fireEvent(screen.getByText(title), 'longPress');
  await press(label);
}

it('acceptance 4: 120 points on a budget of 100 is over budget and invalid', async () => {
  await openEditor(buildList({ pointsBudget: 100 }));

  await recruitProfile('Captain');
  await recruitProfile('Champion');
  await recruitProfile('Scout');

  expect(screen.getByText('120/100')).toBeOnTheScreen();
  expect(screen.getByText(/20 points over budget/)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('Invalid')).toBeOnTheScreen();
});

it('shows an entry with its archetype, options and cost', async () => {
  await openEditor(buildValidList());

  expect(screen.getByRole('button', { name: /^2× Spearman/ })).toHaveTextContent(
    /Troop · Shield, spear · Drilled24pts/,
  );
});

it('explains an unknown list id', async () => {
  await renderApp({ url: '/lists/unknown' });

  expect(screen.getByText('List not found')).toBeOnTheScreen();
});

it('opens a list whose warband was removed, with Recruit disabled', async () => {
  await openEditor(buildList({ warbandId: 'removed' }));

  expect(screen.getByText(/Warband no longer in the rules/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Recruit' })).toBeDisabled();
});

it('plays the error haptic when an edit adds an error', async () => {
  const app = await openEditor(buildValidList());

  await recruitProfile('Scout');

  expect(app.services.playHaptic).toHaveBeenLastCalledWith('error');
});

describe('removing an entry', () => {
  it('works by swiping', async () => {
    await openEditor(buildValidList());

    await swipeEntry(1);

    expect(getTexts(anyTitle)).toEqual(['Captain', '3× Archer']);
  });

  it('is not triggered by a short swipe', async () => {
    await openEditor(buildValidList());

    await swipeEntry(1, -40);

    expect(getTexts(anyTitle)).toEqual(['Captain', '2× Spearman', '3× Archer']);
  });

  it('works through an accessibility action', async () => {
    await openEditor(buildValidList());

    fireEvent(screen.getByText('Captain'), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });

    expect(getTexts(anyTitle)).toEqual(['2× Spearman', '3× Archer']);
  });

  it('is undone from the snackbar', async () => {
    await openEditor(buildValidList());
    await swipeEntry(1);

    await press('Undo');

    expect(getTexts(anyTitle)).toEqual(['Captain', '2× Spearman', '3× Archer']);
  });

  it('shows the snackbar after a removal in the Unit editor', async () => {
    await openEditor(buildValidList());

    await openEntry('3× Archer');
    await press('Unit actions');
    await press('Remove');

    expect(screen.getByText('3× Archer removed')).toBeOnTheScreen();
  });

  it('hides the snackbar after six seconds', async () => {
    await openEditor(buildValidList());
    await swipeEntry(1);
    expect(screen.getByText('2× Spearman removed')).toBeOnTheScreen();

    await advanceTime(6000);

    expect(screen.queryByText('2× Spearman removed')).toBeNull();
  });
});

describe('undo and redo', () => {
  it('are disabled before any edit', async () => {
    await openEditor(buildValidList());

    expect(screen.getByRole('button', { name: 'Undo last edit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Redo edit' })).toBeDisabled();
  });

  it('undoes an edit made on another screen', async () => {
    await openEditor(buildValidList());
    await recruitProfile('Scout');

    await press('Undo last edit');

    expect(screen.getByText('190/200')).toBeOnTheScreen();
  });

  it('redoes an undone edit', async () => {
    await openEditor(buildValidList());
    await recruitProfile('Scout');
    await press('Undo last edit');

    await press('Redo edit');

    expect(screen.getByText('210/200')).toBeOnTheScreen();
  });
});

describe('the entry menu', () => {
  it('duplicates an entry', async () => {
    await openEditor(buildValidList());

    await chooseEntryAction('2× Spearman', 'Duplicate');

    expect(getTexts(anyTitle)).toEqual(['Captain', '2× Spearman', '2× Spearman', '3× Archer']);
  });

  it('reorders entries', async () => {
    await openEditor(buildValidList());

    await chooseEntryAction('Captain', 'Reorder units');
    await press('Move 3× Archer up');
    await press('Done');

    expect(getTexts(anyTitle)).toEqual(['Captain', '3× Archer', '2× Spearman']);
  });

  it('names a model', async () => {
    await openEditor(buildValidList());

    await chooseEntryAction('Captain', 'Name this model');
    await typeText('Model name', 'Aldric');
    await press('Save');

    expect(screen.getByRole('button', { name: /^Aldric/ })).toHaveTextContent(/Leader · Captain/);
  });
});

describe('a failed write', () => {
  it('is reported, and the edit stays on screen', async () => {
    const app = await openEditor(buildValidList());
    await failInserts(app.services.sqlConnection, 'entries');

    await recruitProfile('Scout');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByText('210/200')).toBeOnTheScreen();
  });

  it('is stored by Retry', async () => {
    const app = await openEditor(buildValidList());
    const allowInserts = await failInserts(app.services.sqlConnection, 'entries');
    await recruitProfile('Scout');
    await allowInserts();

    await press('Retry');
    await app.restart();

    expect(screen.getByText('210/200')).toBeOnTheScreen();
  });
});

it('keeps an entry whose profile was removed, under its last known name', async () => {
  await openEditor(
    buildList({ entries: [buildEntry('removed', { profileName: { en: 'Pikeman' } })] }),
  );

  await openValidation();

  expect(screen.getByText('The current rules do not include Pikeman.')).toBeOnTheScreen();
});
