import { localizeText, resolveLanguage } from './localization';

it.each([
  ['Espada', 'Espada'],
  [undefined, 'Sword'],
  ['', 'Sword'],
  [' \n', 'Sword'],
])('shows the Spanish text %j as %j', (es, expected) => {
  expect(localizeText({ en: 'Sword', fr: 'Épée', es }, 'es')).toBe(expected);
});

it.each([
  ['fr', 'fr'],
  ['fr-CA', 'fr'],
  ['ES-419', 'es'],
  ['de-DE', 'en'],
  ['frr', 'en'],
  ['', 'en'],
])('resolves the tag %j to %s', (languageTag, expected) => {
  expect(resolveLanguage(languageTag)).toBe(expected);
});
