import { fixtureRuleset, fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildEquipmentOption, buildProfile } from '@/testing/rulesetBuilders';

import { findRecords, indexRuleset } from './indexRuleset';
import type { UnitProfile } from './schema';

function indexTerms(profileFields: Partial<UnitProfile>) {
  const profiles = [buildProfile('guard', 'Guard', profileFields)];
  const { equipmentTerms } = indexRuleset({ ...fixtureRulesetData, profiles });
  return Object.fromEntries(equipmentTerms.get('guard')!);
}

it('makes a slot exclusive when any of its options is', () => {
  const equipmentOptions = [
    buildEquipmentOption('helmet', 'gear', { exclusive: false }),
    buildEquipmentOption('shield', 'gear', { exclusive: true }),
  ];

  expect(indexTerms({ equipmentOptions }).helmet?.isExclusive).toBe(true);
});

it('prefers the option’s slot to the item’s', () => {
  const equipmentOptions = [buildEquipmentOption('sword', 'off-hand')];

  expect(indexTerms({ equipmentOptions }).sword?.slot).toBe('off-hand');
});

it('allows a default item without an option, at its own slot and cost', () => {
  expect(indexTerms({ defaultEquipmentIds: ['sword'] })).toEqual({
    sword: { slot: 'weapon', cost: 4, isExclusive: false },
  });
});

it('skips an option whose item does not exist', () => {
  expect(indexTerms({ equipmentOptions: [buildEquipmentOption('pike', 'weapon')] })).toEqual({});
});

it('finds records in the order of the ids and omits unknown ids', () => {
  expect(findRecords(fixtureRuleset.mounts, ['griffon', 'mule', 'warhorse'])).toMatchObject([
    { id: 'griffon' },
    { id: 'warhorse' },
  ]);
});
