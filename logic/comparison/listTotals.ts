import type { ListEvaluation } from '../lists/types';
import type { Archetype } from '../ruleset/constants';
import { sumBy } from '../sumBy';

/** Counts the wounds of every model. Mounts are not models. */
export function countWounds({ entries }: ListEvaluation): number {
  return sumBy(entries, (entry) => entry.modelCount * (entry.profile?.stats.W ?? 0));
}

export function sumArchetypePoints({ entries }: ListEvaluation, archetype: Archetype): number {
  return sumBy(entries, (entry) => (entry.profile?.archetype === archetype ? entry.cost : 0));
}
