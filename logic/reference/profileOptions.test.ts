import { fixtureRuleset } from '@/testing/fixtureRuleset';

import { getProfileOptionGroups, type ProfileOptionGroup } from './profileOptions';

function getGroups(profileId: string): ProfileOptionGroup[] {
  return getProfileOptionGroups(fixtureRuleset.profiles.get(profileId)!, fixtureRuleset);
}

it('separates default equipment from the other options', () => {
  const itemIds = getGroups('captain').map(({ id, options }) => [
    id,
    options.map(({ item }) => item.id),
  ]);

  expect(itemIds).toEqual([
    ['defaultEquipment', ['sword']],
    ['equipment', ['great-axe', 'lance', 'helmet', 'shield']],
    ['skill', ['duellist', 'iron-will', 'dodge']],
    ['mount', ['warhorse']],
  ]);
});

it('prices equipment with the override of the profile', () => {
  expect(getGroups('spearman')[0].options).toMatchObject([
    { item: { id: 'shield', cost: 3 }, cost: 3 },
    { item: { id: 'spear', cost: 1 }, cost: 1 },
  ]);
});

it('gives the spell allowance of a caster', () => {
  expect(getGroups('wizard')).toMatchObject([{ id: 'spell', slotCount: 1 }]);
});

it('is empty for a profile without options', () => {
  expect(getGroups('archer')).toEqual([]);
});
