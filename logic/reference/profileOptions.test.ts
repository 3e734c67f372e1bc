import { fixtureRuleset } from '@/testing/fixtureRuleset';

import { getProfileOptionGroups, type ProfileOptionGroup } from './profileOptions';

function getGroups(profileId: string): ProfileOptionGroup[] {
  return getProfileOptionGroups(fixtureRuleset.profiles.get(profileId)!, fixtureRuleset);
}

it('lists the options that are not default equipment', () => {
  const itemIds = getGroups('captain').map(({ kind, items }) => [
    kind,
    items.map((item) => item.id),
  ]);

  expect(itemIds).toEqual([
    ['equipment', ['great-axe', 'lance', 'helmet', 'shield']],
    ['skill', ['duellist', 'iron-will', 'dodge']],
    ['mount', ['warhorse']],
  ]);
});

it('prices equipment with the override of the profile', () => {
  const profile = { ...fixtureRuleset.profiles.get('spearman')!, defaultEquipmentIds: [] };

  expect(getProfileOptionGroups(profile, fixtureRuleset)[0].items).toMatchObject([
    { id: 'shield', cost: 3 },
    { id: 'spear', cost: 1 },
  ]);
});

it('gives the spell allowance of a caster', () => {
  expect(getGroups('wizard')).toMatchObject([{ kind: 'spell', slotCount: 1 }]);
});

it('is empty for a profile without options', () => {
  expect(getGroups('archer')).toEqual([]);
});
