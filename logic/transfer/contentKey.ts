import type { ListContent } from './contentSchema';

/**
 * Returns a string that is equal for two lists exactly when the player's choices are equal. Ids,
 * timestamps, the order of options and everything that derives from the ruleset are left out.
 */
export function getContentKey(list: ListContent, notes: string): string {
  const entries = list.entries.map((entry) => [
    entry.profileId,
    entry.modelName,
    entry.quantity,
    entry.isWarleader,
    entry.mountId,
    [...entry.equipmentIds].sort(),
    [...entry.skillIds].sort(),
    [...entry.spellIds].sort(),
  ]);
  return JSON.stringify([list.name, notes, list.warbandId, list.pointsBudget, entries]);
}
