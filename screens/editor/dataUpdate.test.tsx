import { screen } from '@testing-library/react-native';

import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildValidList } from '@/testing/listBuilders';
import { press, renderApp } from '@/testing/renderApp';

const updatedRulesetData = {
  ...fixtureRulesetData,
  ruleset: { ...fixtureRulesetData.ruleset, dataVersion: 2 },
  profiles: fixtureRulesetData.profiles.map((profile) =>
    profile.id === 'captain' ? { ...profile, cost: 64, mountOptions: [] } : profile,
  ),
};

async function restartWithUpdatedRules() {
  const app = await renderApp({ lists: [buildValidList()] });
  return app.restart({ services: { rulesetData: updatedRulesetData } });
}

it('shows no notice on a first launch', async () => {
  await renderApp();

  expect(screen.queryByText(/Rules updated/)).toBeNull();
});

it('announces the update on Lists', async () => {
  await restartWithUpdatedRules();

  expect(screen.getByText(/^Rules updated/)).toBeOnTheScreen();
});

it('does not repeat a dismissed announcement', async () => {
  const app = await restartWithUpdatedRules();

  await press('OK');
  await app.restart();

  expect(screen.queryByText(/Rules updated/)).toBeNull();
});

it('says what changed on opening the list', async () => {
  await restartWithUpdatedRules();

  await press(/^Raiders/);

  expect(
    screen.getByText(
      'The rules were updated: this list went from 190 to 194 points and has 1 new error.',
    ),
  ).toBeOnTheScreen();
});

it('does not repeat what changed on the second opening', async () => {
  await restartWithUpdatedRules();
  await press(/^Raiders/);
  await press('Back');

  await press(/^Raiders/);

  expect(screen.queryByText(/The rules were updated/)).toBeNull();
});
