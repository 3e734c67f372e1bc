import { screen, within } from '@testing-library/react-native';

import { openEditor, openEntry, recruitProfile } from '@/testing/editorActions';
import { buildEntry, buildList } from '@/testing/listBuilders';
import { press, renderApp } from '@/testing/renderApp';

function openUnit(entry) {
  return renderApp({
    lists: [buildList({ entries: [entry] })],
    url: `/lists/raiders/entries/${entry.id}`,
  });
}

it('acceptance 3: two 40-point models with a 5-point item cost 90', async () => {
  await openEditor(buildList());

  await recruitProfile('Champion');
  await openEntry('Champion');
  await press(/^Helmet/, 'checkbox');
  await press('Increase quantity');

  expect(screen.getByText('90 pts')).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByText('90/350')).toBeOnTheScreen();
});

it('acceptance 5: a second warleader clears the first, leaving one crown', async () => {
  await openEditor(
    buildList({ entries: [buildEntry('captain', { isWarleader: true }), buildEntry('champion')] }),
  );

  await openEntry('Champion');
  await press('Warleader', 'switch');
  await press('Save');

  const championRow = screen.getByRole('button', { name: /^Champion/ });
  expect(screen.getAllByLabelText('Warleader')).toHaveLength(1);
  expect(within(championRow).getByLabelText('Warleader')).toBeOnTheScreen();
});

it('acceptance 7: a 15-point mount shows its stats and adds 15 per rider', async () => {
  await openUnit(buildEntry('champion', { quantity: 2 }));
  expect(screen.getByText('80 pts')).toBeOnTheScreen();

  await press(/^Warhorse/, 'radio');

  expect(screen.getByLabelText('Movement 8')).toBeOnTheScreen();
  expect(screen.getByText('110 pts')).toBeOnTheScreen();
});

it('stores an edit without Save', async () => {
  const app = await openUnit(buildEntry('champion'));

  await press(/^Helmet/, 'checkbox');
  await app.restart();

  expect(screen.getByText('45/350')).toBeOnTheScreen();
});

it('expands a special rule', async () => {
  await openUnit(buildEntry('captain'));

  await press('Hold the Line');

  expect(screen.getByText('Allies use this Ld.')).toBeOnTheScreen();
});

it('opens one cost line each for the profile and its option', async () => {
  await openUnit(buildEntry('spearman', { quantity: 2, equipmentIds: ['shield'] }));

  await press(/^18 pts/);

  expect(screen.getByText('2 × 6')).toBeOnTheScreen();
  expect(screen.getByText('2 × 3')).toBeOnTheScreen();
});

it('explains an unknown entry id', async () => {
  await renderApp({ lists: [buildList()], url: '/lists/raiders/entries/unknown' });

  expect(screen.getByText('Unit not found')).toBeOnTheScreen();
});

describe('options', () => {
  it('replaces the item of an exclusive slot', async () => {
    await openUnit(buildEntry('captain', { equipmentIds: ['sword'] }));

    await press(/^Great axe/, 'radio');

    expect(screen.getByRole('radio', { name: /^Sword/ })).not.toBeChecked();
  });

  it('removes the mount with None', async () => {
    await openUnit(buildEntry('captain', { mountId: 'warhorse' }));

    await press('No mount', 'radio');

    expect(screen.getByText('60 pts')).toBeOnTheScreen();
  });

  it('disables further skills when the slots are full', async () => {
    await openUnit(buildEntry('captain', { skillIds: ['duellist', 'dodge'] }));

    expect(screen.getByRole('checkbox', { name: /^Iron Will/ })).toBeDisabled();
  });

  it('disables an item that needs a mount, with the reason', async () => {
    await openUnit(buildEntry('captain'));

    expect(screen.getByRole('radio', { name: /Needs a mount/ })).toBeDisabled();
  });

  it('hides spells from a profile without spell slots', async () => {
    await openUnit(buildEntry('captain'));

    expect(screen.queryByText('Spells')).toBeNull();
  });

  it('adds a spell to a caster', async () => {
    await openUnit(buildEntry('wizard'));

    await press(/^Ward/, 'checkbox');

    expect(screen.getByText('37 pts')).toBeOnTheScreen();
  });

  it('can remove a disallowed option whose section is hidden', async () => {
    await openUnit(buildEntry('archer', { spellIds: ['ward'] }));

    await press('Remove');

    expect(screen.getByText('27 pts')).toBeOnTheScreen();
  });
});

describe('the warleader switch', () => {
  it('is hidden for a profile that cannot lead', async () => {
    await openUnit(buildEntry('archer'));

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('is disabled above quantity 1, with the reason', async () => {
    await openUnit(buildEntry('champion', { quantity: 2 }));

    expect(screen.getByRole('switch')).toBeDisabled();
    expect(screen.getByText('The warleader must be a single model.')).toBeOnTheScreen();
  });

  it('disables a larger quantity while it is on', async () => {
    await openUnit(buildEntry('champion', { isWarleader: true }));

    expect(screen.getByRole('button', { name: 'Increase quantity' })).toBeDisabled();
  });
});
