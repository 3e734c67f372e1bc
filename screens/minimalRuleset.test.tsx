import { screen } from '@testing-library/react-native';

import { rulesetDataSchema } from '@/logic/ruleset/schema';
import { buildShareLink } from '@/logic/transfer/shareLink';
import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildValidList } from '@/testing/listBuilders';
import { renderApp } from '@/testing/renderApp';

const OPTIONAL_FIELDS = [
  'routThresholdPercent',
  'slots',
  'abilityLists',
  'coreRules',
  'color',
  'icon',
  'skyColors',
  'min',
  'max',
  'requiresMount',
  'lossIgnoredForRout',
  'fr',
  'es',
];

const rulesetJson = JSON.stringify(fixtureRulesetData, (key, value) =>
  OPTIONAL_FIELDS.includes(key) ? undefined : value,
);
const rulesetData = rulesetDataSchema.parse(JSON.parse(rulesetJson));
const lists = [buildValidList(), buildValidList({ id: 'reserves', name: 'Reserves' })];
const importUrl = buildShareLink(buildValidList()).replace('musterhorn://', '/');

it.each([
  ['/', 'Raiders'],
  ['/new', 'Mercenaries'],
  ['/lists/raiders', '190/200'],
  ['/lists/raiders/recruit', 'Champion'],
  ['/lists/raiders/entries/captain', 'Great axe'],
  ['/lists/raiders/validation', 'Ready for battle'],
  ['/lists/raiders/export', '3× Archer — 81 pts'],
  ['/lists/raiders/play', 'Captain'],
  ['/browse', 'Horde'],
  ['/browse/mercenaries', 'Captain'],
  ['/core-rules', 'Nothing here'],
  ['/compare', /^Compare/],
  [importUrl, '190/200'],
  ['/restore', 'Choose file'],
  ['/settings', 'Back up lists'],
  ['/contact', /^Contact/],
])('renders %s when the ruleset has no optional field', async (url, expectedText) => {
  await renderApp({ url, lists, services: { rulesetData } });

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});
