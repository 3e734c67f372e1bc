import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWarbandName } from '@/components/lists/useWarbandName';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Crest } from '@/components/ui/Crest';
import { layout } from '@/components/ui/layout';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useLanguage } from '@/components/ui/useLocalize';
import { colors, spacing } from '@/constants/theme';
import { evaluateList } from '@/logic/lists/evaluateList';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { RestoreItem } from '@/logic/transfer/restorePlan';

interface RestoreListCardProps {
  item: RestoreItem;
  ruleset: Ruleset;
}

export function RestoreListCard({
  item: { action, list },
  ruleset,
}: RestoreListCardProps): ReactElement {
  const { warband, totalPoints, status } = evaluateList(list, ruleset, useLanguage());
  const warbandName = useWarbandName(warband);
  return (
    <Card accessible style={[layout.row, action === 'skip' && styles.skipped]}>
      <Crest warband={warband} width={44} />
      <View style={layout.fill}>
        <AppText variant="rowTitle">{list.name}</AppText>
        <AppText
          variant="secondary"
          color={action === 'skip' ? 'textOnDisabledSurface' : 'textMutedOnSurface'}
        >
          {warbandName}
        </AppText>
        {action !== 'skip' && (
          <View style={[layout.tightRow, styles.result]}>
            <AppText
              variant="rowTitle"
              color={totalPoints > list.pointsBudget ? 'statusError' : 'textOnSurface'}
            >
              {`${totalPoints}/${list.pointsBudget}`}
            </AppText>
            <StatusBadge status={status} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  skipped: { backgroundColor: colors.surfaceDisabled, borderColor: colors.outlineDisabled },
  result: { flexWrap: 'wrap', justifyContent: 'space-between', marginTop: spacing.xs },
});
