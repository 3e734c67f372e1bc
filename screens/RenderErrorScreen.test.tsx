import { screen } from '@testing-library/react-native';

import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildValidList } from '@/testing/listBuilders';
import { press, renderApp } from '@/testing/renderApp';

// Recruit throws while it renders a profile that has no stats.
const rulesetData = {
  ...fixtureRulesetData,
  profiles: fixtureRulesetData.profiles.map((profile) => ({ ...profile, stats: undefined })),
};

async function causeRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ lists: [buildValidList()], services: { rulesetData } });
  await press(/^Raiders/);
  await press('Recruit');
}

it('replaces a screen that fails to render', async () => {
  await causeRenderError();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('leads back to Lists, with the list intact', async () => {
  await causeRenderError();

  await press('Back to lists');

  expect(screen.getByRole('button', { name: /^Raiders/ })).toHaveTextContent(/190\/200/);
});
