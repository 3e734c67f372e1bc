import { fixtureRuleset } from '@/testing/fixtureRuleset';

import type { ReferenceSection } from './types';
import { getWarbandTabs, type WarbandTabId } from './warbandTabs';

const tabs = getWarbandTabs(fixtureRuleset.warbands.get('mercenaries')!, fixtureRuleset);

function getSections(tabId: WarbandTabId): ReferenceSection[] {
  return tabs.find((tab) => tab.id === tabId)!.sections;
}

function getItemIds(tabId: WarbandTabId): string[][] {
  return getSections(tabId).map((section) => section.items.map((item) => item.id));
}

it('groups profiles by archetype', () => {
  expect(getItemIds('units')).toEqual([
    ['captain'],
    ['champion', 'wizard'],
    ['scout'],
    ['spearman', 'archer', 'hound-pack'],
  ]);
});

it('includes default equipment in the cost of a profile', () => {
  expect(getSections('units')[3].items[0]).toMatchObject({ id: 'spearman', cost: 10 });
});

it('gives each archetype its limit', () => {
  expect(getSections('units')[1]).toMatchObject({ title: 'hero', limit: { min: 0, max: 2 } });
});

it('separates warband rules from the rules of profiles and mounts', () => {
  expect(getItemIds('rules')).toEqual([
    ['paid-in-coin'],
    ['hold-the-line', 'infiltrate', 'trample'],
  ]);
});

it('lists each item of equipment once, by slot', () => {
  expect(getItemIds('equipment')).toEqual([
    ['sword', 'great-axe', 'lance', 'spear'],
    ['helmet', 'shield'],
  ]);
});

it('derives a title for a slot without a display name', () => {
  expect(getSections('equipment')).toMatchObject([
    { title: { en: 'Hand weapon' } },
    { title: { en: 'Gear' } },
  ]);
});

it('groups skills by list', () => {
  expect(getItemIds('skills')).toEqual([['duellist', 'iron-will', 'dodge'], ['drilled']]);
});

it('omits a mount that no profile of the warband can ride', () => {
  expect(getItemIds('mounts')).toEqual([['warhorse']]);
});

it('omits tabs without items', () => {
  const warband = { ...fixtureRuleset.warbands.get('mercenaries')!, id: 'without-profiles' };

  expect(getWarbandTabs(warband, fixtureRuleset).map((tab) => tab.id)).toEqual(['rules']);
});
