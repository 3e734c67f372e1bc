import { screen } from '@testing-library/react-native';

import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { press, renderApp, typeText } from '@/testing/renderApp';

const SEARCH_LABEL = 'Search units, rules and equipment';

const servicesWithoutCoreRules = {
  rulesetData: {
    ...fixtureRulesetData,
    ruleset: { ...fixtureRulesetData.ruleset, coreRules: undefined },
  },
};

it('opens a warband', async () => {
  const app = await renderApp({ url: '/browse' });

  await press('Mercenaries');

  expect(app.getPathname()).toBe('/browse/mercenaries');
});

describe('core rules', () => {
  it('expands a topic to its text and table', async () => {
    await renderApp({ url: '/browse' });

    await press('Core rules');
    await press('To hit');

    expect(screen.getByText('Roll one die per attack.')).toBeOnTheScreen();
    expect(screen.getByText('4+')).toBeOnTheScreen();
  });

  it('are not offered when the ruleset has none', async () => {
    await renderApp({ url: '/browse', services: servicesWithoutCoreRules });

    expect(screen.getByRole('button', { name: 'Horde' })).toBeOnTheScreen();
    expect(screen.queryByText('Core rules')).toBeNull();
  });

  it('show the not-found state at their route when the ruleset has none', async () => {
    await renderApp({ url: '/core-rules', services: servicesWithoutCoreRules });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

it('opens a warband whose id is "core-rules"', async () => {
  const warbands = [{ ...fixtureRulesetData.warbands[1], id: 'core-rules' }];
  const rulesetData = { ...fixtureRulesetData, warbands };
  await renderApp({ url: '/browse', services: { rulesetData } });

  await press('Horde');

  expect(screen.getByText('1 to 250 models')).toBeOnTheScreen();
});

describe('search', () => {
  it('finds "Épée" for "epee"', async () => {
    await renderApp({ url: '/browse', language: 'fr' });

    await typeText('Unité, règle, équipement…', 'epee');

    expect(screen.getByRole('heading', { name: 'Épée' })).toBeOnTheScreen();
  });

  it('links a profile to its warband', async () => {
    const app = await renderApp({ url: '/browse' });
    await typeText(SEARCH_LABEL, 'brute');

    await press('Horde');

    expect(app.getPathname()).toBe('/browse/horde');
  });

  it('says when nothing matches', async () => {
    await renderApp({ url: '/browse' });

    await typeText(SEARCH_LABEL, 'zeppelin');

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  it('lists the warbands again once cleared', async () => {
    await renderApp({ url: '/browse' });
    await typeText(SEARCH_LABEL, 'zeppelin');

    await press('Clear search');

    expect(screen.getByRole('button', { name: 'Mercenaries' })).toBeOnTheScreen();
  });
});
