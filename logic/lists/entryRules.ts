import { findRecords, type Ruleset } from '../ruleset/indexRuleset';
import type { LocalizedText } from '../ruleset/schema';
import type { EvaluatedEntry } from './types';

/** A rule, item, skill or spell, with its full text. */
export interface RuleText {
  kind: 'rule' | 'equipment' | 'skill' | 'spell';
  id: string;
  name: LocalizedText;
  text: LocalizedText;
}

export function getRuleTexts(ruleIds: string[], ruleset: Ruleset): RuleText[] {
  return findRecords(ruleset.rules, ruleIds).map(({ id, name, text }) => {
    return { kind: 'rule', id, name, text };
  });
}

/** Returns the profile's rules, then the entry's items, skills and spells. Excludes mount rules. */
export function getEntryRuleTexts(entry: EvaluatedEntry, ruleset: Ruleset): RuleText[] {
  const ruleTexts = getRuleTexts(entry.profile?.ruleIds ?? [], ruleset);
  for (const { kind, id, name, text } of entry.options) {
    if (kind !== 'mount' && name && text) ruleTexts.push({ kind, id, name, text });
  }
  return ruleTexts;
}
