import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry } from '@/testing/listBuilders';

import { getOptionBlock, getOptionGroups } from './optionGroups';

function getGroups(profileId: string) {
  return getOptionGroups(fixtureRuleset.profiles.get(profileId)!, fixtureRuleset);
}

it('groups equipment by slot, then skills, spells and mounts', () => {
  expect(getGroups('brute')).toMatchObject([
    { slotName: { en: 'Hand weapon' }, isExclusive: true },
    { slotName: { en: 'Gear' }, isExclusive: false },
    { kind: 'skill', slotCount: 2 },
    { kind: 'spell', slotCount: 1 },
    { kind: 'mount', isExclusive: true },
  ]);
});

it('offers only the profile’s options, at the profile’s prices', () => {
  expect(getGroups('spearman').flatMap(({ options }) => options)).toMatchObject([
    { id: 'shield', unitCost: 3 },
    { id: 'spear', unitCost: 1 },
    { id: 'drilled', unitCost: 2 },
  ]);
});

it('has no group for a profile without options', () => {
  expect(getGroups('archer')).toEqual([]);
});

it.each([
  ['dodge', { skillIds: ['duellist'] }, null],
  ['dodge', { skillIds: ['duellist', 'iron-will'] }, 'slotsFull'],
  ['dodge', { skillIds: ['duellist', 'dodge'] }, null],
  ['ward', { spellIds: ['unknown'] }, 'slotsFull'],
  ['lance', {}, 'needsMount'],
  ['lance', { mountId: 'warhorse' }, null],
  ['lance', { equipmentIds: ['lance'] }, null],
])('blocks %s on an entry with %j by %s', (optionId, fields, expected) => {
  const group = getGroups('brute').find(({ options }) =>
    options.some(({ id }) => id === optionId),
  )!;
  const option = group.options.find(({ id }) => id === optionId)!;

  expect(getOptionBlock(option, group, buildEntry('brute', fields), fixtureRuleset)).toBe(expected);
});
