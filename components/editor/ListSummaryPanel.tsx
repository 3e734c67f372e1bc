import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWarbandName } from '@/components/lists/useWarbandName';
import { AppText } from '@/components/ui/AppText';
import { Crest } from '@/components/ui/Crest';
import { FramedPanel } from '@/components/ui/FramedPanel';
import { layout } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { PulseOnChange } from '@/components/ui/PulseOnChange';
import { spacing } from '@/constants/theme';
import type { Warband } from '@/logic/ruleset/schema';

import { describeRemainingPoints } from './describeRemainingPoints';

interface ListSummaryPanelProps {
  warband: Warband | null;
  totalPoints: number;
  pointsBudget: number;
  modelCount: number;
}

export function ListSummaryPanel({
  warband,
  totalPoints,
  pointsBudget,
  modelCount,
}: ListSummaryPanelProps): ReactElement {
  const { t } = useTranslation();
  const warbandName = useWarbandName(warband);
  const pointsColor = totalPoints > pointsBudget ? 'statusError' : 'textOnSurface';
  return (
    <FramedPanel style={layout.row}>
      <Crest warband={warband} />
      <View style={styles.details}>
        <View style={styles.line}>
          <PulseOnChange value={totalPoints}>
            <AppText variant="figure" color={pointsColor}>
              {totalPoints}
              <AppText variant="rowTitle" color="textMutedOnSurface">{`/${pointsBudget}`}</AppText>
            </AppText>
          </PulseOnChange>
          <AppText variant="secondaryBold" color={pointsColor}>
            {describeRemainingPoints(totalPoints, pointsBudget, t)}
          </AppText>
        </View>
        <Meter value={totalPoints} maxValue={pointsBudget} />
        <View style={styles.line}>
          <AppText variant="secondary" color="textMutedOnSurface">
            {warbandName}
          </AppText>
          <AppText variant="secondary" color="textMutedOnSurface">
            <AppText variant="secondaryBold">{t('common.models', { count: modelCount })}</AppText>
            {warband && ` (${warband.minModels}–${warband.maxModels})`}
          </AppText>
        </View>
      </View>
    </FramedPanel>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 3 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
