import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RuleBody } from '@/components/reference/RuleBody';
import { Divider } from '@/components/ui/Divider';
import { ExpandableSection } from '@/components/ui/ExpandableSection';
import { useLocalize } from '@/components/ui/useLocalize';
import { getRuleTexts } from '@/logic/lists/entryRules';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';

interface RuleRowsProps {
  ruleIds: string[];
  ruleset: Ruleset;
}

export function RuleRows({ ruleIds, ruleset }: RuleRowsProps): ReactElement {
  const localize = useLocalize();
  return (
    <>
      {getRuleTexts(ruleIds, ruleset).map((rule, index) => (
        <View key={rule.id}>
          {index > 0 && <Divider />}
          <ExpandableSection title={localize(rule.name)}>
            <RuleBody item={rule} showKind={false} />
          </ExpandableSection>
        </View>
      ))}
    </>
  );
}
