import { mergeRulesetFiles } from './mergeRulesetFiles';
import type { Rule } from './schema';

const ruleset = { edition: '1', dataVersion: 1, locales: [] };

function buildRule(id: string): Rule {
  return { id, name: { en: id }, text: { en: id } };
}

it('concatenates arrays in file order', () => {
  const data = mergeRulesetFiles([
    { rules: [buildRule('b')] },
    { ruleset, rules: [buildRule('a')] },
  ]);

  expect(data.rules.map((rule) => rule.id)).toEqual(['b', 'a']);
});

it('returns an empty array for a key that no file has', () => {
  expect(mergeRulesetFiles([{ ruleset }]).mounts).toEqual([]);
});

it('throws when no file has the ruleset key', () => {
  expect(() => mergeRulesetFiles([{ rules: [] }])).toThrow('No ruleset file has the "ruleset" key');
});
