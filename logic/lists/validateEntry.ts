import type { Ruleset } from '../ruleset/indexRuleset';
import { getAbilityAccess, getEquipmentTerms } from '../ruleset/queries';
import type { UnitProfile } from '../ruleset/schema';
import type { EvaluatedEntry, ListEntry, OptionInvalidParams, ResolvedOption } from './types';
import { isWarleaderEligible } from './warleader';

interface EntryContext {
  entry: ListEntry;
  profile: UnitProfile;
  ruleset: Ruleset;
}

function validateEquipment(
  option: ResolvedOption,
  { entry, profile, ruleset }: EntryContext,
): OptionInvalidParams | null {
  const terms = getEquipmentTerms(profile, option.id, ruleset);
  if (!terms) return { reason: 'notAllowed', option };
  if (entry.mountId === null && ruleset.equipment.get(option.id)?.requiresMount) {
    return { reason: 'requiresMount', option };
  }
  if (!terms.isExclusive) return null;
  const firstIdInSlot = entry.equipmentIds.find(
    (id) => getEquipmentTerms(profile, id, ruleset)?.slot === terms.slot,
  );
  return firstIdInSlot === option.id ? null : { reason: 'slotConflict', option };
}

function validateAbility(
  option: ResolvedOption,
  kind: 'skill' | 'spell',
  { entry, profile, ruleset }: EntryContext,
): OptionInvalidParams | null {
  const { slotCount, listIds, abilities } = getAbilityAccess(profile, kind, ruleset);
  // Disallowed abilities have their own issue, so they occupy no slot here.
  const allowedIds = (kind === 'skill' ? entry.skillIds : entry.spellIds).filter((id) => {
    const ability = abilities.get(id);
    return ability !== undefined && listIds.includes(ability.listId);
  });
  const slotIndex = allowedIds.indexOf(option.id);
  if (slotIndex === -1 || slotCount === 0) return { reason: 'notAllowed', option };
  if (slotIndex < slotCount) return null;
  return { reason: kind === 'skill' ? 'tooManySkills' : 'tooManySpells', option, limit: slotCount };
}

function validateOption(option: ResolvedOption, context: EntryContext): OptionInvalidParams | null {
  if (option.name === null) return { reason: 'unknown', option };
  if (option.kind === 'equipment') return validateEquipment(option, context);
  if (option.kind !== 'mount') return validateAbility(option, option.kind, context);
  return context.profile.mountOptions.includes(option.id) ? null : { reason: 'notAllowed', option };
}

/** Returns the parameters of each OPTION_INVALID issue of one entry in a list of `warbandId`. */
export function validateEntry(
  { source: entry, profile, options }: EvaluatedEntry,
  warbandId: string,
  ruleset: Ruleset,
): OptionInvalidParams[] {
  if (!profile) return [{ reason: 'profileRemoved' }];
  const context = { entry, profile, ruleset };
  const violations = options
    .map((option) => validateOption(option, context))
    .filter((violation) => violation !== null);
  if (profile.warbandId !== warbandId) violations.push({ reason: 'profileNotInWarband' });
  if (entry.quantity > profile.maxQuantity) {
    violations.push({ reason: 'quantityOver', count: entry.quantity, limit: profile.maxQuantity });
  }
  if (entry.isWarleader && !isWarleaderEligible(profile, entry.quantity)) {
    violations.push({ reason: 'warleaderIneligible' });
  }
  return violations;
}
