import { createSearchMatcher, normalizeSearchText } from './search';

it.each([
  ['epee', 'Épée', true],
  ['ÉPÉE', 'epee', true],
  ['senor', 'Señor', true],
  ['coeur', 'Cœur', true],
  ['aether', 'Æther', true],
  ["d'armes", 'Homme d’armes', true],
  ['-1', '−1 to hit', true],
  ['1-2', '1–2', true],
  ['a-b', 'A—B', true],
  ['6”', 'Range 6"', true],
  ['6″', 'Range 6"', true],
  ['"aldric"', '“Aldric”', true],
  ['lowcy', 'Łowcy', true],
  ['bjorn', 'Bjørn', true],
  ['strasse', 'Straße', true],
  [' axe  great ', 'Great axe', true],
  ['great sword', 'Great axe', false],
  ['.*', 'Great axe', false],
])('matches %j in %j: %s', (query, text, expected) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(expected);
});
