import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import type { CoreRule } from '@/logic/ruleset/schema';

import { CoreRuleSection } from './CoreRuleSection';

export function CoreRuleList({ coreRules }: { coreRules: CoreRule[] }): ReactElement {
  return (
    <View>
      {coreRules.map((coreRule, index) => (
        <Fragment key={coreRule.id}>
          {index > 0 && <Divider />}
          <CoreRuleSection coreRule={coreRule} />
        </Fragment>
      ))}
    </View>
  );
}
