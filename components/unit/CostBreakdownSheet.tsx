import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Divider } from '@/components/ui/Divider';
import { layout } from '@/components/ui/layout';
import { useLocalize } from '@/components/ui/useLocalize';
import { getCostLines } from '@/logic/lists/costLines';
import { getOptionName } from '@/logic/lists/optionName';
import type { EvaluatedEntry } from '@/logic/lists/types';

interface CostBreakdownSheetProps {
  entry: EvaluatedEntry;
  onClose: () => void;
}

export function CostBreakdownSheet({ entry, onClose }: CostBreakdownSheetProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { quantity } = entry.source;
  return (
    <BottomSheet title={t('unit.costBreakdown')} onClose={onClose}>
      {getCostLines(entry).map(({ option, unitCost, cost }, index) => (
        <View key={index} accessible style={layout.row}>
          <AppText style={layout.fill}>
            {option ? getOptionName(option, t, localize) : localize(entry.name)}
          </AppText>
          {quantity > 1 && (
            <AppText
              variant="secondary"
              color="textMutedOnSurface"
            >{`${quantity} × ${unitCost}`}</AppText>
          )}
          <AppText variant="rowTitle" style={styles.cost}>
            {cost}
          </AppText>
        </View>
      ))}
      <Divider />
      <View accessible style={layout.row}>
        <AppText variant="cardTitle" style={layout.fill}>
          {t('unit.total')}
        </AppText>
        <AppText variant="cardTitle">{t('common.points', { count: entry.cost })}</AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cost: { minWidth: 40, textAlign: 'right' },
});
