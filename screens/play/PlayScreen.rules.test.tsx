import { screen } from '@testing-library/react-native';

import type { WarbandList } from '@/logic/lists/types';
import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { press, renderApp, typeText } from '@/testing/renderApp';

const PLAY_URL = '/lists/raiders/play';

async function renderPlay(list: WarbandList = buildValidList()): Promise<void> {
  await renderApp({ lists: [list], url: PLAY_URL });
}

async function searchRules(query: string): Promise<void> {
  await press('Search the rules');
  await typeText('Rule, item, skill or spell', query);
}

describe('cards', () => {
  it('shows the model name with the profile name', async () => {
    await renderPlay(buildList({ entries: [buildEntry('captain', { modelName: 'Aldric' })] }));

    expect(screen.getByRole('heading', { name: 'Aldric' })).toBeOnTheScreen();
    expect(screen.getByText('Captain')).toBeOnTheScreen();
  });

  it('shows the stats of the rider and of the mount', async () => {
    await renderPlay();

    expect(screen.getByLabelText('Weapon Skill 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Movement 8')).toBeOnTheScreen();
  });

  it('shows an entry whose profile was removed, without hearts', async () => {
    await renderPlay(buildList({ entries: [buildEntry('removed', { mountId: 'warhorse' })] }));

    expect(screen.getByText('No longer in the rules')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it.each([
    ['Unknown item', { equipmentIds: ['removed'] }],
    ['Unknown skill', { skillIds: ['removed'] }],
    ['Unknown spell', { spellIds: ['removed'] }],
    ['Unknown mount', { mountId: 'removed' }],
  ])('shows "%s" for an option that was removed', async (expectedLabel, options) => {
    await renderPlay(buildList({ entries: [buildEntry('captain', options)] }));

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the status of a list whose warband was removed', async () => {
    await renderPlay(buildValidList({ warbandId: 'removed' }));

    expect(screen.getByText('Invalid')).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    await renderPlay(buildList());

    expect(screen.getByText('No models to field')).toBeOnTheScreen();
  });

  it('explains an unknown list id', async () => {
    await renderApp({ url: '/lists/unknown/play' });

    expect(screen.getByText('List not found')).toBeOnTheScreen();
  });
});

describe('rules', () => {
  it.each([
    ['Hold the Line', 'Allies use this Ld.'],
    ['Sword', 'Sword rules.'],
    ['Duellist', 'Duellist rules.'],
    ['Ward', 'Ward rules.'],
    ['Trample', '+1 S on the charge.'],
  ])('opens the text of the chip %s', async (chipName, expectedText) => {
    const entries = [...buildValidList().entries, buildEntry('wizard', { spellIds: ['ward'] })];
    await renderPlay(buildList({ entries }));

    await press(chipName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the warband rules in one tap', async () => {
    await renderPlay();

    await press('Warband');

    expect(screen.getByText('Reroll one rout test.')).toBeOnTheScreen();
  });

  it('opens the topics of the core rules in one tap', async () => {
    await renderPlay();

    await press('Rules');

    expect(screen.getByRole('button', { name: 'To hit' })).toBeOnTheScreen();
  });

  it('offers no core rules when the ruleset has none', async () => {
    const ruleset = { ...fixtureRulesetData.ruleset, coreRules: undefined };
    const services = { rulesetData: { ...fixtureRulesetData, ruleset } };

    await renderApp({ lists: [buildValidList()], url: PLAY_URL, services });

    expect(screen.getByRole('button', { name: 'Warband' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rules' })).toBeNull();
  });
});

describe('search', () => {
  it('finds a rule by its text and names who has it', async () => {
    await renderPlay();

    await searchRules('CHARGE');

    expect(screen.getByText('Special rule · Warhorse')).toBeOnTheScreen();
    expect(screen.queryByText('Allies use this Ld.')).toBeNull();
  });

  it('finds a core rule', async () => {
    await renderPlay();

    await searchRules('one die');

    expect(screen.getByRole('button', { name: 'To hit' })).toBeOnTheScreen();
  });

  it('does not find a rule that the list does not use', async () => {
    await renderPlay();

    await searchRules('infiltrate');

    expect(screen.getByText(/No rule of this list matches/)).toBeOnTheScreen();
  });
});
