import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRemainingPoints } from '@/components/editor/describeRemainingPoints';
import { AppText } from '@/components/ui/AppText';
import { PulseOnChange } from '@/components/ui/PulseOnChange';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface RemainingPointsProps {
  totalPoints: number;
  pointsBudget: number;
}

export function RemainingPoints({ totalPoints, pointsBudget }: RemainingPointsProps): ReactElement {
  const { t } = useTranslation();
  const label = describeRemainingPoints(totalPoints, pointsBudget, t);
  useAnnouncement(label);
  return (
    <PulseOnChange value={totalPoints}>
      <View style={styles.pill}>
        <AppText
          variant="rowTitle"
          color={totalPoints > pointsBudget ? 'textErrorOnBackground' : 'accent'}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </AppText>
      </View>
    </PulseOnChange>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.headerControlBackground,
  },
});
