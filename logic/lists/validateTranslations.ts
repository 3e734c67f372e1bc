import type { Language } from '../ruleset/constants';
import type { Ruleset } from '../ruleset/indexRuleset';
import { hasTranslation } from '../ruleset/localization';
import type { LocalizedText, Warband } from '../ruleset/schema';
import { createWarning } from './issues';
import type { EvaluatedEntry, ValidationIssue } from './types';

interface TranslatableRecord {
  name: LocalizedText | null;
  text?: LocalizedText | null;
}

/** Returns at most one warning, for the ruleset text that the warband and its entries use. */
export function validateTranslations(
  warband: Warband | null,
  entries: EvaluatedEntry[],
  ruleset: Ruleset,
  language: Language,
): ValidationIssue[] {
  if (language === 'en') return [];
  const entryIdsByName = new Map<LocalizedText, string | null>();

  function checkRecord({ name, text }: TranslatableRecord, entryId: string | null): void {
    if (!name || entryIdsByName.has(name)) return;
    const isTranslated =
      hasTranslation(name, language) && (!text || hasTranslation(text, language));
    if (!isTranslated) entryIdsByName.set(name, entryId);
  }

  function checkRules(ruleIds: string[], entryId: string | null): void {
    for (const ruleId of ruleIds) checkRecord(ruleset.rules.get(ruleId) ?? { name: null }, entryId);
  }

  if (warband) {
    checkRecord(warband, null);
    checkRules(warband.ruleIds, null);
  }
  for (const { id, profile, options, mount } of entries) {
    if (!profile) continue;
    checkRecord(profile, id);
    checkRules(profile.ruleIds, id);
    for (const option of options) checkRecord(option, id);
    if (mount) checkRules(mount.ruleIds, id);
  }

  const [firstUntranslated] = entryIdsByName;
  if (!firstUntranslated) return [];
  const [firstName, entryId] = firstUntranslated;
  const params = { count: entryIdsByName.size, firstName };
  return [createWarning({ code: 'UNTRANSLATED', params }, entryId)];
}
