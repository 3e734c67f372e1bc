import { getEntryRuleTexts, getRuleTexts, type RuleText } from '../lists/entryRules';
import type { ListEvaluation } from '../lists/types';
import type { Ruleset } from '../ruleset/indexRuleset';
import type { LocalizedText } from '../ruleset/schema';
import { getItemKey } from './referenceItems';
import type { TextItem } from './types';

/** Returns each rule, item, skill and spell of a list once, with the names of those who have it. */
export function getListRuleItems(
  { warband, entries }: ListEvaluation,
  ruleset: Ruleset,
): TextItem[] {
  const itemsByKey = new Map<string, TextItem>();

  function addItems(ruleTexts: RuleText[], ownerName: LocalizedText): void {
    for (const ruleText of ruleTexts) {
      const key = getItemKey(ruleText);
      const ownerNames = new Set(itemsByKey.get(key)?.ownerNames).add(ownerName);
      itemsByKey.set(key, { ...ruleText, ownerNames: [...ownerNames] });
    }
  }

  if (warband) addItems(getRuleTexts(warband.ruleIds, ruleset), warband.name);
  for (const entry of entries) {
    addItems(getEntryRuleTexts(entry, ruleset), entry.name);
    if (entry.mount) addItems(getRuleTexts(entry.mount.ruleIds, ruleset), entry.mount.name);
  }
  return [...itemsByKey.values()];
}
