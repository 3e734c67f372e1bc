import { addEntry, removeEntry, setQuantity, setWarleader } from '../lists/entryEdits';
import { addOption, removeOption } from '../lists/optionEdits';
import type { EvaluatedEntry, ResolvedOption, WarbandList } from '../lists/types';
import type { Ruleset } from '../ruleset/indexRuleset';
import type { UnitProfile } from '../ruleset/schema';

/** One edit that addresses a validation issue, with its effect on the list's total. */
export type Fix = { pointsChange: number } & (
  | { type: 'setWarleader' | 'removeEntry'; entry: EvaluatedEntry }
  | { type: 'changeQuantity'; entry: EvaluatedEntry; quantityChange: number }
  | { type: 'addOption' | 'removeOption'; entry: EvaluatedEntry; option: ResolvedOption }
  | { type: 'addEntry'; profile: UnitProfile }
);

/** `newEntryId` is used only by a fix that adds an entry. */
export function applyFix(
  list: WarbandList,
  fix: Fix,
  ruleset: Ruleset,
  newEntryId: string,
): WarbandList {
  switch (fix.type) {
    case 'setWarleader':
      return setWarleader(list, fix.entry.id);
    case 'removeEntry':
      return removeEntry(list, fix.entry.id);
    case 'changeQuantity':
      return setQuantity(list, fix.entry.id, fix.entry.source.quantity + fix.quantityChange);
    case 'addOption':
      return addOption(list, fix.entry.id, fix.option, ruleset);
    case 'removeOption':
      return removeOption(list, fix.entry.id, fix.option);
    case 'addEntry':
      return addEntry(list, fix.profile, newEntryId);
  }
}
