import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Crest } from '@/components/ui/Crest';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { layout } from '@/components/ui/layout';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { spacing } from '@/constants/theme';
import { getErrors, getWarnings } from '@/logic/lists/issues';
import type { ListEvaluation, WarbandList } from '@/logic/lists/types';
import { joinCaption } from '@/logic/text/joinCaption';

interface ValidationSummaryProps {
  list: WarbandList;
  evaluation: ListEvaluation;
}

export function ValidationSummary({ list, evaluation }: ValidationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const errorCount = getErrors(evaluation.issues).length;
  const warningCount = getWarnings(evaluation.issues).length;
  const details = [
    `${evaluation.totalPoints}/${list.pointsBudget}`,
    errorCount > 0 && t('validation.errorCount', { count: errorCount }),
    warningCount > 0 && t('validation.warningCount', { count: warningCount }),
  ];
  return (
    <FramedPanel style={layout.row}>
      <Crest warband={evaluation.warband} width={46} />
      <View style={layout.fill}>
        <AppText variant="cardTitle">{list.name}</AppText>
        <View style={styles.statusRow}>
          <StatusBadge status={evaluation.status} />
          <AppText variant="secondary" color="textMutedOnSurface">
            {joinCaption(details)}
          </AppText>
        </View>
      </View>
    </FramedPanel>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
