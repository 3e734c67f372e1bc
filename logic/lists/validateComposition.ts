import { ARCHETYPES, type Archetype } from '../ruleset/constants';
import { getArchetypeLimit } from '../ruleset/queries';
import type { Warband } from '../ruleset/schema';
import { sumBy } from '../sumBy';
import { createError } from './issues';
import type { EvaluatedEntry, ValidationIssue } from './types';

/** An archetype's count is the sum of its entries' quantities, not of their models. */
export function countArchetype(entries: EvaluatedEntry[], archetype: Archetype): number {
  return sumBy(entries, (entry) =>
    entry.profile?.archetype === archetype ? entry.source.quantity : 0,
  );
}

export function validateWarleader(entries: EvaluatedEntry[]): ValidationIssue[] {
  const warleaders = entries.filter((entry) => entry.isWarleader);
  const params = { count: warleaders.length, limit: 1 };
  if (warleaders.length === 0) return [createError({ code: 'WARLEADER_MISSING', params })];
  if (warleaders.length === 1) return [];
  return [createError({ code: 'WARLEADER_MULTIPLE', params }, warleaders.at(-1)?.id)];
}

export function validateModelCount(count: number, warband: Warband): ValidationIssue[] {
  if (count < warband.minModels) {
    return [createError({ code: 'MODELS_UNDER', params: { count, limit: warband.minModels } })];
  }
  if (count > warband.maxModels) {
    return [createError({ code: 'MODELS_OVER', params: { count, limit: warband.maxModels } })];
  }
  return [];
}

export function validateArchetypes(entries: EvaluatedEntry[], warband: Warband): ValidationIssue[] {
  return ARCHETYPES.flatMap((archetype) => {
    const count = countArchetype(entries, archetype);
    const { min, max } = getArchetypeLimit(warband, archetype);
    if (count < min) {
      return [createError({ code: 'ARCHETYPE_MIN', params: { archetype, count, limit: min } })];
    }
    if (count <= max) return [];
    const lastEntry = entries.filter((entry) => entry.profile?.archetype === archetype).at(-1);
    const params = { archetype, count, limit: max };
    return [createError({ code: 'ARCHETYPE_MAX', params }, lastEntry?.id)];
  });
}

/** Reports each overused profile once, on its last entry. */
export function validateEntryCounts(entries: EvaluatedEntry[]): ValidationIssue[] {
  const issuesByProfileId = new Map<string, ValidationIssue>();
  const countsByProfileId = new Map<string, number>();
  for (const { id, profile } of entries) {
    if (!profile) continue;
    const count = (countsByProfileId.get(profile.id) ?? 0) + 1;
    countsByProfileId.set(profile.id, count);
    if (count > profile.maxEntries) {
      const params = { profileId: profile.id, count, limit: profile.maxEntries };
      issuesByProfileId.set(profile.id, createError({ code: 'MAX_ENTRIES', params }, id));
    }
  }
  return [...issuesByProfileId.values()];
}
