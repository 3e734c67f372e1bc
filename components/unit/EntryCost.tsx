import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { PulseOnChange } from '@/components/ui/PulseOnChange';

/** Larger text would leave too little width for the Save button beside it. */
const MAX_FONT_SCALE = 1.3;

interface EntryCostProps {
  cost: number;
  totalPoints: number;
  pointsBudget: number;
  onPress: () => void;
}

/** The entry's cost above the list's total. Pressing it opens the cost breakdown. */
export function EntryCost({
  cost,
  totalPoints,
  pointsBudget,
  onPress,
}: EntryCostProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('unit.costBreakdown')}
      aria-live="polite"
      onPress={onPress}
      style={({ pressed }) => [styles.cost, pressed && layout.pressed]}
    >
      <View style={layout.tightRow}>
        <PulseOnChange value={cost}>
          <AppText variant="screenTitle" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('common.points', { count: cost })}
          </AppText>
        </PulseOnChange>
        <Icon name="receipt-long" size={18} color="textMutedOnBackground" />
      </View>
      <AppText
        variant="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={totalPoints > pointsBudget ? 'textErrorOnBackground' : 'textOnBackground'}
      >
        {t('unit.listTotal', { totalPoints, pointsBudget })}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cost: { minWidth: '38%' },
});
