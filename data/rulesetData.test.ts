import { addEntry, updateEntry } from '@/logic/lists/entryEdits';
import { evaluateList } from '@/logic/lists/evaluateList';
import { createList } from '@/logic/lists/listLifecycle';
import type { ListEntry } from '@/logic/lists/types';
import { findRecords, indexRuleset } from '@/logic/ruleset/indexRuleset';
import { hasTranslation } from '@/logic/ruleset/localization';
import { getArchetypeLimit, getWarbandProfiles } from '@/logic/ruleset/queries';
import { checkProject } from '@/scripts/ruleset/checkProject';

import { rulesetData } from './rulesetData';

const ruleset = indexRuleset(rulesetData);
const { warbands, profiles, equipment, skills, spells, mounts, rules } = rulesetData;

/** Returns the cost of recruiting `profileId` and then applying `changes` to the entry. */
function getEntryCost(profileId: string, changes: Partial<ListEntry> = {}): number {
  const profile = ruleset.profiles.get(profileId)!;
  const fields = { name: 'List', warbandId: profile.warbandId, pointsBudget: 350 };
  const list = addEntry(createList(fields, 'list', ''), profile, 'entry');
  const editedList = updateEntry(list, 'entry', (entry) => ({ ...entry, ...changes }));
  return evaluateList(editedList, ruleset, 'en').totalPoints;
}

describe('the bundled ruleset', () => {
  it('has the six warbands in order', () => {
    expect(warbands.map((warband) => warband.id)).toEqual([
      'free-companies',
      'tuskborn-horde',
      'barrow-host',
      'deephold-clans',
      'thornwood-wardens',
      'gutter-swarm',
    ]);
  });

  it.each([
    ['equipment', 50],
    ['skills', 30],
    ['spells', 24],
    ['mounts', 8],
    ['rules', 50],
  ] as const)('has in %s at least %i records', (collectionName, minCount) => {
    expect(rulesetData[collectionName].length).toBeGreaterThanOrEqual(minCount);
  });

  it('has profiles with several models per entry', () => {
    expect(profiles.some((profile) => profile.modelsPerEntry > 1)).toBe(true);
  });

  it('has items that require a mount', () => {
    expect(equipment.some((item) => item.requiresMount)).toBe(true);
  });

  it('has a warband that allows at least 20 models', () => {
    expect(warbands.some((warband) => warband.maxModels >= 20)).toBe(true);
  });

  it('names an icon for every warband, profile and mount', () => {
    expect([...warbands, ...profiles, ...mounts].filter((record) => !record.icon)).toEqual([]);
  });

  it('has a display name for every slot and ability list', () => {
    const { slots = [], abilityLists = [] } = ruleset.info;
    const namedIds = [...slots, ...abilityLists].map((group) => group.id);
    const usedIds = [
      ...equipment.map((item) => item.slot),
      ...[...skills, ...spells].map((ability) => ability.listId),
    ];

    expect(usedIds.filter((id) => !namedIds.includes(id))).toEqual([]);
  });

  it('states routThresholdPercent in the core rules', () => {
    const { coreRules = [], routThresholdPercent } = ruleset.info;
    const routRule = coreRules.find((coreRule) => coreRule.id === 'rout-tests');

    expect(routRule?.text.en).toContain(`${routThresholdPercent}%`);
  });
});

describe('translations', () => {
  it('lack exactly one text, in Spanish', () => {
    const { coverage } = checkProject(process.cwd());

    expect(coverage.flatMap(({ gaps }) => gaps.map((gap) => gap.message))).toEqual([
      'No "es" translation',
    ]);
  });

  it('lack the Spanish text of Powder Keg', () => {
    const untranslatedRules = rules.filter((rule) => !hasTranslation(rule.text, 'es'));

    expect(untranslatedRules.map((rule) => rule.id)).toEqual(['powder-keg']);
  });

  it('are incomplete only for the Sapper', () => {
    const records = [...warbands, ...profiles, ...mounts].filter((record) =>
      record.ruleIds.includes('powder-keg'),
    );

    expect(records).toMatchObject([{ id: 'sapper', archetype: 'specialist' }]);
  });
});

describe.each(warbands)('$id', (warband) => {
  const warbandProfiles = getWarbandProfiles(warband.id, ruleset);

  it('has at least 9 profiles', () => {
    expect(warbandProfiles.length).toBeGreaterThanOrEqual(9);
  });

  it('has all four archetypes', () => {
    expect(new Set(warbandProfiles.map((profile) => profile.archetype))).toEqual(
      new Set(['leader', 'hero', 'specialist', 'troop']),
    );
  });

  it('has a caster', () => {
    expect(warbandProfiles.some((profile) => profile.spellSlots > 0)).toBe(true);
  });

  it('has a mount option', () => {
    expect(warbandProfiles.some((profile) => profile.mountOptions.length > 0)).toBe(true);
  });

  it('has two warband rules', () => {
    expect(findRecords(ruleset.rules, warband.ruleIds)).toHaveLength(2);
  });
});

describe('Free Companies, for the manual acceptance checks', () => {
  it('recruits a Champion with free default equipment for 40 points', () => {
    expect(getEntryCost('champion')).toBe(40);
  });

  it('allows two Champions with a shield in one entry', () => {
    expect(ruleset.profiles.get('champion')).toMatchObject({
      maxQuantity: 2,
      equipmentOptions: expect.arrayContaining([
        expect.objectContaining({ equipmentId: 'shield' }),
      ]),
    });
  });

  it('charges 90 points for two Champions with a shield', () => {
    expect(getEntryCost('champion', { quantity: 2, equipmentIds: ['sword', 'shield'] })).toBe(90);
  });

  it('charges 120 points for two Champions and four Spearmen', () => {
    expect(
      getEntryCost('champion', { quantity: 2 }) + getEntryCost('spearman', { quantity: 4 }),
    ).toBe(120);
  });

  it.each(['captain', 'champion'])('lets %s be the warleader', (profileId) => {
    expect(ruleset.profiles.get(profileId)?.canBeWarleader).toBe(true);
  });

  it('allows at most 2 heroes', () => {
    expect(getArchetypeLimit(ruleset.warbands.get('free-companies')!, 'hero').max).toBe(2);
  });

  it('offers the Captain a 15-point Warhorse', () => {
    const captainMounts = findRecords(
      ruleset.mounts,
      ruleset.profiles.get('captain')!.mountOptions,
    );

    expect(captainMounts).toContainEqual(expect.objectContaining({ id: 'warhorse', cost: 15 }));
  });

  it('recruits a Spearman with a shield and a spear', () => {
    expect(ruleset.profiles.get('spearman')?.defaultEquipmentIds).toEqual(['shield', 'spear']);
  });

  it('charges 24 points for two Drilled Spearmen', () => {
    expect(getEntryCost('spearman', { quantity: 2, skillIds: ['drilled'] })).toBe(24);
  });
});
