import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { ExpandableRow } from '@/components/ui/ExpandableRow';
import { useLocalize } from '@/components/ui/useLocalize';
import { findRecords, type Ruleset } from '@/logic/ruleset/indexRuleset';

export function RuleRows({
  ruleIds,
  ruleset,
}: {
  ruleIds: string[];
  ruleset: Ruleset;
}): ReactElement {
  const localize = useLocalize();
  return (
    <>
      {findRecords(ruleset.rules, ruleIds).map((rule, index) => (
        <View key={rule.id}>
          {index > 0 && <Divider />}
          <ExpandableRow title={localize(rule.name)} text={localize(rule.text)} />
        </View>
      ))}
    </>
  );
}
