import type { Ruleset } from '../ruleset/indexRuleset';
import { getArchetypeLimit, getWarbandProfiles } from '../ruleset/queries';
import type { UnitProfile, Warband } from '../ruleset/schema';
import { createEntry } from './entryEdits';
import { evaluateEntry } from './evaluateEntry';
import { MAX_ENTRY_COUNT } from './limits';
import type { EvaluatedEntry, ListEvaluation } from './types';
import { countArchetype } from './validateComposition';

/** The hard limit that one more entry would break. Points are never a hard limit. */
export interface RecruitBlock {
  reason: 'archetypeMax' | 'maxEntries' | 'maxModels' | 'listFull';
  limit: number;
}

export interface RecruitOffer {
  profile: UnitProfile;
  /** The rise in the list's total, default equipment included. */
  price: number;
  /** The number of entries that use the profile. */
  takenCount: number;
  block: RecruitBlock | null;
}

/** Evaluates the entry that recruiting `profile` adds, with its default equipment. */
export function evaluateNewEntry(profile: UnitProfile, ruleset: Ruleset): EvaluatedEntry {
  return evaluateEntry(createEntry(profile, profile.id), ruleset);
}

function getRecruitBlock(
  profile: UnitProfile,
  takenCount: number,
  warband: Warband,
  { entries, modelCount }: ListEvaluation,
): RecruitBlock | null {
  const archetypeMax = getArchetypeLimit(warband, profile.archetype).max;
  if (countArchetype(entries, profile.archetype) >= archetypeMax) {
    return { reason: 'archetypeMax', limit: archetypeMax };
  }
  if (takenCount >= profile.maxEntries) return { reason: 'maxEntries', limit: profile.maxEntries };
  if (modelCount + profile.modelsPerEntry > warband.maxModels) {
    return { reason: 'maxModels', limit: warband.maxModels };
  }
  return entries.length >= MAX_ENTRY_COUNT ? { reason: 'listFull', limit: MAX_ENTRY_COUNT } : null;
}

/** Returns one offer per profile of the list's warband, and none if the warband was removed. */
export function getRecruitOffers(evaluation: ListEvaluation, ruleset: Ruleset): RecruitOffer[] {
  const { warband, entries } = evaluation;
  if (!warband) return [];
  return getWarbandProfiles(warband.id, ruleset).map((profile) => {
    const takenCount = entries.filter((entry) => entry.profile === profile).length;
    return {
      profile,
      price: evaluateNewEntry(profile, ruleset).cost,
      takenCount,
      block: getRecruitBlock(profile, takenCount, warband, evaluation),
    };
  });
}
