import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatBlock } from '@/components/ui/StatBlock';
import { spacing } from '@/constants/theme';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { Mount } from '@/logic/ruleset/schema';

import { RuleRows } from './RuleRows';

interface MountDetailsProps {
  mount: Mount;
  ruleset: Ruleset;
  /** The cost of one equipped rider with the mount. */
  combinedCost: number;
}

export function MountDetails({ mount, ruleset, combinedCost }: MountDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.details}>
      <StatBlock stats={mount.stats} />
      <AppText variant="secondaryBold" color="textMutedOnSurface" style={styles.cost}>
        {t('unit.combinedCost', { points: t('common.points', { count: combinedCost }) })}
      </AppText>
      <RuleRows ruleIds={mount.ruleIds} ruleset={ruleset} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.md + 2, paddingBottom: spacing.sm },
  cost: { paddingTop: spacing.sm },
});
