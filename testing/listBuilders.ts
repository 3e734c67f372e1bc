import { recordEvaluation } from '@/logic/lists/dataUpdate';
import { createList } from '@/logic/lists/listLifecycle';
import type { ListEntry, WarbandList } from '@/logic/lists/types';

import { fixtureRuleset } from './fixtureRuleset';

/** Builds an entry with no options. Its id defaults to `profileId`. */
export function buildEntry(profileId: string, overrides: Partial<ListEntry> = {}): ListEntry {
  return {
    id: profileId,
    profileId,
    profileName: fixtureRuleset.profiles.get(profileId)?.name ?? { en: 'Old Guard' },
    modelName: '',
    quantity: 1,
    isWarleader: false,
    mountId: null,
    equipmentIds: [],
    skillIds: [],
    spellIds: [],
    ...overrides,
  };
}

/** Builds "Raiders" (id "raiders"): Mercenaries, 350 points, no entries. */
export function buildList(overrides: Partial<WarbandList> = {}): WarbandList {
  const fields = { name: 'Raiders', warbandId: 'mercenaries', pointsBudget: 350 };
  const list = { ...createList(fields, 'raiders', '2026-01-01T12:00:00.000Z'), ...overrides };
  return { ...recordEvaluation(list, fixtureRuleset), ...overrides };
}

/** Builds a valid list of 6 models at 190/200 points: Captain 85, 2× Spearman 24, 3× Archer 81. */
export function buildValidList(overrides: Partial<WarbandList> = {}): WarbandList {
  const entries = [
    buildEntry('captain', {
      isWarleader: true,
      equipmentIds: ['sword'],
      skillIds: ['duellist'],
      mountId: 'warhorse',
    }),
    buildEntry('spearman', {
      quantity: 2,
      equipmentIds: ['shield', 'spear'],
      skillIds: ['drilled'],
    }),
    buildEntry('archer', { quantity: 3 }),
  ];
  return buildList({ pointsBudget: 200, entries, ...overrides });
}

/** Builds the largest list of the tests and benchmarks: 2,000 points, 30 fully equipped entries. */
export function buildLargestList(overrides: Partial<WarbandList> = {}): WarbandList {
  const entries = Array.from({ length: 30 }, (_, index) =>
    buildEntry('brute', {
      id: `brute-${index}`,
      isWarleader: index === 0,
      equipmentIds: [index % 3 === 0 ? 'lance' : 'great-axe', 'helmet', 'shield'],
      skillIds: [index % 2 === 0 ? 'duellist' : 'iron-will', 'dodge'],
      spellIds: [index % 2 === 0 ? 'ward' : 'ember-bolt'],
      mountId: 'warhorse',
    }),
  );
  return buildList({ warbandId: 'horde', pointsBudget: 2000, entries, ...overrides });
}
