import { FIELD_ERRORS } from '@/logic/lists/fieldSchemas';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';

/** Returns one `[dottedKey, text]` pair per string of `resource`. */
function flattenStrings(resource: object, keyPrefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenStrings(value, `${keyPrefix}${key}.`),
  );
}

function getKeys(resource: object) {
  return flattenStrings(resource)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    flattenStrings(resource).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

describe.each(Object.entries({ fr, es }))('%s', (_, resource) => {
  it('has exactly the English keys', () => {
    expect(getKeys(resource)).toEqual(getKeys(en));
  });

  it('has the English placeholders in each string', () => {
    expect(getPlaceholdersByKey(resource)).toEqual(getPlaceholdersByKey(en));
  });
});

it.each(Object.entries({ en, fr, es }))('%s has no blank string', (_, resource) => {
  expect(flattenStrings(resource).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('has both forms of every plural', () => {
  function getPluralKeys(suffix: string) {
    const keys = getKeys(en).filter((key) => key.endsWith(suffix));
    return keys.map((key) => key.slice(0, -suffix.length));
  }

  expect(getPluralKeys('_one')).toEqual(getPluralKeys('_other'));
});

it('has a message for every field error', () => {
  expect(Object.keys(en.listForm.errors)).toEqual(expect.arrayContaining([...FIELD_ERRORS]));
});
