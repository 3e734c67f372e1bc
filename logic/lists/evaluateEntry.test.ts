import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry } from '@/testing/listBuilders';

import { evaluateEntry } from './evaluateEntry';

describe('cost', () => {
  it.each([
    ['the profile alone', 'champion', {}, 40],
    ['an item at its own cost', 'champion', { equipmentIds: ['helmet'] }, 45],
    ['an override instead of the item’s cost', 'spearman', { equipmentIds: ['spear'] }, 7],
    ['nothing for an override of zero', 'champion', { equipmentIds: ['sword'] }, 40],
    ['each skill', 'champion', { skillIds: ['duellist', 'dodge'] }, 56],
    ['a spell', 'wizard', { spellIds: ['ward'] }, 37],
    ['a mount', 'champion', { mountId: 'warhorse' }, 55],
    ['a disallowed item at its own cost', 'archer', { equipmentIds: ['sword'] }, 31],
    ['a disallowed skill', 'archer', { skillIds: ['dodge'] }, 33],
    ['a disallowed mount', 'archer', { mountId: 'griffon' }, 82],
    ['a profile of three models once', 'hound-pack', {}, 15],
  ])('charges %s', (_, profileId, fields, expectedCost) => {
    expect(evaluateEntry(buildEntry(profileId, fields), fixtureRuleset).cost).toBe(expectedCost);
  });

  it('multiplies the profile and every kind of option by quantity', () => {
    const entry = buildEntry('brute', {
      quantity: 3,
      equipmentIds: ['helmet'],
      skillIds: ['dodge'],
      spellIds: ['ward'],
      mountId: 'warhorse',
    });

    expect(evaluateEntry(entry, fixtureRuleset)).toMatchObject({ unitCost: 41, cost: 123 });
  });

  it('keeps unknown options at no cost', () => {
    const entry = buildEntry('champion', {
      equipmentIds: ['pike'],
      skillIds: ['sprint'],
      spellIds: ['curse'],
      mountId: 'mule',
    });

    expect(evaluateEntry(entry, fixtureRuleset).options).toMatchObject([
      { kind: 'equipment', id: 'pike', name: null, unitCost: 0 },
      { kind: 'skill', id: 'sprint', name: null, unitCost: 0 },
      { kind: 'spell', id: 'curse', name: null, unitCost: 0 },
      { kind: 'mount', id: 'mule', name: null, unitCost: 0 },
    ]);
  });
});

describe('model count', () => {
  it('is quantity times modelsPerEntry', () => {
    const entry = buildEntry('hound-pack', { quantity: 2 });

    expect(evaluateEntry(entry, fixtureRuleset).modelCount).toBe(6);
  });

  it('excludes the mount', () => {
    const entry = buildEntry('champion', { mountId: 'warhorse' });

    expect(evaluateEntry(entry, fixtureRuleset).modelCount).toBe(1);
  });
});

it('resolves the mount with its stat line', () => {
  const entry = buildEntry('champion', { mountId: 'warhorse' });

  expect(evaluateEntry(entry, fixtureRuleset).mount?.stats.M).toBe(8);
});

it('prefers the profile’s current name to the stored one', () => {
  const entry = buildEntry('archer', { profileName: { en: 'Bowman' } });

  expect(evaluateEntry(entry, fixtureRuleset).name.en).toBe('Archer');
});

it('keeps only the last known name of an entry whose profile was removed', () => {
  const entry = buildEntry('removed', {
    profileName: { en: 'Old Guard' },
    isWarleader: true,
    equipmentIds: ['helmet'],
    skillIds: ['dodge'],
    mountId: 'warhorse',
  });

  expect(evaluateEntry(entry, fixtureRuleset)).toMatchObject({
    name: { en: 'Old Guard' },
    cost: 0,
    modelCount: 0,
    isWarleader: false,
  });
});
