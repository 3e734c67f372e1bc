import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ExpandableSection } from '@/components/ui/ExpandableSection';
import { useLocalize } from '@/components/ui/useLocalize';
import type { CoreRule } from '@/logic/ruleset/schema';

import { RuleTable } from './RuleTable';

interface CoreRuleSectionProps {
  coreRule: CoreRule;
  showKind?: boolean;
}

/** A topic of the core rules that expands to its paragraphs and its table. */
export function CoreRuleSection({
  coreRule,
  showKind = false,
}: CoreRuleSectionProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const paragraphs = localize(coreRule.text).split(/\n+/);
  return (
    <ExpandableSection
      key={coreRule.id}
      title={localize(coreRule.name)}
      caption={showKind ? t('browse.coreRules.title') : undefined}
    >
      {paragraphs.map((paragraph, index) => (
        <AppText key={index}>{paragraph}</AppText>
      ))}
      {coreRule.table && <RuleTable table={coreRule.table} />}
    </ExpandableSection>
  );
}
