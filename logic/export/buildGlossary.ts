import type { RuleText } from '../lists/entryRules';
import type { ListEvaluation } from '../lists/types';
import { getListRuleItems } from '../reference/listRuleItems';
import { localizeText } from '../ruleset/localization';
import type { ExportContext, GlossarySection } from './types';

const SECTION_ORDER: RuleText['kind'][] = ['rule', 'equipment', 'skill', 'spell'];

/** Gives each rule, item, skill and spell of the list once, sorted by name within its kind. */
export function buildGlossary(
  evaluation: ListEvaluation,
  { ruleset, language, translate }: ExportContext,
): GlossarySection[] {
  const items = getListRuleItems(evaluation, ruleset);
  const collator = new Intl.Collator(language);
  const sections = SECTION_ORDER.map((kind) => {
    const terms = items
      .filter((item) => item.kind === kind)
      .map(({ id, name, text }) => {
        return { id, name: localizeText(name, language), text: localizeText(text, language) };
      });
    const titleKey =
      kind === 'rule' ? 'export.document.specialRules' : (`common.optionGroups.${kind}` as const);
    terms.sort((left, right) => collator.compare(left.name, right.name));
    return { title: translate(titleKey), terms };
  });
  return sections.filter((section) => section.terms.length > 0);
}
