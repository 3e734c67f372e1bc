import type { Language } from '@/logic/ruleset/constants';

// Hermes has no Intl.PluralRules. The module is loaded after the deletion, as on a phone.
Reflect.deleteProperty(Intl, 'PluralRules');
const { createI18n } = jest.requireActual<typeof import('./createI18n')>('./createI18n');

it.each<[Language, number, string]>([
  ['fr', 0, '0 erreur'],
  ['fr', 1, '1 erreur'],
  ['fr', 2, '2 erreurs'],
  ['es', 0, '0 errores'],
  ['en', 0, '0 errors'],
])('in %s, counts %i as %j without native plural rules', (language, count, expected) => {
  expect(createI18n(language).t('validation.errorCount', { count })).toBe(expected);
});

it('falls back to English for a blank string', () => {
  const i18n = createI18n('es');
  i18n.addResource('es', 'translation', 'validation.errors', '');

  expect(i18n.t('validation.errors')).toBe('Errors');
});

it('does not escape HTML in a placeholder', () => {
  expect(createI18n('en').t('validation.openEntry', { name: 'Tom & <Jerry>' })).toBe(
    'Open Tom & <Jerry>',
  );
});

it('does not interpret placeholders in the player’s text', () => {
  const name = '{{name}} $t(validation.title) $&';

  expect(createI18n('en').t('validation.openEntry', { name })).toBe(`Open ${name}`);
});
