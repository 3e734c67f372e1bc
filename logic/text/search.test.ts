import { createSearchMatcher, normalizeSearchText } from './search';

it.each([
  ['epee', 'Épée', true],
  ['ÉPÉE', 'epee', true],
  ['senor', 'Señor', true],
  ['coeur', 'Cœur', true],
  ['aether', 'Æther', true],
  ["d'armes", 'Homme d’armes', true],
  [' axe  great ', 'Great axe', true],
  ['great sword', 'Great axe', false],
  ['.*', 'Great axe', false],
])('matches %j in %j: %s', (query, text, expected) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(expected);
});
