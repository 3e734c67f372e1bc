import type { RulesetData, RulesetInfo, UnitProfile, Warband } from '@/logic/ruleset/schema';
import { buildProfile, buildText } from '@/testing/rulesetBuilders';

import type { RulesetFile } from './types';

export function buildInfo(overrides: Partial<RulesetInfo> = {}): RulesetInfo {
  return { edition: '1', dataVersion: 1, locales: ['en', 'fr', 'es'], ...overrides };
}

export function buildWarband(overrides: Partial<Warband> = {}): Warband {
  return {
    id: 'mercenaries',
    name: buildText('Mercenaries'),
    description: buildText('Mercenaries description.'),
    ruleIds: [],
    minModels: 1,
    maxModels: 10,
    archetypeLimits: [],
    ...overrides,
  };
}

export function buildLeader(overrides: Partial<UnitProfile> = {}): UnitProfile {
  const limits = { maxEntries: 1, maxQuantity: 1, canBeWarleader: true };
  return buildProfile('leader', 'Leader', { archetype: 'leader', ...limits, ...overrides });
}

/** Returns valid data with one warband, one leader and no optional fields. */
export function buildData(overrides: Partial<RulesetData> = {}): RulesetData {
  return {
    ruleset: buildInfo(),
    warbands: [buildWarband()],
    profiles: [buildLeader()],
    equipment: [],
    skills: [],
    spells: [],
    mounts: [],
    rules: [],
    ...overrides,
  };
}

/** Returns one file per item of `contents`, named 1.json, 2.json and so on. */
export function buildFiles(...contents: Partial<RulesetData>[]): RulesetFile[] {
  return contents.map((content, index) => ({ filePath: `${index + 1}.json`, content }));
}
